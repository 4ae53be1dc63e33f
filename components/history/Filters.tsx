import {
  PERIOD_LABELS,
  periodLabel,
  SPORT_LABELS,
  SPORTS,
  type HistoryFilter,
} from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Menu, PeopleChips, QueryState } from '@/components/shared';
import { Button, Dialog, Icon, Pressable, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { usePlayers } from '@/hooks/players/usePlayers';

import { MonthDialog } from './MonthDialog';

const ANY_SPORT = 'Both sports';
const ANY_PLAYER = 'Any player';

export function isFiltered(filter: HistoryFilter): boolean {
  return Object.values(filter).some(Boolean);
}

interface FilterKeyProps {
  name: string;
  chosen: string | undefined;
  otherwise: string;
  onPress: () => void;
}

function FilterKey({ name, chosen, otherwise, onPress }: FilterKeyProps): ReactElement {
  const text = chosen ?? otherwise;
  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${text}`}
      onPress={onPress}
      className={`min-h-12 max-w-full grow flex-row items-center rounded-xl border pl-2.5 active:opacity-70 ${chosen ? 'border-primary bg-primary-wash' : 'border-outline bg-surface'}`}
    >
      <Text variant="label" numberOfLines={1} className="shrink grow">
        {text}
      </Text>
      <Icon name="arrow-drop-down" color={colors.muted} />
    </Pressable>
  );
}

interface FiltersProps {
  clubId: string | null;
  value: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function Filters({ clubId, value, onChange }: FiltersProps): ReactElement {
  const [open, setOpen] = useState<'sport' | 'player' | 'month' | null>(null);
  const players = usePlayers(clubId);
  const { sport, playerId } = value;
  const playerName = players.data?.find((player) => player.playerId === playerId)?.name;
  const close = (): void => setOpen(null);
  const choosePlayer = (id?: string): void => {
    onChange({ ...value, playerId: id === playerId ? undefined : id });
    close();
  };

  return (
    <View className="flex-row flex-wrap gap-2">
      <FilterKey
        name="Sport"
        chosen={sport && SPORT_LABELS[sport]}
        otherwise={ANY_SPORT}
        onPress={() => setOpen('sport')}
      />
      {clubId && (
        <FilterKey
          name="Player"
          chosen={playerId && (playerName ?? 'A merged player')}
          otherwise={ANY_PLAYER}
          onPress={() => setOpen('player')}
        />
      )}
      <FilterKey
        name="Month"
        chosen={value.from && periodLabel(value)}
        otherwise={PERIOD_LABELS.allTime}
        onPress={() => setOpen('month')}
      />
      {open === 'month' && (
        <MonthDialog
          value={value}
          onChoose={({ from, to }) => {
            onChange({ ...value, from, to });
            close();
          }}
          onClose={close}
        />
      )}
      <Menu
        open={open === 'sport'}
        title="Filter by sport"
        onClose={close}
        items={[undefined, ...SPORTS].map((choice) => ({
          label: choice ? SPORT_LABELS[choice] : ANY_SPORT,
          icon: choice === sport ? 'radio-button-checked' : 'radio-button-unchecked',
          onPress: () => onChange({ ...value, sport: choice }),
        }))}
      />
      <Dialog
        open={open === 'player'}
        title="Filter by player"
        onClose={close}
        footer={<Button variant="outline" label={ANY_PLAYER} onPress={() => choosePlayer()} />}
      >
        <QueryState query={players}>
          {(people) => (
            <PeopleChips
              candidates={people
                .filter((player) => player.kind !== 'guest')
                .map((player) => ({ id: player.playerId, name: player.name }))}
              picked={playerId ? [playerId] : []}
              onToggle={choosePlayer}
            />
          )}
        </QueryState>
      </Dialog>
    </View>
  );
}
