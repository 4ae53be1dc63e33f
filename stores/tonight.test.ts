import { diffTonight } from '@club-scoreboard/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { CLUB_ID, EVENING, matchAt, scoreMessage, tonightWith } from '@/core/src/testing/tonight';
import { ApiError } from '@/services/client/ApiError';
import { queryClient } from '@/services/client/queries';

import { device } from './device';
import { followTonight, receiveTonight, refreshTonight, useTonight } from './tonight';

const { call, listeners } = vi.hoisted(() => ({ call: vi.fn(), listeners: {} }));
vi.mock('@/services/client/api', () => ({ client: { call } }));
vi.mock('@/services/client/live', () => ({
  onLive: (name, listener) => (listeners[name] = listener),
  onResync: (listener) => (listeners.resync = listener),
  onInterruption: (listener) => (listeners.interruption = listener),
  watchClub: () => {},
}));
vi.mock('./device', async () => {
  const { createStore } = await import('zustand/vanilla');
  const store = (state) => ({ store: createStore(() => state) });
  return { device: { connection: store({ online: true }), account: store({ user: null }) } };
});

const feed = () => useTonight.getState().feeds[CLUB_ID];
const points = () => feed().tonight.matches[0].score.points;
const panel = (sides, version = 1) => ({ ...tonightWith(matchAt(sides)), version });

const hearScore = (sides) => listeners['match:scored'](scoreMessage(sides));

/** Starts a fetch, and gives the way to answer it later. */
function slowFetch() {
  let answer;
  call.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const done = refreshTonight(CLUB_ID);
  return (tonight) => (answer(tonight), done);
}

beforeEach(async () => {
  queryClient.clear();
  useTonight.setState({ feeds: {}, clockOffset: 0 });
  call.mockReset().mockResolvedValue(panel('A'));
  await refreshTonight(CLUB_ID);
  call.mockClear();
});

describe('the tonight store', () => {
  it('patches a score without a fetch, leaving the rest of the panel as it was', () => {
    const before = feed().tonight;
    hearScore('AAB');
    hearScore('AA');
    expect(points()).toEqual({ A: 2, B: 1 });
    expect(feed().tonight.people).toBe(before.people);
    expect(call).not.toHaveBeenCalled();
  });

  it('keeps a score and a panel that overtook a slow fetch', async () => {
    let answer = slowFetch();
    hearScore('ABB');
    await answer(panel('AB'));
    expect(points()).toEqual({ A: 1, B: 2 });

    answer = slowFetch();
    receiveTonight(panel('ABB', 3));
    await answer(panel('ABB', 2));
    expect(feed().tonight.version).toBe(3);
  });

  describe('on a large night', () => {
    const emptied = (version) => ({ ...panel('A', version), people: [] });
    const hearChange = (after) =>
      listeners['club:tonightChanged'](diffTonight(panel('A', after.version - 1), after));

    it('applies a change once, without a fetch, and keeps the newer score', () => {
      hearScore('AB');
      hearChange(emptied(2));
      hearChange(emptied(2));
      expect(feed().tonight).toMatchObject({ version: 2, people: [] });
      expect(points()).toEqual({ A: 1, B: 1 });
      expect(call).not.toHaveBeenCalled();
    });

    it('fetches once after a gap, and adds the changes that overtake the answer', async () => {
      call.mockResolvedValue(panel('A', 3));
      hearChange(panel('A', 3));
      hearChange(emptied(4));
      expect(feed().tonight.version).toBe(1);
      await vi.waitFor(() => expect(feed().tonight).toMatchObject({ version: 4, people: [] }));
      expect(call).toHaveBeenCalledTimes(1);
    });
  });

  it('follows a server that went back to a backup', async () => {
    receiveTonight(panel('AAAA', 50));
    await slowFetch()(panel('B', 2));
    expect(points()).toEqual({ A: 0, B: 1 });
  });

  it('is old from an interruption until the next answer', async () => {
    listeners.interruption();
    expect(feed().error.offline).toBe(true);
    expect(points()).toEqual({ A: 1, B: 0 });
    listeners.resync();
    await vi.waitFor(() => expect(feed()).toMatchObject({ error: null, heardAt: undefined }));
  });

  it("starts offline from the last score that it heard, on the server's clock", async () => {
    hearScore('AAB');
    listeners.interruption();
    useTonight.setState({ feeds: {}, clockOffset: 0 });
    call.mockRejectedValue(new ApiError('offline', 'No connection'));
    followTonight(CLUB_ID);
    await vi.waitFor(() => expect(feed().error?.offline).toBe(true));
    expect(points()).toEqual({ A: 2, B: 1 });
    const serverNow = Date.now() + useTonight.getState().clockOffset;
    expect(Math.abs(serverNow - EVENING)).toBeLessThan(600_000);
  });

  it('keeps nothing of a club that it may no longer see', async () => {
    call.mockRejectedValue(new ApiError('forbidden', 'Not a member', 403));
    await refreshTonight(CLUB_ID);
    expect(feed().tonight).toBeUndefined();
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it("shows the next account nothing, not even the last one's late answer", async () => {
    const answer = slowFetch();
    device.account.store.setState({ user: { id: 'someone else' } });
    await answer(panel('AA'));
    expect(feed()).toBeUndefined();
  });
});
