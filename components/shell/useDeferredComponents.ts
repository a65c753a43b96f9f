import { create } from 'zustand';

export type DeferredComponents = typeof import('./deferredComponents');

type DeferredState = { components: DeferredComponents | null; hasFailed: boolean };

export const useDeferredComponents = create<DeferredState>(() => ({
  components: null,
  hasFailed: false,
}));

/** Only a browser can fail here, since it downloads the module. Calling again retries. */
export async function loadDeferredComponents(): Promise<void> {
  try {
    useDeferredComponents.setState({
      components: await import('./deferredComponents'),
      hasFailed: false,
    });
  } catch {
    useDeferredComponents.setState({ hasFailed: true });
  }
}
