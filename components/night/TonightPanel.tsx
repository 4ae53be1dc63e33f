import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExpiredBanner } from '@/components/account/ExpiredBanner';
import { CheckInSection } from '@/components/checkIn/CheckIn';
import { Groups } from '@/components/groups/Groups';
import { TwoColumns } from '@/components/layout';
import { WaitingMatches } from '@/components/records/WaitingMatches';
import { useClub } from '@/hooks/club/useClubs';
import type { Night } from '@/hooks/night/useNight';

import { Notices } from './Notices';
import { PeopleSection } from './PeopleSection';
import { QueueSection } from './QueueSection';
import { StationsSection } from './StationsSection';

export function TonightPanel({ night }: { night: Night }): ReactElement {
  const club = useClub(night.club.id).data;
  return (
    <View className="gap-1">
      <ExpiredBanner />
      {night.staff && <CheckInSection night={night} />}
      {club && <Notices club={club} />}
      {night.staff && <WaitingMatches clubId={night.club.id} />}
      <TwoColumns>
        <>
          <StationsSection night={night} />
          <Groups clubId={night.club.id} sessionId={night.session?.id} />
        </>
        <>
          {night.session &&
            night.club.sports.map((sport) => (
              <QueueSection key={sport} night={night} sport={sport} />
            ))}
          <PeopleSection night={night} />
        </>
      </TwoColumns>
    </View>
  );
}
