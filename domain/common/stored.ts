/** A stored document together with its id. */
export type WithId<T> = T & { id: string };
