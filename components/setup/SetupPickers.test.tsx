import { defaultSetup } from '@club-scoreboard/core';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { press, renderWithOverlay, type } from '@/test/render';

import { SetupPickers } from '.';

/** Gives a way to read the setup that was last chosen. */
function open(sport) {
  const chosen = jest.fn((setup) => setup);
  function Pickers() {
    const [setup, setSetup] = useState(defaultSetup(sport));
    return <SetupPickers value={setup} onChange={(next) => setSetup(chosen(next))} />;
  }
  renderWithOverlay(<Pickers />);
  return () => chosen.mock.lastCall[0];
}

it('starts house rules from the chosen format, and drops them with it', async () => {
  const setup = open('carrom');
  await press('25 points · 8 boards', 'radio');
  await press('House rules');
  await type('Target', '100');
  await press('Use these rules');
  expect(screen.getByText('The target is a whole number from 5 to 99')).toBeOnTheScreen();
  await type('Target', '29');
  await type('Boards at most', '');
  await press('Use these rules');
  expect(setup()).toMatchObject({ format: 'points', target: 29, queenPoints: 3, queenUpTo: 21 });
  expect(setup()).not.toHaveProperty('boardLimit');

  await press('Best of 1', 'radio');
  expect(setup()).toEqual(defaultSetup('carrom'));
});

it('gives a side a head start, and takes it away', async () => {
  const setup = open('tt');
  await press('Head start');
  await press('Side B', 'radio');
  await press('Increase Points');
  await press('Save');
  expect(setup().headStart).toEqual({ side: 'B', points: 2 });

  await press('Head start: 2 for Side B');
  await press('Nobody', 'radio');
  await press('Save');
  expect(setup()).toEqual(defaultSetup('tt'));
});
