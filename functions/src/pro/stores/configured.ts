import { APP_ID, type Store } from '@domain/pro/purchase';
import { secret, setting } from '../../platform/settings';
import type { AppStoreAccess } from './appStore';
import type { GooglePlay, GooglePlayAccess } from './googlePlay';
import { StoreOutage, type StoreVerifier } from './verifier';

const APPLE_ROOT_CA_G3 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

export function appStoreAccess(): AppStoreAccess | null {
  const issuerId = setting('ORILLAS_APP_STORE_ISSUER_ID');
  const keyId = setting('ORILLAS_APP_STORE_KEY_ID');
  const privateKey = secret('appStoreKey');
  if (!issuerId || !keyId || !privateKey) return null;
  return {
    bundleId: APP_ID,
    issuerId,
    keyId,
    privateKey,
    rootSha256: setting('ORILLAS_APP_STORE_ROOT_SHA256') ?? APPLE_ROOT_CA_G3,
    productionUrl: setting('ORILLAS_APP_STORE_URL') ?? 'https://api.storekit.apple.com',
    sandboxUrl:
      setting('ORILLAS_APP_STORE_SANDBOX_URL') ?? 'https://api.storekit-sandbox.apple.com',
  };
}

function googlePlayAccess(): GooglePlayAccess | null {
  const clientEmail = setting('ORILLAS_GOOGLE_PLAY_ACCOUNT');
  const privateKey = secret('googlePlayKey');
  if (!clientEmail || !privateKey) return null;
  return {
    packageName: APP_ID,
    clientEmail,
    privateKey,
    apiUrl: setting('ORILLAS_GOOGLE_PLAY_URL') ?? 'https://androidpublisher.googleapis.com',
    tokenUrl: setting('ORILLAS_GOOGLE_PLAY_TOKEN_URL') ?? 'https://oauth2.googleapis.com/token',
  };
}

export function canVerify(store: Store): boolean {
  return (store === 'appStore' ? appStoreAccess() : googlePlayAccess()) !== null;
}

/** A missing key is our fault and no verdict on a receipt, so it counts as an outage. */
function present<Access>(access: Access | null): Access {
  if (!access) throw new StoreOutage('This store is not set up: see docs/pro.md');
  return access;
}

let apple: StoreVerifier | undefined;
let google: GooglePlay | undefined;

async function appStore() {
  const { createAppStore } = await import('./appStore');
  return (apple ??= createAppStore(present(appStoreAccess())));
}

export async function googlePlay() {
  const { createGooglePlay } = await import('./googlePlay');
  return (google ??= createGooglePlay(present(googlePlayAccess())));
}

export function verifierFor(store: Store): Promise<StoreVerifier> {
  return store === 'appStore' ? appStore() : googlePlay();
}
