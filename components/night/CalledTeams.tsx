import { checkInIdsOf, queueFor, type LineUp } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { Night } from '@/hooks/night/useNight';
import { useTask } from '@/hooks/shared/useTask';
import { markGone } from '@/stores/nightActions';
import { passTurn } from '@/stores/passes';
import { showFailure } from '@/stores/toast';

import { teamName } from './wording';

interface CalledTeamsProps {
  night: Night;
  lineUp: LineUp;
  afterMatchId: string;
}

/** Each team that the next match calls from the queue, which may pass or may have gone home. */
export function CalledTeams({ night, lineUp, afterMatchId }: CalledTeamsProps): ReactElement[] {
  const seated = checkInIdsOf(lineUp.players);
  const gone = useTask(async (team: string[]) => {
    // The next team is called at once, while the server checks this one out.
    passTurn(afterMatchId, team);
    await markGone(night.club.id, afterMatchId, team);
  }, showFailure);

  return queueFor(night, lineUp.setup.sport)
    .filter(({ id }) => lineUp.queueEntryIds.includes(id))
    .map(({ id, checkInIds }) => {
      const team = checkInIds.filter((checkInId) => seated.includes(checkInId));
      const name = teamName(night.people, team);
      return (
        <View key={id} className="flex-row items-center rounded-lg bg-surface pl-4">
          <Text className="flex-1 py-1">Called: {name}</Text>
          <Button
            variant="text"
            label="Pass"
            aria-label={`Pass: ${name}`}
            onPress={() => passTurn(afterMatchId, team)}
          />
          <Button
            needsConnection
            variant="text"
            label="Gone"
            aria-label={`Gone: ${name}`}
            onPress={() => gone.restart(team)}
          />
        </View>
      );
    });
}
