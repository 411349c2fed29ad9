import { LOOPBACK, ports } from '@dev/stack/place';

/** What the local mailbox holds for an address, oldest first. */
export async function mailTo(address) {
  const all = await (await fetch(`http://${LOOPBACK}:${ports.mailbox}/email`)).json();
  return all.filter(({ to }) => to.some((recipient) => recipient.address === address));
}
