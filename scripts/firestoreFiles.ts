import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const read = (suffix: string) =>
  readdirSync('firestore')
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => readFileSync(`firestore/${name}`, 'utf8'));

/** Joins each area's rules and indexes into the two files that Firebase reads. */
export function composeFirestoreFiles(): void {
  const body = read('.rules')
    .join('\n')
    .replace(/^(?=.)/gm, '    ');
  writeFileSync(
    'firestore.rules',
    `rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${body}  }\n}\n`,
  );
  const parts = read('.indexes.json').map((text) => JSON.parse(text) as Record<string, unknown[]>);
  const all = (key: string) => parts.flatMap((part) => part[key] ?? []);
  const file = { indexes: all('indexes'), fieldOverrides: all('fieldOverrides') };
  writeFileSync('firestore.indexes.json', JSON.stringify(file));
}
