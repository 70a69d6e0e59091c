/** For searches and other one-off queries. Saved data never expires, so they would accumulate. */
export const transientQueryOptions = { gcTime: 0, meta: { shouldPersist: false } };
