import * as z from 'zod';
import { language, line, paragraphs } from '../common/schemas';
import { fileId } from '../files/files';
import type { Block } from './block';
import { hours } from './hours';
import { phone } from './phone';
import { slug } from './slug';

export const PAGE_NAME_MAX = 60;
export const PAGE_DESCRIPTION_MAX = 800;
const FORMER_SLUGS_KEPT = 3;

export const PAGE_THEMES = ['sea', 'palm', 'guava', 'tobacco'] as const;
export type PageTheme = (typeof PAGE_THEMES)[number];

export const pageForm = z.object({
  name: line(2, PAGE_NAME_MAX),
  slug,
  description: paragraphs(10, PAGE_DESCRIPTION_MAX),
  logoId: fileId.nullable(),
  phone,
  hasWhatsApp: z.boolean(),
  hours,
  theme: z.enum(PAGE_THEMES),
  language,
});
export type PageContent = z.output<typeof pageForm>;
export type PageValues = z.input<typeof pageForm>;

/** businessPages/{uid}: a member has one. */
export interface BusinessPage extends PageContent {
  published: boolean;
  block: Block | null;
  /** Still lead here, since they may be on a sign or a card. Newest first. */
  formerSlugs: string[];
  updatedAt: number;
}

export function isOnline(page: Pick<BusinessPage, 'published' | 'block'>): boolean {
  return page.published && !page.block;
}

/** The earlier addresses that a page keeps and gives up on taking `next`. */
export function formerSlugsAfter(
  page: Pick<BusinessPage, 'slug' | 'formerSlugs'> | undefined,
  next: string,
): { kept: string[]; released: string[] } {
  const former = page ? [page.slug, ...page.formerSlugs].filter((held) => held !== next) : [];
  return { kept: former.slice(0, FORMER_SLUGS_KEPT), released: former.slice(FORMER_SLUGS_KEPT) };
}
