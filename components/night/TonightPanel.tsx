import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TwoColumns } from '@/components/layout';
import type { Night } from '@/hooks/night/useNight';

import { Notices } from './Notices';
import { PeopleSection } from './PeopleSection';
import { QueueSection } from './QueueSection';
import { StationsSection } from './StationsSection';

export function TonightPanel({ night }: { night: Night }): ReactElement {
  return (
    <View className="gap-1">
      <Notices club={night.club} />
      <TwoColumns>
        <StationsSection night={night} />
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
