export async function timed(work) {
  const startedAt = performance.now();
  const result = await work();
  return { result, ms: performance.now() - startedAt };
}

export function percentile(values, percent) {
  const sorted = [...values].sort((a, b) => a - b);
  return Number(sorted[Math.ceil((sorted.length * percent) / 100) - 1]?.toFixed(1));
}
