import type { Language } from './language';

/** A whole number as people type it: "10000", "10.000", "10,000", "10 000" or "10 mil". */
export function parseCount(typed: string): number | null {
  const text = typed.trim().replace(/\s+/g, ' ');
  const thousands = /^(\d{1,3}) ?(mil|k)$/i.exec(text);
  if (thousands) return Number(thousands[1]) * 1000;
  const isWhole = /^(\d+|[1-9]\d{0,2}([., '’])\d{3}(\2\d{3})*)$/.test(text);
  return isWhole ? Number(text.replace(/\D/g, '')) : null;
}

const formats = new Map<string, Intl.NumberFormat>();

/** 7412 as "7.412" or "7,412". Without `decimals`, up to two are shown. */
export function formatNumber(value: number, language: Language, decimals?: number): string {
  const key = `${language}${decimals}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(language, {
      // Spanish leaves four-digit numbers ungrouped unless asked.
      useGrouping: true,
      minimumFractionDigits: decimals ?? 0,
      maximumFractionDigits: decimals ?? 2,
    });
  formats.set(key, format);
  return format.format(value);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
