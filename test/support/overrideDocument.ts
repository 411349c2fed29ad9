import { randomUUID } from 'node:crypto';
import { PROJECT_ID } from '@dev/ports';
import { db } from '@server/platform/firebase';

/** Gives one page its own version of a document that every journey shares. */
export async function overrideDocument(page, path, data) {
  const documents = `projects/${PROJECT_ID}/databases/(default)/documents`;
  // Storing a copy lets the emulator write it in Firestore's wire format.
  const copy = db.doc(`overrides/${randomUUID()}`);
  await copy.set(data);
  const reply = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${documents}/${copy.path}`,
    { headers: { Authorization: 'Bearer owner' } },
  );
  const found = { ...(await reply.json()), name: `${documents}/${path}` };
  await copy.delete();
  await page.route(/:batchGet/, (route) =>
    route.request().postData()?.includes(`"${found.name}"`)
      ? route.fulfill({
          json: [{ found, readTime: found.updateTime }],
          headers: { 'Access-Control-Allow-Origin': '*' },
        })
      : route.fallback(),
  );
}
