export const FEED_MAX_MEGABYTES = 5;
export const FEED_MAX_BYTES = FEED_MAX_MEGABYTES * 1024 * 1024;
export const STORIES_A_READING = 100;

/** Why some bytes could not be read as a feed. */
export type FeedFault = 'webPage' | 'notAFeed' | 'malformed' | 'wrongEncoding' | 'tooLarge';
