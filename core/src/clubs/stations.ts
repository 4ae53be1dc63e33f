import { STATION_NOUNS } from '../match/labels';
import { SPORTS, type Sport } from '../match/setup';
import { nameKey } from '../players/names';

interface Station {
  id: string;
  sport: Sport;
  label: string;
}

/** The stations of a new club. */
export function firstStations(
  club: { sports: readonly Sport[]; tableCount?: number; boardCount?: number },
  newId: () => string,
): Station[] {
  const counts = { tt: club.tableCount, carrom: club.boardCount };
  return SPORTS.filter((sport) => club.sports.includes(sport)).flatMap((sport) =>
    Array.from({ length: counts[sport] ?? 0 }, (_, index) => ({
      id: newId(),
      sport,
      label: `${STATION_NOUNS[sport]} ${index + 1}`,
    })),
  );
}

/** The places of the stations whose label an earlier one has, in any letter case. */
export function repeatedLabels(stations: readonly Station[]): number[] {
  const labels = stations.map(({ label }) => nameKey(label));
  return labels.flatMap((label, index) => (labels.indexOf(label) < index ? index : []));
}

/**
 * Repeats on `current` what was added, relabelled and removed between `was` and `edited`.
 * `conflict` is true if that undoes a label or a removal that `current` has gained since `was`.
 */
export function mergeStations(
  was: readonly Station[],
  edited: readonly Station[],
  current: readonly Station[],
): { stations: Station[]; conflict: boolean } {
  const labelIn = (list: readonly Station[], id: string): string | undefined =>
    list.find((station) => station.id === id)?.label;
  const merged = new Map(current.map((station) => [station.id, station]));
  let conflict = false;
  for (const { id, sport } of [...was, ...edited]) {
    const [before, label, theirs] = [was, edited, current].map((list) => labelIn(list, id));
    if (label === before) continue;
    conflict ||= theirs !== before && theirs !== label;
    if (label === undefined) merged.delete(id);
    else merged.set(id, { id, sport, label });
  }
  return { stations: [...merged.values()], conflict };
}
