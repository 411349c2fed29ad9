import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Router } from 'express';
import { functionsUrlAt } from '../ports';
import { LOOPBACK, ports } from '../stack/place';
import type { StandIn } from '../stack/standIns';
import { createCredentials, type Credentials } from './stores/credentials';
import type { Sale } from './stores/ledger';
import { standInStores } from './stores/router';

export const standIn: StandIn = async ({ url, dataFolder }) => {
  const file = join(dataFolder, 'stores.json');
  const { credentials, sales }: { credentials: Credentials; sales: Sale[] } = existsSync(file)
    ? JSON.parse(readFileSync(file, 'utf8'))
    : { credentials: await createCredentials(), sales: [] };
  const ledger = new Map(sales.map((sale) => [sale.key, sale]));
  const save = () =>
    writeFileSync(file, JSON.stringify({ credentials, sales: [...ledger.values()] }));
  const { apple, google } = credentials;

  return {
    router: Router()
      .use((_request, response, next) => {
        response.on('finish', save);
        next();
      })
      .use(standInStores(ledger, credentials, functionsUrlAt(LOOPBACK, ports))),
    settings: {
      ORILLAS_APP_STORE_ISSUER_ID: apple.issuerId,
      ORILLAS_APP_STORE_KEY_ID: apple.keyId,
      ORILLAS_APP_STORE_ROOT_SHA256: apple.chain.rootSha256,
      ORILLAS_APP_STORE_URL: `${url}/apple/Production`,
      ORILLAS_APP_STORE_SANDBOX_URL: `${url}/apple/Sandbox`,
      ORILLAS_GOOGLE_PLAY_ACCOUNT: google.clientEmail,
      ORILLAS_GOOGLE_PLAY_URL: `${url}/google`,
      ORILLAS_GOOGLE_PLAY_TOKEN_URL: `${url}/google/token`,
    },
    secrets: {
      appStoreKey: apple.privateKey,
      googlePlayKey: google.privateKey,
      googlePlayPushToken: google.pushToken,
    },
    staysWhenLive: true,
  };
};
