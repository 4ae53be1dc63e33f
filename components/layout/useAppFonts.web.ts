import { ArchivoBlack_400Regular } from '@expo-google-fonts/archivo-black/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';

import { iconFont } from '@/components/ui';
import { fonts } from '@/constants/theme';

// A score is drawn in another font while its own is late or missing.
loadAsync({
  [fonts.score]: { uri: SpaceMono_700Bold, display: FontDisplay.SWAP },
  [fonts.digits]: { uri: ArchivoBlack_400Regular, display: FontDisplay.SWAP },
  ...iconFont,
}).catch(() => {});

/** A browser swaps a late font in by itself, so the first screen waits for none. */
export function useAppFonts(): boolean {
  return true;
}
