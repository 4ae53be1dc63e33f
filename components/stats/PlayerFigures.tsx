import {
  countOf,
  nightLabel,
  SPORT_LABELS,
  winRateLabel,
  type Meetings,
  type Sport,
  type SportRecord,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout';
import { Text } from '@/components/ui';

import { FigureRow } from './FigureRow';
import { TallyCard } from './TallyCard';

const FIRST_SHOWN = 5;
const MORE_AT_A_TIME = 50;

function LastResults({ results }: { results: SportRecord['lastResults'] }): ReactElement {
  return (
    <View className="gap-1.5">
      <View testID="last-results" className="flex-row gap-1">
        {results.map(({ matchId, date, won }) => (
          <View
            key={matchId}
            accessible
            role="img"
            aria-label={`${won ? 'Won' : 'Lost'} on ${nightLabel(date)}`}
            className={`h-7 w-7 shrink items-center justify-center rounded-md ${won ? 'bg-primary' : 'bg-chip'}`}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={1.3}
              className={won ? 'text-white' : 'text-chip-ink'}
            >
              {won ? 'W' : 'L'}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption">Last results, newest first</Text>
    </View>
  );
}

interface MeetingListProps {
  clubId: string;
  title: string;
  testID: string;
  others: Meetings[];
}

function MeetingList({ clubId, others, ...section }: MeetingListProps): ReactElement | null {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (others.length === 0) return null;
  const more = { label: 'Show more', onPress: () => setShown(shown + MORE_AT_A_TIME) };
  return (
    <Section {...section} action={others.length > shown ? more : undefined}>
      {others.slice(0, shown).map((other) => (
        <FigureRow
          key={other.playerId}
          clubId={clubId}
          players={[other]}
          subtitle={`${other.guest ? 'Guest · ' : ''}${other.wins} won · ${other.losses} lost`}
          figure={winRateLabel(other)}
        />
      ))}
    </Section>
  );
}

interface PlayerFiguresProps {
  clubId: string;
  sport: Sport;
  record: SportRecord;
}

export function PlayerFigures({ clubId, sport, record }: PlayerFiguresProps): ReactElement {
  return (
    <>
      <TallyCard title={SPORT_LABELS[sport]} tally={record}>
        <LastResults results={record.lastResults} />
        {record.queens > 0 && <Text>{countOf(record.queens, 'queen')} covered</Text>}
      </TallyCard>
      <MeetingList clubId={clubId} title="Partners" testID="partners" others={record.partners} />
      <MeetingList
        clubId={clubId}
        title="Head to head"
        testID="opponents"
        others={record.opponents}
      />
    </>
  );
}
