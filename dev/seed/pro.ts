import { startPurchase } from '@server/pro';
import { invoke } from '../invoke';
import { logins } from '../logins';
import { backOffice } from '../standIns/stores/backOffice';

/** Puts a purchase behind each seeded Pro, so that `npm run store` can lapse, renew or refund it. */
export async function seed(now: number) {
  for (const [store, person] of [
    ['appStore', logins.pro],
    ['googlePlay', logins.lapsedPro],
  ] as const) {
    const { accountToken } = await invoke(startPurchase, { store }, person);
    const { key } = await backOffice.sell({
      store,
      accountToken,
      payer: person.email,
      expiresAt: person.proUntil,
      autoRenews: person.proUntil > now,
    });
    await backOffice.change(key, { notifies: true });
  }
}
