import { backOffice } from '@dev/standIns/stores/backOffice';
import { call } from '@test/support/functions';

/** Pays at the stand-in store, as the phone would. The server has not heard of it yet. */
export async function pay(person, store = 'appStore', terms = {}) {
  const { accountToken } = await call('startPurchase', { store }, person);
  return backOffice.sell({ store, accountToken, ...terms });
}

export const present = (person, { receipt }, intent = 'purchase') =>
  call('verifyReceipt', { receipt, intent }, person);

export async function buy(person, store = 'appStore', terms = {}) {
  const sale = await pay(person, store, terms);
  await present(person, sale);
  return sale;
}
