import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { render } from '@testing-library/react-native';

/** Renders with the overlay that dialogs open in. */
export function renderWithOverlay(element) {
  return render(element, { wrapper: OverlayProvider });
}
