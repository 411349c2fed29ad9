/** One of the choices, always the same one for the same seed. */
export function pickBy<T>(seed: string, choices: readonly [T, ...T[]]): T {
  let hash = 2166136261;
  for (const character of seed) hash = Math.imul(hash ^ character.charCodeAt(0), 16777619);
  hash = Math.imul(hash ^ (hash >>> 15), 2246822507);
  return choices[(hash >>> 16) % choices.length] ?? choices[0];
}
