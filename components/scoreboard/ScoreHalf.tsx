import { useMemo, type ReactElement } from 'react';

import { halfZones, hasLongNames } from './frame/scoreboardLayout';
import { Half, type SideProps } from './Half';
import { callRows, HalfCall } from './HalfCall';
import { NameTags } from './NameTags';
import { Score } from './Score';

/** A side's names, score and call. In Player mode the whole of it is the button for a point. */
export function ScoreHalf({ draft, ...props }: SideProps & { draft?: number }): ReactElement {
  const { match, layout, side } = props;
  const longNames = hasLongNames(match.players);
  const rows = callRows(match.setup);
  const zones = useMemo(() => halfZones(layout, longNames, rows), [layout, longNames, rows]);
  return (
    <Half {...props} scores={match.role === 'scorer' && match.setup.mode === 'player'}>
      <NameTags {...props} zone={zones.names} />
      <Score matchId={match.id} side={side} box={zones.score} draft={draft} />
      <HalfCall {...props} height={zones.foot} />
    </Half>
  );
}
