import { drawDoubles, stillSeated } from './seatDraft';

test('random doubles keeps those already picked and seats four different people', () => {
  for (const chance of [0, 0.3, 0.6, 0.99]) {
    const ids = drawDoubles(['e', 'f'], [...'abcdef'], () => chance).map(
      (player) => player.checkInId,
    );
    expect(new Set(ids).size).toBe(4);
    expect(ids).toEqual(expect.arrayContaining(['e', 'f']));
  }
  expect(drawDoubles([], [...'abc'], Math.random)).toBeNull();
});

test('a seat empties when its player is no longer free, or the format loses it', () => {
  const players = ['A1', 'A2', 'B1'].map((seat) => ({ seat, checkInId: seat }));
  expect(stillSeated(players, 1, ['A1', 'A2'])).toEqual([players[0]]);
});
