import { once } from 'node:events';
import express, { type Router } from 'express';
import { modulesIn } from './modules';
import { dataFolder, LOOPBACK, ports } from './place';

/** Each file in dev/standIns exports one as `standIn`. It is served under the file's name. */
export type StandIn = (place: { url: string; dataFolder: string }) => Promise<{
  router: Router;
  /** What points the real adapter at this stand-in. */
  settings: Record<string, string>;
  secrets?: Record<string, string>;
  /** True where no real service can take its place under `--live`. */
  staysWhenLive?: boolean;
}>;

export async function startStandIns(host: string, isLive: boolean) {
  const app = express();
  const settings: Record<string, string> = {};
  const secrets: Record<string, string> = {};
  for (const [name, { standIn }] of await modulesIn<{ standIn: StandIn }>('dev/standIns')) {
    const made = await standIn({
      url: `http://${LOOPBACK}:${ports.standIns}/${name}`,
      dataFolder,
    });
    if (isLive && !made.staysWhenLive) continue;
    app.use(`/${name}`, made.router);
    Object.assign(settings, made.settings);
    Object.assign(secrets, made.secrets);
  }
  const server = app.listen(ports.standIns, host);
  await once(server, 'listening');
  return { settings, secrets, stop: () => server.close().closeAllConnections() };
}
