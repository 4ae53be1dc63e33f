import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenDialogs = create(() => 0);

/** Counts the caller as an open dialog while it is mounted. */
export function useCountAsOpen(): void {
  useEffect(() => {
    useOpenDialogs.setState((count) => count + 1);
    return () => useOpenDialogs.setState((count) => count - 1);
  }, []);
}

/** Keeps a phone's screen reader inside an open dialog. A browser does that by `aria-modal`. */
export function BehindDialogs({ children }: { children: ReactNode }): ReactElement {
  const covered = useOpenDialogs((count) => count > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={{ flex: 1 }}
    >
      {children}
    </View>
  );
}
