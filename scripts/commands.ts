import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, resolve } from 'node:path';

type Variables = Record<string, string>;

/** This process's environment for a project tool, with the tools' calls home turned off. */
export function toolEnvironment(extra: Variables = {}): NodeJS.ProcessEnv {
  return {
    ...process.env,
    PATH: `${resolve('node_modules/.bin')}${delimiter}${process.env.PATH}`,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NO_UPDATE_NOTIFIER: '1',
    ...extra,
  };
}

/** Runs a command to its end, and throws if it fails. */
export async function run(command: string, args: string[], extra?: Variables): Promise<void> {
  const child = spawn(command, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: toolEnvironment(extra),
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`${command} ${args.join(' ')} failed`);
}

export function runScript(path: string, args: string[] = []): Promise<void> {
  return run(process.execPath, ['--import', 'tsx', path, ...args]);
}

/** Runs a command-line program: a failure is one clear line and a non-zero exit. */
export function main(program: () => Promise<unknown>): void {
  program().then(
    () => process.stdout.write('', () => process.exit()),
    (error: unknown) => {
      console.error(error instanceof Error && error.constructor === Error ? error.message : error);
      process.exit(1);
    },
  );
}
