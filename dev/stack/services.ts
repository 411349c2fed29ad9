import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { stackFolder } from './place';

export interface Service {
  ended: Promise<unknown>;
  stop(): Promise<unknown>;
}

export async function refuseBusyPort(name: string, port: number, host: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(() => {
    throw new Error(`Port ${port} (${name}) is in use. Is Orillas already running?`);
  });
  await once(probe.close(), 'close');
}

/** Starts a long-running program, logs it to a file, and waits until it prints `ready`. */
export async function startService(
  name: string,
  [command, ...args]: [string, ...string[]],
  ready: RegExp,
  options: SpawnOptions,
): Promise<Service> {
  // In its own process group, it gets one Ctrl-C from us. A second would skip saving the data.
  const child = spawn(command, args, {
    ...options,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = once(child, 'close');
  const interrupt = () => {
    const isRunning = child.exitCode === null && child.signalCode === null;
    if (isRunning && child.pid) process.kill(-child.pid, 'SIGINT');
  };
  process.once('exit', interrupt);

  const log = createWriteStream(join(stackFolder, `${name}.log`));
  let lastOutput = '';
  await new Promise((resolve, reject) => {
    const record = (chunk: Buffer) => {
      log.write(chunk);
      if (ready.test(lastOutput + chunk)) resolve(undefined);
      lastOutput = (lastOutput + chunk).slice(-3000);
    };
    child.stdout.on('data', record);
    child.stderr.on('data', record);
    ended.then(() => reject(new Error(`${name} did not start:\n${lastOutput}`)), reject);
  });

  return {
    ended,
    stop() {
      process.off('exit', interrupt);
      interrupt();
      return ended;
    },
  };
}
