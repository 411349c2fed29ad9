import fc from 'fast-check';
import { expect, it } from 'vitest';
import { OUTLETS } from '@content/news/outlets';
import { check } from '@domain/api/problem';
import { sum } from '@domain/common/numbers';
import {
  continuedBy,
  FEED_PAGE,
  newestOf,
  refreshFloor,
  withChanges,
  withOlder,
  type HeldFeed,
} from '@domain/news/feed';
import {
  moveReaction,
  NO_REACTIONS,
  REACTION_KINDS,
  type ReactionKind,
} from '@domain/news/reactions';
import { outletInput } from '@domain/news/sources';
import { feedPosition, type Story } from '@domain/news/story';
import { playbackOf } from '@domain/news/video';

it('holds exactly the newest stories after any mix of publishing, paging and restarts', () => {
  const step = fc.oneof(
    fc.array(fc.nat(50), { maxLength: 45, size: 'max' }),
    fc.constantFrom('refresh', 'page', 'restart'),
  );
  const property = fc.property(fc.array(step, { maxLength: 14 }), (steps) => {
    const server: Story[] = [];
    let revision = 0;
    const pageOf = (wanted: (story: Story) => boolean) => server.filter(wanted).slice(0, FEED_PAGE);
    const refreshed = (feed: HeldFeed) =>
      withChanges(
        feed,
        pageOf((story) => story.revision > feed.revision && story.position >= refreshFloor(feed)),
        revision,
      );
    let held = withChanges(undefined, [], 0);
    for (const action of steps) {
      const after = refreshFloor(held);
      if (action === 'refresh') held = refreshed(held);
      else if (action === 'restart') held = newestOf(held, 25);
      else if (action === 'page')
        held = withOlder(
          held,
          after,
          pageOf(({ position }) => position < after),
        );
      else {
        revision += 1;
        for (const publishedAt of action) {
          const id = `s${server.length}`;
          server.push({ id, revision, position: feedPosition({ id, publishedAt }) } as Story);
        }
        server.sort((a, b) => (a.position < b.position ? 1 : -1));
      }
    }
    held = refreshed(held);
    expect(held.stories).toEqual(held.hasOlder ? server.slice(0, held.stories.length) : server);
    expect(held.stories.length).toBeGreaterThanOrEqual(Math.min(FEED_PAGE, server.length));
  });
  fc.assert(property, { seed: 5 });
});

it('keeps a long scroll through a refresh, unless a gap opens above it', () => {
  const feedOf = (times: number[], hasOlder = true): HeldFeed => ({
    stories: times.map((time) => ({ id: `s${time}`, position: `${time}` }) as Story),
    revision: 1,
    hasOlder,
  });
  const scrolled = feedOf([4, 3, 2, 1], false);
  expect(continuedBy(feedOf([5, 4]), scrolled)).toEqual(feedOf([5, 4, 3, 2, 1], false));
  expect(continuedBy(feedOf([9, 8]), scrolled)).toEqual(feedOf([9, 8]));
});

it('counts each person once however often they change their reaction', () => {
  const choice = fc.tuple(fc.nat(5), fc.constantFrom(...REACTION_KINDS, null));
  const property = fc.property(fc.array(choice), (choices) => {
    const chosen = new Map<number, ReactionKind | null>();
    let counts = NO_REACTIONS;
    for (const [person, kind] of choices) {
      counts = moveReaction(counts, chosen.get(person) ?? null, kind);
      chosen.set(person, kind);
    }
    expect(sum(Object.values(counts))).toBe([...chosen.values()].filter(Boolean).length);
  });
  fc.assert(property, { seed: 5 });
});

it('ships at least ten valid outlets', () => {
  expect(OUTLETS.map((outlet) => outletInput.parse(outlet))).toEqual(OUTLETS);
  expect(new Set(OUTLETS.map(({ url }) => new URL(url).host)).size).toBeGreaterThanOrEqual(10);
});

const CHANNEL = `UC${'x'.repeat(22)}`;

it.each([` ${CHANNEL} `, `m.youtube.com/channel/${CHANNEL}/videos`])(
  'turns the YouTube channel "%s" into its feed',
  (url) => {
    expect(outletInput.parse({ name: 'Canal', url }).url).toBe(
      `https://www.youtube.com/feeds/videos.xml?channel_id=${CHANNEL}`,
    );
  },
);

it('asks for the id of a channel given by its handle', () => {
  const { problems } = check(outletInput, { name: 'Canal', url: 'https://youtube.com/@canal' });
  expect(problems).toMatchObject([{ reason: 'channelIdNeeded', field: 'url' }]);
});

it('frames only the players of known hosts', () => {
  expect(playbackOf('https://www.youtube.com/watch?v=MUESTRA0001').kind).toBe('frame');
  expect(playbackOf('https://youtube.com.example.org/embed/MUESTRA0001').kind).toBe('file');
});
