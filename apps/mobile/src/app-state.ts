import { AppState } from 'react-native';

/** Calls `onResume` whenever the app returns to the foreground. Returns a function that unsubscribes. */
export function subscribeToResume(onResume: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      onResume();
    }
  });
  return () => subscription.remove();
}
