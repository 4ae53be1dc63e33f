import type { Player } from '@club-scoreboard/core';
import { parseISO } from 'date-fns/parseISO';

import { fullDate } from '@/components/shared';

/** Such as "Regular", or "Guest on 5 Jan 2027". */
export function kindLabel({ kind, archived, guestOn }: Player): string {
  if (kind === 'guest') return guestOn ? `Guest on ${fullDate(+parseISO(guestOn))}` : 'Guest';
  if (kind === 'member') return archived ? 'Former member' : 'Member';
  return archived ? 'Archived' : 'Regular';
}

/** Guests of different nights may share a name, so their night stands beside it. */
export function choiceLabel(player: Player): string {
  return player.kind === 'guest' ? `${player.name} · ${kindLabel(player)}` : player.name;
}
