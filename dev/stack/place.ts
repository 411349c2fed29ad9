import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { portsAt } from '../ports';

export const LOOPBACK = '127.0.0.1';

const offset = Number(process.env.ORILLAS_PORT_OFFSET ?? 0);

export const ports = portsAt(offset);
export const stackFolder = resolve('tmp', `stack-${offset}`);
export const dataFolder = join(stackFolder, 'data');
export const environmentFile = join(stackFolder, 'environment.json');

/** Points this process at the running stack. Call it before importing server code. */
export function joinStack(): void {
  if (!existsSync(environmentFile)) throw new Error('Nothing is running: run `npm start` first.');
  Object.assign(process.env, JSON.parse(readFileSync(environmentFile, 'utf8')));
}
