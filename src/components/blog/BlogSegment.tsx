export function BlogSegment() {
  return null;
}
