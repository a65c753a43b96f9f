import { AppState } from 'react-native';

/**
 * Calls `listener` whenever the app moves to the background, or returns from it. iOS's "inactive"
 * state, as under Control Center or at launch, is neither. Returns the unsubscribe function.
 */
export function subscribeToAppState(
  targetState: 'active' | 'background',
  listener: () => void,
): () => void {
  let previousState = AppState.currentState === 'background' ? 'background' : 'active';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'inactive' || state === previousState) return;
    previousState = state;
    if (state === targetState) listener();
  });
  return () => subscription.remove();
}
