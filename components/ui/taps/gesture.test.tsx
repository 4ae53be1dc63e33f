import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button, TapWatcher } from '..';

let pressed;
let clock = 0;

beforeEach(() => {
  pressed = [];
  clock += 10_000;
  render(
    <TapWatcher>
      {['Close', 'Confirm', 'Plus', 'Minus'].map((label, index) => (
        <Button
          key={label}
          label={label}
          repeatable={index > 1}
          onPress={() => pressed.push(label)}
        />
      ))}
    </TapWatcher>,
  );
});

function tap(name, { after = 150, pageY = 100 } = {}) {
  const button = screen.getByRole('button', { name });
  clock += after;
  fireEvent(button, 'touchStart', { nativeEvent: { pageX: 100, pageY, timestamp: clock } });
  fireEvent.press(button);
}

test('the rest of a double or triple tap presses nothing, whatever it lands on', () => {
  for (const name of ['Close', 'Close', 'Confirm', 'Plus']) tap(name);
  expect(pressed).toEqual(['Close']);
});

test('a tap elsewhere, a later one and a press with no touch all act', () => {
  tap('Close');
  tap('Confirm', { pageY: 160 });
  tap('Close', { pageY: 160, after: 600 });
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  expect(pressed).toEqual(['Close', 'Confirm', 'Close', 'Confirm']);
});

test('a repeatable control counts every tap, but one that takes its place does not', () => {
  for (let count = 0; count < 10; count++) tap('Plus');
  tap('Minus');
  expect(pressed).toEqual(Array(10).fill('Plus'));
});

test('taps that keep coming get through in the end', () => {
  tap('Close');
  for (let count = 0; count < 4; count++) tap('Confirm', { after: 300 });
  expect(pressed).toEqual(['Close', 'Confirm']);
});
