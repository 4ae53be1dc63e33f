import { isHere, queuedIds, SPORT_LABELS, unnumbered, type Person } from '@club-scoreboard/core';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout';
import { Avatar, byName, Menu, type MenuItem } from '@/components/shared';
import { Pressable, Text } from '@/components/ui';
import { useAttemptId } from '@/hooks/night/useAttemptId';
import type { Night } from '@/hooks/night/useNight';
import { openPlayer, savePlayer } from '@/hooks/players/actions';
import { useFirstThenAll } from '@/hooks/shared/useFirstThenAll';
import { checkOut, joinQueue } from '@/stores/nightActions';

import { toastFailure } from './toastFailure';
import { whereabouts } from './wording';

export function PeopleSection({ night }: { night: Night }): ReactElement {
  const [menuId, setMenuId] = useState<string | null>(null);
  const here = night.people.filter(isHere).sort(byName);
  const shown = useFirstThenAll(here, 24);
  const clubId = night.club.id;
  const openPage = useCallback((playerId: string) => openPlayer(clubId, playerId), [clubId]);
  const menuPerson = here.find((person) => person.checkInId === menuId);

  return (
    <Section title="Checked in" testID="people">
      {here.length === 0 && (
        <Text variant="caption">
          {night.session ? 'Everyone has left.' : 'Nobody yet. The first check-in opens the night.'}
        </Text>
      )}
      <View className="flex-row flex-wrap">
        {shown.map((person) => (
          <PersonTile
            key={person.checkInId}
            name={person.name}
            avatarUrl={person.avatarUrl}
            guest={person.guest}
            playing={person.matchId !== null}
            place={whereabouts(person, night.stations)}
            {...(night.staff || person === night.me
              ? { id: person.checkInId, onPress: setMenuId }
              : { id: person.playerId, onPress: openPage })}
          />
        ))}
      </View>
      {menuPerson && (
        <PersonMenu night={night} person={menuPerson} onClose={() => setMenuId(null)} />
      )}
    </Section>
  );
}

interface PersonTileProps extends Pick<Person, 'name' | 'avatarUrl' | 'guest'> {
  playing: boolean;
  place: string;
  id: string;
  onPress: (id: string) => void;
}

/** Of plain values, so that a change to a night of 200 draws only the tiles that it touches. */
const PersonTile = memo(function PersonTile({
  name,
  avatarUrl,
  guest,
  playing,
  place,
  id,
  onPress,
}: PersonTileProps): ReactElement {
  return (
    <Pressable
      testID="person"
      role="button"
      onPress={() => onPress(id)}
      className="w-1/4 items-center rounded-xl px-0.5 py-2 active:bg-chip"
    >
      <Avatar name={name} url={avatarUrl} size={44} muted={playing} />
      <Text variant="label" className="mt-1 max-w-full text-center">
        {name}
      </Text>
      <Text variant="caption" numberOfLines={2} className="max-w-full text-center text-xs">
        {guest ? `Guest · ${place}` : place}
      </Text>
    </Pressable>
  );
});

interface PersonMenuProps {
  night: Night;
  person: Person;
  onClose: () => void;
}

function PersonMenu({ night, person, onClose }: PersonMenuProps): ReactElement {
  const idFor = useAttemptId();
  const { id: clubId, sports } = night.club;
  const { checkInId, playerId, name } = person;
  const joins = sports
    .filter((sport) => !queuedIds(night, sport).includes(checkInId))
    .map((sport): MenuItem => ({
      label: `Wait for ${SPORT_LABELS[sport].toLowerCase()}`,
      icon: 'playlist-add',
      needsConnection: true,
      onPress: () =>
        toastFailure(joinQueue(clubId, { id: idFor(sport), sport, checkInIds: [checkInId] })),
    }));
  return (
    <Menu
      open
      title={name}
      onClose={onClose}
      items={[
        ...joins,
        person.guest && {
          label: 'Keep as a regular',
          icon: 'how-to-reg',
          hint: 'Their results then count on the leaderboard',
          needsConnection: true,
          onPress: () => toastFailure(savePlayer(clubId, playerId, unnumbered(name))),
        },
        { label: "Player's page", icon: 'person', onPress: () => openPlayer(clubId, playerId) },
        {
          label: 'Check out',
          icon: 'logout',
          needsConnection: true,
          onPress: () => toastFailure(checkOut(clubId, checkInId)),
        },
      ]}
    />
  );
}
