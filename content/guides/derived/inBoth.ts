import type { Language, Localized } from '@domain/common/language';

export function inBoth<T>(write: (language: Language) => T): Localized<T> {
  return { es: write('es'), en: write('en') };
}
