import { outcome } from '@test/support/functions';
import { buy } from './buying';

export async function leaveFootprint(member) {
  await buy(member, 'appStore');
  await outcome(buy(member, 'googlePlay', { isUnreachable: true }));
}
