export function ActivistsSegment() {
  return null;
}
