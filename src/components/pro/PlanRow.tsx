export function PlanRow() {
  return null;
}
