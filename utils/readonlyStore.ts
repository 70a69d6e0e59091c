import type { StoreApi } from 'zustand/vanilla';

/** A zustand store that only its owner can change. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
