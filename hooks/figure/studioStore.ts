import { createStore, type StoreApi } from 'zustand';

import type { Figure } from '@/lib/figure/figure';
import type { Graphics } from '@/lib/figure/graphics';
import { createLabelMeasurer } from '@/lib/figure/render/labels';
import { createStudioState, type StudioState } from '@/lib/figure/studio/studioState';

/** One open studio. Components subscribe to parts of it, so a drag renders only the canvas. */
export interface StudioStore extends StoreApi<StudioState> {
  graphics: Graphics;
  /** Applies one of the pure state transitions in `lib/figure/studio`. */
  dispatch<Parameters extends unknown[]>(
    transition: (state: StudioState, ...parameters: Parameters) => StudioState,
    ...parameters: Parameters
  ): void;
}

export function createStudioStore(figure: Figure, graphics: Graphics): StudioStore {
  const store = createStore(() => createStudioState(figure, createLabelMeasurer(graphics)));
  return {
    ...store,
    graphics,
    dispatch: (transition, ...parameters) =>
      store.setState((state) => transition(state, ...parameters), true),
  };
}

export function hasUnsavedChanges(store: StudioStore): boolean {
  return store.getState().figure !== store.getInitialState().figure;
}
