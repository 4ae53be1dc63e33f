import type { PlayerKind } from '../api/players';

const STANDING: Record<PlayerKind, number> = { guest: 0, regular: 1, member: 2 };

/** A member is kept before a regular, and a regular before a guest. Otherwise it is `into`. */
export function keptInMerge<Merged extends { kind: PlayerKind }>(
  player: Merged,
  into: Merged,
): Merged {
  return STANDING[player.kind] > STANDING[into.kind] ? player : into;
}
