import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Dimensions, Keyboard, Platform } from 'react-native';

import { Screen } from '@/components/layout';
import { renderWithOverlay } from '@/test/render';

import { Dialog, Input } from '.';

function resize(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

async function keyboard(change, screenY) {
  const event = { endCoordinates: { screenY }, duration: 0 };
  await act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${change}`, event);
    DeviceEventEmitter.emit(`keyboardDid${change}`, event);
  });
}

beforeEach(() => resize(390, 844));
afterEach(() => keyboard('Hide', 844));

test('a screen makes room for the keyboard, and takes all of it back', async () => {
  renderWithOverlay(<Screen title="Names" testID="screen" />);
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () =>
    screen.getByTestId('screen').props.onLayout({ persist() {}, nativeEvent: { layout } }),
  );
  await keyboard('Show', 544);
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 });
  // Android gives the window's height less its status and navigation bars.
  await keyboard('Hide', 772);
  expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 0 });
});

test('on a phone on its side, the header gives way to the field', async () => {
  resize(844, 390);
  renderWithOverlay(
    <Screen title="Names">
      <Input aria-label="Name" />
    </Screen>,
  );
  const field = screen.getByLabelText('Name');
  await keyboard('Show', 180);
  expect(screen.queryByText('Names')).toBeNull();
  expect(screen.getByLabelText('Name') === field).toBe(true);
  await keyboard('Hide', 390);
  expect(screen.getByText('Names')).toBeOnTheScreen();
});

test('a tap outside a dialog puts the keyboard away before it closes anything', async () => {
  const onClose = jest.fn();
  renderWithOverlay(<Dialog open title="Score" onClose={onClose} />);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  const tapOutside = () => fireEvent.press(screen.UNSAFE_getAllByProps({ tabIndex: -1 })[0]);

  await keyboard('Show', 544);
  tapOutside();
  expect([dismiss.mock.calls.length, onClose.mock.calls.length]).toEqual([1, 0]);
  await keyboard('Hide', 844);
  tapOutside();
  expect(onClose).toHaveBeenCalledTimes(1);
  later.mockRestore();
});

test("Android's Back closes a dialog, and not the screen under it", () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderWithOverlay(<Dialog open title="Score" onClose={onClose} />);
  const [, back] = listen.mock.lastCall;
  act(() => void expect(back()).toBe(true));
  expect(onClose).toHaveBeenCalledTimes(1);
});
