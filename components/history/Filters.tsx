import { SPORT_LABELS, SPORTS, type HistoryFilter } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Menu, PeopleChips, QueryState } from '@/components/shared';
import { Button, Dialog, Icon, Text } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useMembers } from '@/hooks/club/useClubs';

const ANY_SPORT = 'Both sports';
const ANY_PLAYER = 'Any player';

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
      className={`min-h-12 flex-1 flex-row items-center rounded-xl border pl-4 pr-2 active:opacity-70 ${chosen ? 'border-primary bg-primary-wash' : 'border-outline bg-surface'}`}
    >
      <Text variant="label" numberOfLines={1} className="flex-1">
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
  const [open, setOpen] = useState<'sport' | 'player' | null>(null);
  const members = useMembers(clubId);
  const { sport, playerId } = value;
  const playerName = members.data?.find((member) => member.userId === playerId)?.name;
  const close = (): void => setOpen(null);
  const choosePlayer = (id?: string): void => {
    onChange({ ...value, playerId: id === playerId ? undefined : id });
    close();
  };

  return (
    <View className="flex-row gap-2">
      <FilterKey
        name="Sport"
        chosen={sport && SPORT_LABELS[sport]}
        otherwise={ANY_SPORT}
        onPress={() => setOpen('sport')}
      />
      {clubId && (
        <FilterKey
          name="Player"
          chosen={playerId && (playerName ?? 'A former member')}
          otherwise={ANY_PLAYER}
          onPress={() => setOpen('player')}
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
        <QueryState query={members}>
          {(people) => (
            <PeopleChips
              candidates={people
                .filter((member) => member.status === 'active')
                .map(({ userId, name }) => ({ id: userId, name }))}
              picked={playerId ? [playerId] : []}
              onToggle={choosePlayer}
            />
          )}
        </QueryState>
      </Dialog>
    </View>
  );
}
