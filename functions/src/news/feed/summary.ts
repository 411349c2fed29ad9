import { excerpt } from '@domain/common/text';
import { SUMMARY_MAX } from '@domain/news/story';

const FOOTER_OPENING =
  /\b(?:La entrada|La informaci[oó]n|La publicación|El artículo|El post|The post) /g;
const FOOTER_VERB =
  / (?:(?:se public[oó]|apareci[oó]|aparece|sali[oó]|fue publicad[ao]) (?:primero|por primera vez|originalmente) en|appeared first on|first appeared on) /;
const READ_ON =
  /(?<=[.…!?\]»”"]|^)\s*\[?(?:Leer más|Leer mas|Seguir leyendo|Sigue leyendo|Continuar leyendo|Continúa leyendo|Read [Mm]ore|Continue [Rr]eading)(?! \p{Ll}).*$/u;
const CUT_MARK = /\s*[[(](?:…|\.{3})[\])]$/;

/** The opening of a story's text, without the lines that content systems add around it. */
export function summaryOf(text: string, title: string): string {
  const body = withoutFooter(text, title).replace(READ_ON, '').trim().replace(CUT_MARK, '…');
  return excerpt(withoutRepeatedTitle(body, title).replace(/\.…$/, '.'), SUMMARY_MAX);
}

function withoutFooter(text: string, title: string): string {
  const verb = FOOTER_VERB.exec(text);
  if (!verb) return text;
  // Both the story and its headline may say "La entrada" too, so look back from the headline.
  const before = text.slice(0, verb.index);
  const searched = title && before.endsWith(title) ? before.slice(0, -title.length) : before;
  const opening = [...searched.matchAll(FOOTER_OPENING)].at(-1);
  return opening ? text.slice(0, opening.index) : text;
}

function withoutRepeatedTitle(text: string, title: string): string {
  const rest = text.slice(title.length);
  const isRepeat = text.startsWith(title) && /^(\.?$|\.? [\p{Lu}¿¡«“])/u.test(rest);
  return isRepeat ? rest.replace(/^\.? ?/, '') : text;
}
