import { ArchivoBlack_400Regular } from '@expo-google-fonts/archivo-black/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { iconFont } from '@/components/ui';
import { fonts } from '@/constants/theme';

/** The fonts are in the app, and text drawn before them would keep the system's. */
const FONT_PATIENCE_MS = 5000;

/** Whether to draw: the fonts are in, or they are slow and the first screen goes on without them. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    [fonts.score]: SpaceMono_700Bold,
    [fonts.digits]: ArchivoBlack_400Regular,
    ...iconFont,
  });
  const [waited, setWaited] = useState(false);

  useEffect(() => {
    if (loaded) return;
    const timer = setTimeout(setWaited, FONT_PATIENCE_MS, true);
    return () => clearTimeout(timer);
  }, [loaded]);

  return loaded || waited || error !== null;
}
