import { checkInIdsOf, queueFor, type LineUp } from '@club-scoreboard/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NameText } from '@/components/shared';
import { Button, Icon } from '@/components/ui';
import { colors } from '@/constants/theme';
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
        <View key={id} className="flex-row items-center rounded-lg bg-surface pl-3">
          <Icon name="campaign" size={20} color={colors.muted} />
          <View className="min-w-0 flex-1 pl-2">
            {team.map((checkInId) => (
              <NameText key={checkInId} name={teamName(night.people, [checkInId])} />
            ))}
          </View>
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
