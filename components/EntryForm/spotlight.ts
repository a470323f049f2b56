import { createStore, type StoreApi } from 'zustand/vanilla';

interface SpotlightState {
  key: string | undefined;
  /** What that field has still to do. */
  action: 'scroll' | 'focus' | null;
}

/** The field to bring into view. It answers once it is drawn, which in a long form can be later. */
export type Spotlight = StoreApi<SpotlightState>;

export function createSpotlight(key: string | undefined): Spotlight {
  return createStore<SpotlightState>(() => ({ key, action: 'scroll' }));
}
