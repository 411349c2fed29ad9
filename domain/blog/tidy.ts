import { cleanLine } from '../common/text';
import { MARKS, textOf, type Block, type Mark, type Span } from './richText';

const DATE = String.raw`\d{1,2}/\d{1,2}(?:/\d{2,4})?`;
const TIME = String.raw`\d{1,2}:\d{2}(?::\d{2})?(?: ?[ap]\.? ?m\.?)?`;
// WhatsApp puts the time and the sender's name or number before each copied message.
const CHAT_STAMP = new RegExp(
  String.raw`^(?:\[(?:${DATE},? ${TIME}|${TIME},? ${DATE})\]|${DATE},? ${TIME} -) [^:]{1,60}: ?`,
  'i',
);
const CHAT_MARK = /(^|[\s(¡¿"«“])([*_~])([^\s*_~]|\S.{0,500}?\S)\2(?=$|[\s.,;:!?)"»”])/;
const MARK_BY_SIGN: Record<string, Mark> = { '*': 'strong', _: 'em', '~': 's' };

// Word's bullets arrive as characters of its Symbol and Wingdings fonts.
const BULLET = /^(?:[•·▪◦●\uf0a7\uf0b7\uf0d8\uf0fc] ?|[*-] )/;
const NUMBER = /^(\d{1,2})(?:\.-?|\)) /;
const QUOTE = /^> /;

function splitLines(spans: readonly Span[]): Span[][] {
  const lines: Span[][] = [[]];
  for (const span of spans) {
    if (span.text === '\n') lines.push([]);
    else lines.at(-1)?.push(span);
  }
  return lines;
}

function joinAlike(spans: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of spans.filter(({ text }) => text)) {
    const last = joined.at(-1);
    if (last && last.href === span.href && String(last.marks) === String(span.marks))
      last.text += span.text;
    else joined.push({ ...span });
  }
  return joined;
}

function sliceSpans(spans: readonly Span[], from: number, to = Infinity): Span[] {
  let offset = 0;
  const sliced = spans.map((span) => {
    const text = span.text.slice(Math.max(from - offset, 0), Math.max(to - offset, 0));
    offset += span.text.length;
    return { ...span, text };
  });
  return joinAlike(sliced);
}

function tidySpaces(line: readonly Span[]): Span[] {
  let followsSpace = true;
  const spans = line.map((span) => {
    // The bars keep the spaces at each end, which part this span from its neighbours.
    const clean = cleanLine(`|${span.text}|`).slice(1, -1);
    const text = followsSpace ? clean.trimStart() : clean;
    if (text) followsSpace = text.endsWith(' ');
    return { ...span, text };
  });
  return sliceSpans(spans, 0, textOf({ spans }).trimEnd().length);
}

/** WhatsApp's *bold*, _italic_ and ~struck~ text as real marks. */
function applyChatMarks(span: Span): Span[] {
  if (span.href) return [span];
  const spans: Span[] = [];
  let rest = span.text;
  for (let found = CHAT_MARK.exec(rest); found; found = CHAT_MARK.exec(rest)) {
    const [whole, lead = '', sign = '', inner = ''] = found;
    const marks = MARKS.filter((mark) => mark === MARK_BY_SIGN[sign] || span.marks.includes(mark));
    // A row of signs, such as "*****", is a divider or a blank to fill in.
    const marked = /[^*_~]/.test(inner)
      ? applyChatMarks({ text: inner, marks })
      : [{ ...span, text: sign + inner + sign }];
    spans.push({ ...span, text: rest.slice(0, found.index) + lead }, ...marked);
    rest = rest.slice(found.index + whole.length);
  }
  return [...spans, { ...span, text: rest }];
}

/** The list item or quotation that a line's first characters stand for. */
function typedShape(text: string): { marker: string; shape: Omit<Block, 'spans'> } | null {
  const [numbered, number] = NUMBER.exec(text) ?? [];
  if (numbered) return { marker: numbered, shape: { type: 'li', number: Number(number) } };
  const [bullet] = /[^*\s-]/.test(text) ? (BULLET.exec(text) ?? []) : [];
  if (bullet) return { marker: bullet, shape: { type: 'li' } };
  return QUOTE.test(text) ? { marker: '> ', shape: { type: 'blockquote' } } : null;
}

function tidyBlock(block: Block): Block[] {
  const blocks: Block[] = [];
  let unfinished: Block | undefined;

  for (const spaced of splitLines(block.spans).map(tidySpaces)) {
    const [stamp = ''] = CHAT_STAMP.exec(textOf({ spans: spaced })) ?? [];
    const line = sliceSpans(spaced, stamp.length);
    const typed = block.type === 'p' ? typedShape(textOf({ spans: line })) : null;
    const spans = sliceSpans(line, typed?.marker.length ?? 0).flatMap(applyChatMarks);

    if (block.type !== 'li' && (typed || stamp || spans.length === 0)) unfinished = undefined;
    if (spans.length === 0) continue;
    if (typed) blocks.push({ ...typed.shape, spans });
    else if (unfinished) unfinished.spans.push({ text: '\n', marks: [] }, ...spans);
    else blocks.push((unfinished = { ...block, spans }));
  }
  return blocks.map((tidied) => ({ ...tidied, spans: joinAlike(tidied.spans) }));
}

/** Clears what pasting leaves behind: blank lines, typed bullets, chat stamps and chat markup. */
export function tidyRichText(blocks: readonly Block[]): Block[] {
  return blocks.flatMap(tidyBlock);
}
