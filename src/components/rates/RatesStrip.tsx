export function RatesStrip() {
  return null;
}
