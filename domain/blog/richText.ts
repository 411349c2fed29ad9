import { escape, unescape } from 'html-escaper';
import { parseWebAddress } from '../common/webAddress';

export const MARKS = ['strong', 'em', 'u', 's'] as const;
export type Mark = (typeof MARKS)[number];

export interface Span {
  /** A line break is "\n". */
  text: string;
  marks: readonly Mark[];
  href?: string;
}

type BlockType = 'p' | 'h2' | 'h3' | 'blockquote' | 'li';

/** A post is a flat list of these, which native text can draw with no web view. */
export interface Block {
  type: BlockType;
  /** An item's place in a numbered list. */
  number?: number;
  spans: Span[];
}

interface OpenTag {
  name: string;
  href?: string;
  nextNumber?: number;
  /** Set on an item once its first line has taken the bullet. */
  hasText?: boolean;
}

const TOKEN = /<(\/?)([a-z][a-z\d]*)((?:"[^"]*"|[^"<>])*)>|([^<]+)/g;
const BLOCK_TAGS = ['p', 'h2', 'h3', 'blockquote', 'ul', 'ol', 'li'];
export const ALLOWED_TAGS = [...BLOCK_TAGS, ...MARKS, 'a', 'br'];

function openTag(name: string, attributes: string): OpenTag {
  if (name === 'ol')
    return { name, nextNumber: Number(/ start="(\d{1,4})"/.exec(attributes)?.[1] ?? 1) };
  const address = parseWebAddress(unescape(/ href="(https?:[^"]*)"/i.exec(attributes)?.[1] ?? ''));
  return name === 'a' && 'url' in address ? { name, href: address.url } : { name };
}

/** `open` lists the tags around the text, innermost first. */
function startBlock(open: OpenTag[]): Block {
  const nearest = (...names: string[]) => open.find(({ name }) => names.includes(name));
  const item = nearest('li');
  if (item && !item.hasText) {
    item.hasText = true;
    const list = nearest('ol', 'ul');
    return list?.nextNumber === undefined
      ? { type: 'li', spans: [] }
      : { type: 'li', number: list.nextNumber++, spans: [] };
  }
  const type = (['h2', 'h3', 'blockquote'] as const).find((name) => nearest(name)) ?? 'p';
  return { type, spans: [] };
}

/** Reads well-formed HTML, as the editor and the server's sanitiser write it. */
export function parseRichText(markup: string): Block[] {
  const blocks: Block[] = [];
  const open: OpenTag[] = [];
  let current: Block | undefined;

  for (const [, closing, name = '', attributes = '', source] of markup.matchAll(TOKEN)) {
    if (source === undefined && name !== 'br') {
      if (BLOCK_TAGS.includes(name)) current = undefined;
      if (closing) open.splice(0, open.findIndex((tag) => tag.name === name) + 1);
      else open.unshift(attributes || name === 'ol' ? openTag(name, attributes) : { name });
      continue;
    }
    const text = source === undefined ? '\n' : unescape(source.replace(/(&nbsp;|\s)+/g, ' '));
    if (!current && !text.trim()) continue;
    if (!current) blocks.push((current = startBlock(open)));
    const marks = MARKS.filter((mark) => open.some((tag) => tag.name === mark));
    current.spans.push({ text, marks, href: open.find((tag) => tag.href)?.href });
  }
  return blocks;
}

function spanHtml({ text, marks, href }: Span): string {
  const plain = escape(text).replaceAll('\n', '<br>');
  const marked = marks.reduceRight((inner, mark) => `<${mark}>${inner}</${mark}>`, plain);
  return href ? `<a href="${escape(href)}" rel="nofollow ugc noreferrer">${marked}</a>` : marked;
}

function continuesList(before: Block | undefined, after: Block | undefined): boolean {
  if (before?.type !== 'li' || after?.type !== 'li') return false;
  return after.number === (before.number === undefined ? undefined : before.number + 1);
}

/** The only HTML that a post is ever stored as. */
export function richTextHtml(blocks: readonly Block[]): string {
  const pieces = blocks.map((block, index) => {
    const element = `<${block.type}>${block.spans.map(spanHtml).join('')}</${block.type}>`;
    if (block.type !== 'li') return element;
    const list = block.number === undefined ? 'ul' : 'ol';
    const start = (block.number ?? 1) === 1 ? '' : ` start="${block.number}"`;
    const opening = continuesList(blocks[index - 1], block) ? '' : `<${list}${start}>`;
    return opening + element + (continuesList(block, blocks[index + 1]) ? '' : `</${list}>`);
  });
  return pieces.join('');
}

export function textOf({ spans }: Pick<Block, 'spans'>): string {
  return spans.map(({ text }) => text).join('');
}

export function plainText(blocks: readonly Block[]): string {
  return blocks.map(textOf).join('\n');
}
