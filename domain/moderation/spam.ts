import type { Problem } from '../api/problem';
import { fold, foldedWords } from '../common/text';

export type SpamReason = 'spamLinks' | 'spamHiddenLink' | 'spamAdvert' | 'spamRepetition';

const LINK =
  /(?:https?:\/\/|\bwww\.)\S+|\b[a-z\d-]{1,63}\.(?:(?:com|net|org|info|biz|xyz|gov)\b|[a-z]{2,6}\/)\S*/g;
const SHORTENER =
  /\b(?:bit\.ly|tinyurl\.com|cutt\.ly|is\.gd|rb\.gy|shorturl\.at|acortar\.link|t\.ly)\//;

const anyOf = (...patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})\\b`);

const PITCH = anyOf(
  'vendo|vendemos|se venden?|(?:compro|cambio) (?:usd|mlc|euros|dolares|zelle)',
  '(?:super|gran) ?ofertas?|ofertas? (?:especial|unica|limitada)|mejor(?:es)? (?:precios?|tasas?)',
  '(?:hago|hacemos|ofrezco|ofrecemos) (?:recargas|remesas|envios|prestamos|combos|tramites)',
  '(?:recargas|remesas|envios|prestamos|combos|pasajes|visas?|citas|parole) (?:\\w+ ){0,2}(?:barat|garantizad|rapid|segur)[oa]s?',
  'gan[ae]r? (?:dinero|dolares|hasta|\\$?\\d+)|(?:duplica|multiplica) tu|invierte (?:en|desde|con)',
  'trabaj[ae] desde (?:tu )?casa|ingresos (?:extras?|pasivos)|compra (?:ya|ahora|aqui|seguidores)',
  'buy now|for sale|best prices?|work from home|(?:make|earn) (?:money|\\$?\\d+)',
);
const CALL_TO_ACTION = anyOf(
  '(?:escrib[ea]n?|contact[ae]n?|llam[ae]n?)(?:me|nos)|interesados|(?:al|por) (?:privado|pv|dm|inbox)',
  'mi (?:whatsapp|wasap|telegram|canal)|ha(?:z|ga) click?|click? (?:aqui|here)|(?:dm|text|message) me',
);
// A Cuban mobile, a North American number, or any number with its country code.
const PHONE = /\+\d[\d ()-]{7,16}\d|\b[56] ?\d{3} ?\d{4}\b|\b\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}\b/;

const linksIn = (folded: string) => folded.match(LINK) ?? [];

/** People quote prices and share helplines, so an advert takes an offer and a way to answer it. */
function isAdvert(passage: string): boolean {
  if (!PITCH.test(passage)) return false;
  return CALL_TO_ACTION.test(passage) || PHONE.test(passage) || linksIn(passage).length > 0;
}

const PASSAGE_LENGTH = 300;

/** Overlapping stretches, so that far-apart sentences of a long post aren't read as one advert. */
function passagesOf(text: string): string[] {
  const pieces = text.match(new RegExp(`.{1,${PASSAGE_LENGTH / 2}}\\S*`, 'g')) ?? [];
  return pieces.map((piece, index) => piece + (pieces[index + 1] ?? ''));
}

/** A chant said three or four times passes; a screenful of it doesn't. */
function isRepetitive(folded: string): boolean {
  const words = foldedWords(folded);
  const isFewWords = words.length >= 8 && new Set(words).size <= Math.min(words.length / 6, 12);
  return isFewWords || /([^\s._=*-]{1,4})\1{24}/.test(folded);
}

/** Why a text looks like spam, or null. Capitals pass: many people write no other way. */
export function spamProblem(text: string, maxLinks: number): Problem | null {
  const folded = fold(text).replace(/\s+/g, ' ');
  if (linksIn(folded).length > maxLinks) return { reason: 'spamLinks', params: { max: maxLinks } };
  if (SHORTENER.test(folded)) return { reason: 'spamHiddenLink' };
  if (passagesOf(folded).some(isAdvert)) return { reason: 'spamAdvert' };
  return isRepetitive(folded) ? { reason: 'spamRepetition' } : null;
}
