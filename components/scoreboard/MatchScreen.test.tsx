import { defaultSetup, INTERNATIONAL_RULES, seatsFor } from '@club-scoreboard/core';
import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { speak } from 'expo-speech';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { startCasualMatch } from '@/stores/matches';
import { renderWithOverlay } from '@/test/render';

import { MatchScreen } from './MatchScreen';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

configure({ asyncUtilTimeout: 60_000 });

const NAMES = { A1: 'Asha', A2: 'Ben', B1: 'Chen', B2: 'Dev' };
const settle = () => act(async () => {});

async function open(sport, changes = {}, [width, height] = [390, 844]) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  const setup = { ...defaultSetup(sport), ...changes };
  const players = seatsFor(setup.teamSize).map((seat) => ({ seat, name: NAMES[seat] }));
  const matchId = startCasualMatch({ setup, players });
  renderWithOverlay(<MatchScreen matchId={matchId} focused />);
  await settle();
  return matchId;
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

async function tap(sides) {
  for (const side of sides) fireEvent.press(screen.getByTestId(`half-${side}`));
  await settle();
}

const score = () => ['A', 'B'].map((side) => screen.getByTestId(`score-${side}`).props.children);

beforeEach(() => jest.clearAllMocks());

describe('the table tennis scoreboard', () => {
  it('scores, passes the serve, undoes, and tells the hand and the screen reader', async () => {
    await open('tt');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    await tap('AB');
    expect(score()).toEqual([1, 1]);
    expect(screen.getByTestId('server')).toHaveTextContent(/Chen serves/);
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Asha 1, Chen 1. Chen to serve.',
      ),
    );

    await press('Undo');
    expect(score()).toEqual([1, 0]);
    expect(screen.getByTestId('server')).toHaveTextContent(/Asha serves/);
    expect(jest.mocked(impactAsync).mock.calls).toEqual([['medium'], ['medium'], ['light']]);
  });

  it('plays through deuce to the result, and back by Undo', async () => {
    await open('tt');
    await tap('AB'.repeat(9) + 'A');
    expect(screen.getByTestId('deuce')).toBeOnTheScreen();
    expect(screen.getByText('Match point')).toBeOnTheScreen();
    await tap('A');
    expect(screen.getByRole('heading', { name: 'Asha wins' })).toBeOnTheScreen();
    expect(score()).toEqual([11, 9]);
    expect(notificationAsync).toHaveBeenCalledTimes(1);

    await press('Undo');
    await tap('B');
    expect(score()).toEqual([10, 10]);
  });

  it('saves a Quick score only once it is a possible one', async () => {
    await open('tt', { mode: 'quick' });
    fireEvent.changeText(screen.getByTestId('entry-A'), '11');
    fireEvent.changeText(screen.getByTestId('entry-B'), '10');
    await press('Save');
    expect(screen.getByText('Win by two')).toBeOnTheScreen();
    await press("Increase Asha's score");
    await press('Save');
    expect(score()).toEqual([12, 10]);
  });
});

describe('the carrom scoreboard', () => {
  it("counts each player's points, and ends a game only with the queen answered", async () => {
    await open('carrom', { mode: 'advance', teamSize: 2, format: 'bo3' });
    for (const name of ['Asha', 'Ben', 'Ben', 'Dev']) await press(`Point for ${name}`);
    expect(score()).toEqual([3, 1]);
    expect(screen.getByTestId('total-A2')).toHaveTextContent('2');

    await press('End game');
    expect(screen.getByText(/Say who covered the queen/)).toBeOnTheScreen();
    await press('Dev', 'radio');
    await press('End game');
    await press('Save game');
    expect(screen.getByText('Game 2 of 3 · 1–0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo into game 1' })).toBeEnabled();
  });

  it('asks for the queen before saving a Simple board', async () => {
    await open('carrom');
    await press('Save game');
    expect(screen.getByText(/Say who covered the queen/)).toBeOnTheScreen();
    expect(screen.getByText('Choose the winner')).toBeOnTheScreen();
  });

  it('saves a Simple board', async () => {
    await open('carrom');
    fireEvent.press(screen.getAllByRole('radio', { name: 'Chen' })[0]);
    fireEvent.changeText(screen.getByTestId('entry-points'), '7');
    await press('Not covered', 'radio');
    await press('Save game');
    expect(screen.getByRole('heading', { name: 'Chen wins' })).toBeOnTheScreen();
    expect(score()).toEqual([0, 7]);
  });
});

describe('a points game', () => {
  it('takes several points at once, adds the queen, and ends on time', async () => {
    await open('carrom', { ...INTERNATIONAL_RULES, mode: 'advance', teamSize: 2, minutes: 15 });
    expect(screen.getByTestId('clock')).toHaveTextContent(/^1[45]:/);
    await press('Add points');
    fireEvent.press(screen.getAllByRole('radio', { name: 'Ben' }).at(-1));
    await press('5', 'radio');
    await press('Asha', 'radio');
    await press('End game');
    expect(screen.getByText('5 + queen 3 = 8')).toBeOnTheScreen();
    await press('Save game');
    expect(screen.getByTestId('server')).toHaveTextContent('Chen breaks');
    await press("Time's up");
    await press('End now');
    expect(score()).toEqual([8, 0]);
    expect(screen.getByTestId('note-A')).toHaveTextContent('Asha 3, Ben 5');
  });

  it('takes the final score alone in Advance mode too', async () => {
    await open('carrom', { ...INTERNATIONAL_RULES, mode: 'advance' });
    await press('Match menu');
    await press('Final score alone');
    await press('To 25 for Chen');
    fireEvent.press(screen.getAllByRole('radio', { name: 'Not covered' }).at(-1));
    await press('Save');
    expect(score()).toEqual([0, 25]);
  });

  it('keeps the form through a corrected break, and never saves a cleared field as 0', async () => {
    await open('carrom', { format: 'pts29' });
    fireEvent.changeText(screen.getByTestId('entry-points'), '');
    await press('Match menu');
    await press('Correct the break');
    fireEvent.press(screen.getAllByRole('radio', { name: 'Chen' }).at(-1));
    await press('Save');
    expect(screen.getByTestId('server')).toHaveTextContent(/Chen breaks/);
    await press('Save game');
    expect(screen.getByText('Enter a whole number from 0 to 999')).toBeOnTheScreen();
  });
});

it('gives a walkover when nothing was played', async () => {
  await open('tt');
  await press('Match menu');
  await press('Retire or walkover');
  await press('Asha', 'radio');
  await press('Give a walkover');
  expect(screen.getByRole('heading', { name: 'Chen wins' })).toBeOnTheScreen();
  expect(screen.getByTestId('note-B')).toHaveTextContent('Walkover');
});

it('calls the score aloud, but not over a screen reader', async () => {
  const screenReader = jest.mocked(AccessibilityInfo.isScreenReaderEnabled);
  screenReader.mockResolvedValue(false);
  await open('tt');
  await press('Match menu');
  await press('Call the score');
  expect(speak).toHaveBeenLastCalledWith('0 all. Asha to serve.', { language: 'en' });

  screenReader.mockResolvedValue(true);
  await tap('B');
  await screen.findByText('Asha 0, Chen 1. Asha to serve.');
  await press('Match menu');
  await press('Stop calling the score');
  expect(speak).toHaveBeenCalledTimes(1);
});

describe('the landscape lock', () => {
  it('is taken at 600 dp, with the status bar hidden, and released on leaving', async () => {
    await open('tt', {}, [600, 960]);
    expect(jest.mocked(lockAsync).mock.calls).toEqual([[OrientationLock.LANDSCAPE]]);
    expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true);
    expect(unlockAsync).not.toHaveBeenCalled();
    screen.unmount();
    expect(unlockAsync).toHaveBeenCalledTimes(1);
  });

  it('is released when another screen covers the board', async () => {
    const matchId = await open('tt', {}, [1280, 800]);
    screen.rerender(<MatchScreen matchId={matchId} focused={false} />);
    expect(unlockAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['at 599 dp', 'tt', [599, 960]],
    ['by a phone on its side', 'tt', [844, 390]],
    ['for carrom', 'carrom', [800, 1280]],
  ])('is not taken %s', async (_, sport, size) => {
    await open(sport, {}, size);
    screen.unmount();
    expect(lockAsync).not.toHaveBeenCalled();
    expect(unlockAsync).not.toHaveBeenCalled();
  });

  it('leaves a working board where it is refused', async () => {
    jest.mocked(lockAsync).mockRejectedValueOnce(new Error('Not supported'));
    await open('tt', {}, [800, 1280]);
    await tap('B');
    expect(score()).toEqual([0, 1]);
  });
});

it('keeps the screen awake until the match is left', async () => {
  await open('tt');
  const [[tag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
  screen.unmount();
  await settle();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});
