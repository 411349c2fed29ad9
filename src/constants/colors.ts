const shared = {
  navy: '#06285C',
  white: '#FFFFFF',
  accent: '#FB8514',
  onAccent: '#06285C',
  onGradientMuted: '#D5E1F7',
  glass: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(6, 12, 24, 0.55)',
  overlay: '#202838',
};

const light = {
  ...shared,
  page: '#F5F6F9',
  card: '#FFFFFF',
  text: '#111827',
  muted: '#5B6474',
  border: '#E2E5EB',
  fieldBorder: '#8791A1',
  brand: '#06285C',
  onBrand: '#FFFFFF',
  brandSoft: '#E7EEFA',
  accentText: '#A84B00',
  accentSoft: '#FFF0DD',
  success: '#13703F',
  successSoft: '#E2F4E9',
  danger: '#B9251C',
  dangerSoft: '#FDE9E7',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...shared,
  page: '#0D131D',
  card: '#171F2C',
  text: '#EDF0F5',
  muted: '#9CA7B8',
  border: '#2A3444',
  fieldBorder: '#66738A',
  brand: '#9CC0FF',
  onBrand: '#06285C',
  brandSoft: '#1A2B47',
  accentText: '#FFB066',
  accentSoft: '#38260F',
  success: '#63D397',
  successSoft: '#133023',
  danger: '#FF9087',
  dangerSoft: '#3B1B1A',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

export const GRADIENT = ['#06285C', '#12468F'] as const;

/** A strong colour on its own soft ground, for pills, discs and callouts. */
export const TONES = {
  brand: { ink: 'brand', ground: 'brandSoft' },
  accent: { ink: 'accentText', ground: 'accentSoft' },
  success: { ink: 'success', ground: 'successSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  neutral: { ink: 'muted', ground: 'border' },
  solid: { ink: 'onAccent', ground: 'accent' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;

/** Skies and seas for drawn covers, from the top of the picture down. */
export const SEASCAPES = [
  { sky: '#F9A05C', horizon: '#FFE3B5', sea: '#0B3B7E', deep: '#06285C' },
  { sky: '#74B4DA', horizon: '#CFEAF5', sea: '#1B6F8F', deep: '#0E4560' },
  { sky: '#A0D09A', horizon: '#E9F5CF', sea: '#2E7D5B', deep: '#17503C' },
  { sky: '#D9667B', horizon: '#FAD0C4', sea: '#4B2C6B', deep: '#2C1A47' },
  { sky: '#F6C453', horizon: '#FFF3CF', sea: '#138A8A', deep: '#0A5A62' },
  { sky: '#5D6FC0', horizon: '#F3C9D8', sea: '#27377A', deep: '#151F4D' },
] as const;
