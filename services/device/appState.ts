import { AppState } from 'react-native';

/** Calls `listener` whenever the app enters `targetState`. Returns the unsubscribe function. */
export function subscribeToAppState(
  targetState: 'active' | 'background',
  listener: () => void,
): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === targetState) listener();
  });
  return () => subscription.remove();
}
