import * as z from 'zod';
import { refuseInput } from '../api/problem';
import { foldedWords } from '../common/text';

const SLUG_MIN = 3;
const SLUG_MAX = 40;

/** Addresses that would pass for ours or a public body's. */
const RESERVED = new Set(
  `account admin administrador api app assets ayuda billing blog business campaign campaigns campana
  campanas cbp consulado contact contacto cuenta dhs embajada entrar eoir files help ice inicio irs
  legal login moderacion moderador negocio news noticias null official oficial pago pagos privacidad
  privacy pro robots root security seguridad signin sitemap soporte staff static support terminos
  terms undefined uscis www`.split(/\s+/),
);
const RESERVED_FIRST_WORDS = ['orillas', 'uscis', 'eoir'];

function isReserved(slug: string): boolean {
  const words = slug.split('-');
  return RESERVED.has(words.join('')) || RESERVED_FIRST_WORDS.includes(words[0] ?? '');
}

/** "Café Doña Ñica" gives cafe-dona-nica, and "Pepe's" gives pepes. */
export function slugify(text: string): string {
  return foldedWords(text.replace(/['’]/g, '')).join('-');
}

const shortened = (slug: string, max: number) => slug.slice(0, max).replace(/-$/, '');

/** A usable address for a name, or nothing if the name has no letter or digit to make one from. */
export function suggestSlug(name: string): string {
  const plain = shortened(slugify(name), SLUG_MAX);
  const isUsable = plain === '' || (plain.length >= SLUG_MIN && !isReserved(plain));
  return isUsable ? plain : shortened(`negocio-${plain}`, SLUG_MAX);
}

/** What to offer when an address is taken, best first. */
export function slugAlternatives(taken: string): string[] {
  return [2, 3, 4, 5, 6].map((number) => `${shortened(taken, SLUG_MAX - 2)}-${number}`);
}

export const slug = z
  .string()
  .max(200, { abort: true })
  .overwrite(slugify)
  .min(SLUG_MIN)
  .max(SLUG_MAX)
  .superRefine((value, context) => {
    if (isReserved(value)) refuseInput(context, 'slugReserved');
  });
