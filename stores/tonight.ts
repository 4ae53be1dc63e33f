import type { MatchSummary } from '@club-scoreboard/core';
import { useStore } from 'zustand';

import { client } from '@/services/client/api';
import { onInterruption, onLive, onResync, watchClub } from '@/services/client/live';
import { savedPanels } from '@/services/nights';
import { systemClock } from '@/services/platform/clock';

import { device } from './device';
import { createTonight, type TonightState } from './sync/tonight';

const feeds = createTonight({ client, clock: systemClock, saved: savedPanels, watchClub });

export const {
  follow: followTonight,
  refresh: refreshTonight,
  receive: receiveTonight,
  receiveScore,
} = feeds;

function useFeeds<Part>(select: (state: TonightState) => Part): Part {
  return useStore(feeds.store, select);
}

export const useTonight = Object.assign(useFeeds, feeds.store);

export function matchesTonight(state: TonightState, clubId: string): readonly MatchSummary[] {
  return state.feeds[clubId]?.tonight?.matches ?? [];
}

onLive('club:tonight', feeds.receive);
onLive('club:tonightChanged', feeds.receiveChange);
onLive('match:scored', feeds.receiveScore);
onResync(feeds.refreshAll);
onInterruption(feeds.markAllOld);
device.connection.store.subscribe(({ online }, before) => {
  if (before.online && !online) feeds.markAllOld();
});
device.account.store.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) feeds.clear();
});
