// npm test [-- LAYER [arguments for that layer's tool]]
import { buildWeb, withApp, withEmulators } from './support/stacks';
import { main, run, runScript } from '../scripts/commands';

const vitest = (project, args) => run('vitest', ['run', `--project=${project}`, ...args]);
const playwright = (project, args) =>
  withApp(() => run('playwright', ['test', `--project=${project}`, ...args]));

const layers = {
  async lint() {
    await run('eslint', ['--max-warnings=0', '.']);
    await run('prettier', ['--check', '--log-level=warn', '.']);
  },
  types: () => run('tsc', ['--noEmit']),
  domain: (args) => vitest('domain', args),
  server: (args) => withEmulators(() => vitest('server', args)),
  screens: (args) => run('jest', args),
  e2e: (args) => playwright('journeys', args),
  async release(args) {
    await runScript('scripts/build.ts');
    await vitest('release', args);
  },
};

const tools = {
  screenshots: (args) => playwright('screenshots', args),
  web: buildWeb,
  serve: () => withApp((url) => new Promise(() => console.log(`Serving ${url}`))),
};

async function runAll() {
  const results = [];
  for (const [layer, check] of Object.entries(layers)) {
    console.log(`\n=== ${layer}`);
    const startedAt = Date.now();
    const passed = await check([]).then(
      () => true,
      (error) => (console.error(error.message), false),
    );
    results.push({ layer, passed, seconds: Math.round((Date.now() - startedAt) / 1000) });
  }
  console.table(results);
  const failed = results.filter(({ passed }) => !passed).length;
  console.log(`Layers: ${results.length - failed} passed, ${failed} failed`);
  process.exitCode = failed ? 1 : 0;
}

main(async () => {
  const [name, ...args] = process.argv.slice(2);
  if (!name) return runAll();
  const chosen = { ...layers, ...tools }[name];
  if (!chosen) throw new Error(`Name one of: ${Object.keys({ ...layers, ...tools }).join(', ')}`);
  return chosen(args);
});
