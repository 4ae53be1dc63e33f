import { api, type Club, type ClubScreen } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { Row, Section } from '@/components/layout';
import { ConfirmDialog, dayAndTime, Menu, QueryState } from '@/components/shared';
import { IconButton, Text } from '@/components/ui';
import { removeScreen } from '@/hooks/clubScreens/actions';
import { useApiQuery } from '@/hooks/shared/useApiQuery';

import { AddScreenDialog, type NewScreen } from './AddScreenDialog';

function ScreenRow({ clubId, screen }: { clubId: string; screen: ClubScreen }): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        icon={screen.stationId ? 'tablet' : 'tv'}
        title={screen.name}
        subtitle={`Added ${dayAndTime(screen.createdAt)}`}
        actions={
          <IconButton
            icon="delete-outline"
            label={`Remove ${screen.name}`}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmDialog
        danger
        needsConnection
        open={asking}
        title={`Remove ${screen.name}?`}
        message="It stops working at once, and shows any score that it had not sent, for you to enter."
        confirmLabel="Remove"
        onConfirm={() => removeScreen({ clubId, screenId: screen.id })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function ScreensSection({ club }: { club: Club }): ReactElement {
  const query = useApiQuery(api.listScreens, { params: { clubId: club.id } });
  const [adding, setAdding] = useState<NewScreen | 'choosing' | null>(null);
  const close = (): void => setAdding(null);
  const withoutScreen = club.stations.find(
    ({ id }) => !query.data?.some(({ stationId }) => stationId === id),
  );

  return (
    <Section
      title="Screens"
      testID="screens"
      action={{
        label: 'Add a screen',
        needsConnection: true,
        onPress: () => setAdding('choosing'),
      }}
    >
      <QueryState query={query}>
        {(screens) =>
          screens.map((screen) => <ScreenRow key={screen.id} clubId={club.id} screen={screen} />)
        }
      </QueryState>
      {query.data?.length === 0 && (
        <Text variant="caption">
          Leave a tablet at a table for whoever walks up, or put the scores on a TV.
        </Text>
      )}
      <Menu
        open={adding === 'choosing'}
        title="Which device?"
        onClose={close}
        items={[
          {
            label: 'Another device',
            hint: 'Enter the code that it shows',
            icon: 'connected-tv',
            onPress: () => setAdding('otherDevice'),
          },
          {
            label: 'This device',
            hint: 'It signs you out',
            icon: 'tablet',
            onPress: () => setAdding('thisDevice'),
          },
        ]}
      />
      {adding && adding !== 'choosing' && (
        <AddScreenDialog
          club={club}
          device={adding}
          suggested={withoutScreen?.id ?? null}
          onClose={close}
        />
      )}
    </Section>
  );
}
