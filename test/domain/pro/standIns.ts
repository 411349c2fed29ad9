import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { afterAll } from 'vitest';
import { createCredentials } from '@dev/standIns/stores/credentials';
import type { Ledger } from '@dev/standIns/stores/ledger';
import { standInStores } from '@dev/standIns/stores/router';
import { APP_ID } from '@domain/pro/purchase';

/** The stand-in stores on a port of their own, and the settings that reach them. */
export async function startStores() {
  const ledger: Ledger = new Map();
  const credentials = await createCredentials();
  const { apple, google } = credentials;
  const server = express()
    .use('/cut', (request) => request.socket.destroy())
    .use(standInStores(ledger, credentials, ''))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => void server.close());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    ledger,
    chain: apple.chain,
    cutUrl: `${url}/cut`,
    appleAccess: {
      ...apple,
      bundleId: APP_ID,
      rootSha256: apple.chain.rootSha256,
      productionUrl: `${url}/apple/Production`,
      sandboxUrl: `${url}/apple/Sandbox`,
    },
    googleAccess: {
      ...google,
      packageName: APP_ID,
      tokenUrl: `${url}/google/token`,
      apiUrl: `${url}/google`,
    },
  };
}
