// npm test [-- LAYER [arguments for that layer's tool]]
import { buildWeb, withApp, withEmulators } from './support/stacks';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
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

/** Runs a layer in a process of its own, and prints its output in one piece. */
async function runLayer(layer) {
  console.log(`Running ${layer}…`);
  const startedAt = Date.now();
  // Over so short a run, the emulator's optimising compiler costs more time than it saves.
  const env = { ...process.env, JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC' };
  const {
    code = 0,
    stdout,
    stderr,
  } = await promisify(execFile)(process.execPath, ['--import', 'tsx', 'test/run.ts', layer], {
    env,
    maxBuffer: Infinity,
  }).catch((failure) => failure);
  console.log(`\n=== ${layer}\n${stdout}${stderr}`);
  return { layer, passed: code === 0, seconds: Math.round((Date.now() - startedAt) / 1000) };
}

async function runAll() {
  // The emulators' layers share ports and mostly wait, so the others run beside them.
  const lanes = [
    ['server', 'e2e'],
    // The release comes first: it clears Metro's cache, then fills it for the journeys' build.
    ['release', 'lint', 'types', 'domain', 'screens'],
  ];
  const results = [];
  await Promise.all(
    lanes.map(async (lane) => {
      for (const layer of lane) results.push(await runLayer(layer));
    }),
  );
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
