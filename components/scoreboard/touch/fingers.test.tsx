import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { FingerSurface } from './FingerSurface';
import { PointButton } from './PointButton';

const TOPS = { A: 0, bar: 300, B: 400 };
let points;
let touches;
let clock = 0;

function Board({ scoring = true }) {
  return (
    <FingerSurface>
      {scoring && <PointButton testID="A" onPress={() => points.push('A')} />}
      <View testID="bar" />
      <PointButton testID="B" onPress={() => points.push('B')} />
    </FingerSurface>
  );
}

beforeEach(() => {
  points = [];
  touches = [];
  jest.spyOn(View.prototype, 'measure').mockImplementation(function (answer) {
    answer(0, 0, 390, 300, 0, TOPS[this.props.testID]);
  });
  render(<Board />);
});

/** Bubbles from the view that the platform names, as a touch does. */
function report(handler, testID, touch) {
  const nativeEvent = { touches, changedTouches: [touch] };
  for (let node = screen.getByTestId(testID); node; node = node.parent) {
    if (typeof node.type === 'string') act(() => node.props[handler]?.({ nativeEvent }));
  }
}

function land(identifier, on, reportedTo = on, after = 100) {
  clock += after;
  const touch = { identifier, pageX: 100, pageY: TOPS[on] + 50, timestamp: clock };
  touches = [...touches, touch];
  report('onTouchStart', reportedTo, touch);
  return (moved = 0, handler = 'onTouchEnd') => {
    touches = touches.filter((other) => other !== touch);
    report(handler, reportedTo, { ...touch, pageY: touch.pageY + moved, timestamp: clock });
  };
}

test('a tap is one point, though the button hears of its press too', () => {
  land(0, 'A')();
  fireEvent(screen.UNSAFE_getAllByProps({ role: 'button' })[0], 'press', {
    nativeEvent: { changedTouches: [{}] },
  });
  expect(points).toEqual(['A']);
});

test('a press with no touch, as from TalkBack, is a point', () => {
  fireEvent(screen.getByTestId('B'), 'click', { nativeEvent: {} });
  expect(points).toEqual(['B']);
});

test.each([
  ['its own view, as on iOS', 'B'],
  ["the first finger's view, as on Android", 'A'],
])('overlapping taps both count when the second is reported to %s', (_, reportedTo) => {
  const liftFirst = land(0, 'A');
  const liftSecond = land(1, 'B', reportedTo);
  liftFirst();
  liftSecond();
  expect(points).toEqual(['A', 'B']);
});

test('three fingers that land together on a half are one point', () => {
  const lifts = [land(0, 'A'), land(1, 'A', 'A', 50), land(2, 'A', 'A', 50)];
  lifts[0]();
  expect(points).toEqual(['A']);
  lifts[2]();
  lifts[1]();
  expect(points).toEqual(['A']);
});

test('fingers that land together on both halves are no point', () => {
  const lifts = [land(0, 'A'), land(1, 'A', 'A', 10), land(2, 'B', 'A', 40)];
  lifts.forEach((lift) => lift());
  expect(points).toEqual([]);
});

test('a finger that rests on a half neither scores nor blocks', () => {
  const liftThumb = land(0, 'A');
  land(1, 'B', 'A', 1100)();
  land(1, 'A')();
  liftThumb();
  expect(points).toEqual(['B', 'A']);
});

test('ten quick taps are ten points', () => {
  for (let tap = 0; tap < 10; tap++) land(0, 'A', 'A', 20)();
  expect(points).toHaveLength(10);
});

test('a thumb that rests on the bar does not block a point', () => {
  const liftThumb = land(0, 'bar');
  land(1, 'B', 'bar')();
  land(1, 'B', 'bar')();
  liftThumb();
  expect(points).toEqual(['B', 'B']);
});

test('a finger may slide on its half, but not off it', () => {
  land(0, 'A')(100);
  land(0, 'B')(-200);
  expect(points).toEqual(['A']);
});

test('a touch that the system takes, or whose lift was lost, is no point', () => {
  land(0, 'A')(0, 'onTouchCancel');
  land(0, 'B');
  touches = [];
  land(0, 'bar')(100);
  expect(points).toEqual([]);
});

test('a finger on a half that has stopped scoring is no point', () => {
  land(0, 'A');
  land(1, 'B');
  screen.rerender(<Board scoring={false} />);
  report('onTouchEnd', 'B', touches[0]);
  expect(points).toEqual([]);
});
