import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Box } from '@/components/scoreboard/text/fitText';
import { useGroups } from '@/hooks/groups/useGroups';
import type { Night } from '@/hooks/night/useNight';

import { headsOf, pagesOf, topOf, totalHeight } from './listLayout';
import { ListView } from './ListView';
import { PAGER_HEIGHT, Pages } from './Pages';
import { groupList, queueLists, standingsLists } from './tonightLists';
import { useMeasuredSize } from './useMeasuredSize';

const PADDING = 12;
/** How much larger the text is while there is little of it. */
const LARGE = 1.25;

/** In ems: a title and three rows. */
const SMALLEST_TABLE = 7.5;

interface WallListsProps {
  night: Night;
  smallest: number;
}

/** Up Next, and below it the round robins' tables and, with room to spare, the standings. */
export function WallLists(props: WallListsProps): ReactElement {
  const [area, onLayout] = useMeasuredSize();
  return (
    <View className="flex-1" onLayout={onLayout}>
      {area && <Panels {...props} area={area} />}
    </View>
  );
}

function Panels({ night, smallest, area }: WallListsProps & { area: Box }): ReactElement {
  const roundRobins = useGroups(night.club.id, night.session?.id).data ?? [];
  const queues = queueLists(night);
  const width = area.width - 2 * PADDING;
  const large = Math.round(smallest * LARGE);
  const isShort = totalHeight(queues, width, large) <= area.height * 0.45;
  const size = isShort && roundRobins.length === 0 ? large : smallest;
  const groups = roundRobins.map((group) => groupList(group, width / size));
  // What two panels have between them, inside their padding and the gap.
  const shared = area.height - 5 * PADDING;
  const spare = shared - totalHeight(queues, width, size);
  const tableHeight = groups.length > 0 ? Math.max(spare, shared * 0.6) : spare;
  const box = { width, height: tableHeight - PAGER_HEIGHT };
  const tables =
    box.height < SMALLEST_TABLE * size
      ? []
      : [
          ...groups.flatMap((group) => pagesOf(group, box, size)),
          ...standingsLists(night).map((standings) => topOf(standings, box, size)),
        ];
  const queueHeight = tables.length > 0 ? shared - tableHeight : area.height - 2 * PADDING;

  return (
    <View className="absolute inset-0" style={{ gap: PADDING }}>
      <View
        testID="wall-queue"
        className="overflow-hidden rounded-2xl bg-hall-panel"
        style={{ padding: PADDING, flexGrow: tables.length > 0 ? 0 : 1, flexShrink: 1 }}
      >
        {headsOf(queues, { width, height: Math.ceil(queueHeight) }, size).map((list) => (
          <ListView key={list.title} list={list} size={size} />
        ))}
      </View>
      {tables.length > 0 && (
        <View
          testID="wall-tables"
          className="flex-1 rounded-2xl bg-hall-panel"
          style={{ padding: PADDING }}
        >
          <Pages count={tables.length} fontSize={size}>
            {(page) => tables[page] && <ListView list={tables[page]} size={size} />}
          </Pages>
        </View>
      )}
    </View>
  );
}
