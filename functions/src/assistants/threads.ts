import { withExchange, type Exchange, type Thread } from '@domain/assistants/thread';
import { db } from '../platform/firebase';
import { groupCommit, writeGuarded } from '../platform/groupCommit';
import { threadsOf } from './store';

type Addition = Exchange & Pick<Thread, 'assistant' | 'cooking'>;

const append = groupCommit<Addition, void>(async (path, additions, batch) => {
  const snapshot = await db.doc(path).get();
  let thread = snapshot.data() as Thread | undefined;
  const outcomes = additions.map(({ assistant, cooking, ...exchange }) => {
    thread = withExchange(thread ?? { assistant, cooking, messages: [] }, exchange);
  });
  writeGuarded(batch, snapshot, { ...thread });
  return outcomes;
});

export function keepExchange(uid: string, threadId: string, addition: Addition): Promise<void> {
  return append(threadsOf(uid).doc(threadId).path, addition);
}
