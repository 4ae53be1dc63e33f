import { diffTonight, type Tonight } from '@club-scoreboard/core';
import { LRUCache } from 'lru-cache';

import type { Live } from '../live/rooms';

/** With fewer people and stations than this, and fewer results, a whole panel is small. */
const LARGE_NIGHT = 50;

const lastPushed = new WeakMap<Live, LRUCache<string, Tonight>>();

/** A large night sends only what differs, as long as this process also sent the version before. */
export function pushTonight(live: Live, tonight: Tonight): void {
  const { clubId, people, stations, played, version } = tonight;
  const panels = lastPushed.get(live) ?? new LRUCache({ max: 50 });
  lastPushed.set(live, panels);
  const before = panels.get(clubId);
  const size = Math.max(people.length + stations.length, played.length);
  if (size >= LARGE_NIGHT) panels.set(clubId, tonight);
  const club = live.toClub(clubId);
  if (before?.version === version - 1)
    club.emit('club:tonightChanged', diffTonight(before, tonight));
  else club.emit('club:tonight', tonight);
}
