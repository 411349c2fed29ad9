import { REACTION_KINDS } from '@domain/news/reactions';
import { stories } from '@server/news/collections';
import { setReaction } from '@server/news/reactions';
import { logins } from '../logins';

/** The stories themselves come from the job, which has read the invented outlets. */
export async function seed() {
  const newest = await stories.orderBy('position', 'desc').limit(4).get();
  const { member: _leftFreeToReact, ...others } = logins;
  await Promise.all(
    newest.docs.flatMap(({ id }, rank) =>
      Object.values(others)
        .slice(rank)
        .map(({ uid }, turn) => {
          const kind = REACTION_KINDS[(turn * 3) % REACTION_KINDS.length] ?? null;
          return setReaction(id, { userId: uid, kind });
        }),
    ),
  );
}
