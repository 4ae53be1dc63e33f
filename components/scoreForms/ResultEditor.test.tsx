import { defaultSetup, entrySetup, replay, seatsFor, typedGames } from '@club-scoreboard/core';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { press, renderWithOverlay, type } from '@/test/render';

import { ResultEditor } from './ResultEditor';

const NAMES = { A1: 'Asha', A2: 'Ben', B1: 'Chen', B2: 'Dev' };
const advance = { ...defaultSetup('carrom'), format: 'bo3', mode: 'advance', teamSize: 2 };

/** Opens the editor on a log's games, and gives a way to read the games that it saved. */
function edit(setup, log) {
  const onSave = jest.fn(async (_actions) => {});
  const players = seatsFor(setup.teamSize).map((seat) => ({ seat, name: NAMES[seat] }));
  const { games, game, finished } = replay(setup, log);
  const stoppedAt = finished ? undefined : game;
  function Editor() {
    const [value, onChange] = useState(typedGames(setup, games));
    return <ResultEditor {...{ setup, players, value, stoppedAt, onChange, onSave }} />;
  }
  renderWithOverlay(<Editor />);
  return () => replay(entrySetup(setup), onSave.mock.lastCall[0]).games;
}

const board = (winner, pocketed) => [
  ...Object.entries(pocketed).map(([seat, count]) => ({
    type: 'point',
    side: seat[0],
    seat,
    count,
  })),
  { type: 'queen', by: 'A1' },
  { type: 'end', winner },
];

it("changes only the queen, keeping both sides' and each player's points", async () => {
  const log = [...board('A', { A1: 5, A2: 3, B1: 5 }), ...board('A', { A2: 7, B2: 6 })];
  const [first, second] = replay(advance, log).games;
  const saved = edit(advance, log);
  await press(/^Game 1/);
  await press('Dev', 'radio');
  await press('Keep game 1');
  await press('Save result');
  expect(saved()).toEqual([{ ...first, queen: 'B2' }, second]);
});

it("removes a board, and moves a side's points with its player's", async () => {
  const saved = edit(
    advance,
    [board('A', { A1: 5 }), board('B', { B1: 2 }), board('A', { A2: 7 })].flat(),
  );
  await press('Remove game 2');
  await press(/^Game 2/);
  await type("Asha's own points", '2');
  await press('Keep game 2');
  await press('Save result');
  expect(saved()).toMatchObject([{ scoreA: 5 }, { scoreA: 9, seatPoints: { A1: 2, A2: 7 } }]);
});

it('takes a retirement with the score as it stood', async () => {
  const saved = edit(defaultSetup('tt'), Array(7).fill({ type: 'point', side: 'A' }));
  await press('Retire or walkover');
  await press('Save result');
  expect(screen.getByText('Choose who gives up')).toBeOnTheScreen();
  await press('Asha', 'radio');
  await press('Save result');
  expect(saved()).toMatchObject([{ scoreA: 7, ending: { kind: 'retired', winner: 'B' } }]);
});

it('corrects a result kept as written without holding it to the rules', async () => {
  const written = { type: 'written', winner: 'A', games: [{ scoreA: 14, scoreB: 11 }] };
  const saved = edit(entrySetup(defaultSetup('tt')), [written]);
  await type('Score as written', '15:11');
  await press('Save result');
  expect(saved()).toMatchObject([{ scoreA: 15, scoreB: 11, ending: { kind: 'asWritten' } }]);
});
