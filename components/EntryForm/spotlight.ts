import { createStore, type StoreApi } from 'zustand/vanilla';

interface Request {
  key: string;
  /** Puts the cursor there, and leaves any scrolling to the system. */
  focus: boolean;
}

/** The field to bring into view. It answers once it is drawn, which in a long form can be later. */
export type Spotlight = StoreApi<{ request: Request | null }>;

export function createSpotlight(): Spotlight {
  return createStore<{ request: Request | null }>(() => ({ request: null }));
}
