import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

/** Renders with the overlay that dialogs open in. */
export function renderWithOverlay(element) {
  return render(element, { wrapper: OverlayProvider });
}

/** Presses, and lets a form's checks finish. */
export function press(name, role = 'button') {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export function type(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
