import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Loads the TypeScript files directly in a folder, in name order. */
export async function modulesIn<Module>(folder: string): Promise<[string, Module][]> {
  const modules: [string, Module][] = [];
  for (const file of readdirSync(folder)
    .filter((name) => name.endsWith('.ts'))
    .sort()) {
    modules.push([
      file.replace(/\.ts$/, ''),
      await import(pathToFileURL(resolve(folder, file)).href),
    ]);
  }
  return modules;
}
