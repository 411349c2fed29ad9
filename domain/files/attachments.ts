import type { Problem } from '../api/problem';
import { cleanLine } from '../common/text';
import { fileSizeProblem } from './files';

const EXTENSIONS = {
  'application/pdf': ['pdf'],
  'image/jpeg': ['jpg', 'jpeg', 'jfif'],
  'image/png': ['png'],
} as const;

type AttachmentType = keyof typeof EXTENSIONS;
export const ATTACHMENT_TYPES = Object.keys(EXTENSIONS) as AttachmentType[];

const STEM_MAX = 100;

function splitName(name: string) {
  // "Acta 12.03.2026" has no extension, so one must start with a letter.
  const [, stem = '', extension] = /^(.*?)(?:\.([a-z][a-z\d]{1,4}))?$/i.exec(cleanLine(name)) ?? [];
  return { stem, extension };
}

function typeNamedBy(extension: string): AttachmentType | undefined {
  return ATTACHMENT_TYPES.find((type) =>
    EXTENSIONS[type].some((known) => known === extension.toLowerCase()),
  );
}

/** What can be told from name and size alone, before any data is spent on the upload. */
export function attachmentProblem(name: string, bytes: number | undefined): Problem | null {
  const { extension } = splitName(name);
  if (extension && !typeNamedBy(extension)) return { reason: 'fileWrongType' };
  return bytes === undefined ? null : fileSizeProblem(bytes);
}

/** Some phones' pickers give names with no extension, and those claim nothing. */
export function nameFitsContent(name: string, content: AttachmentType): boolean {
  const { extension } = splitName(name);
  return !extension || typeNamedBy(extension) === content;
}

/** A name that is safe to save on any disk, ending in its content's extension. */
export function attachmentName(name: string, content: AttachmentType): string {
  const { stem, extension = EXTENSIONS[content][0] } = splitName(name);
  const plain = stem.replace(/[/\\:*?"<>|%#]/g, '_').replace(/^[.\s]+/, '');
  return `${[...plain].slice(0, STEM_MAX).join('') || '_'}.${extension}`;
}
