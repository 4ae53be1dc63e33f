import type { Seat } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { teamName } from '@/components/night/wording';
import { SeatsLayout } from '@/components/setup';
import { NameText } from '@/components/shared';
import { Icon, Pressable } from '@/components/ui';
import { colors } from '@/constants/theme';
import type { Night } from '@/hooks/night/useNight';
import type { SeatDraft } from '@/hooks/night/useSeatDraft';

export interface DraftProps {
  night: Night;
  draft: SeatDraft;
}

export function Seats({ night, draft }: DraftProps): ReactElement {
  const renderSeat = (seat: Seat): ReactElement => {
    const player = draft.players.find((seated) => seated.seat === seat);
    const next = seat === draft.nextSeat;
    const text = player
      ? teamName(night.people, [player.checkInId])
      : next
        ? 'Tap a name'
        : 'Empty';
    const border = next ? 'border-white' : 'border-dashed border-white/50';
    return (
      <Pressable
        role="button"
        testID={`seat-${seat}`}
        aria-label={`Seat ${seat}: ${text}${player ? '. Remove' : ''}`}
        onPress={() => draft.chooseSeat(seat)}
        className={`min-h-12 flex-row items-center justify-center gap-1 rounded-lg border-2 px-2 active:opacity-70 ${player ? 'border-white bg-surface' : border}`}
      >
        <NameText name={text} variant="strong" className={player ? 'text-ink' : 'text-white'} />
        {player && <Icon name="close" size={18} color={colors.muted} />}
      </Pressable>
    );
  };
  return <SeatsLayout setup={draft.setup} renderSeat={renderSeat} />;
}
