import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether someone can see this screen: the app is in front, and no other screen covers it. */
export function useInForeground(): boolean {
  const appState = useSyncExternalStore(subscribe, () => AppState.currentState);
  return useIsFocused() && appState === 'active';
}
