import type { MyClub } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';

import { ROLE_LABELS, sportsLabel } from '@/components/club/labels';
import { WithdrawButton } from '@/components/club/WithdrawButton';
import { Row, Section } from '@/components/layout';
import { ConfirmDialog, QueryState } from '@/components/shared';
import { Button, Text } from '@/components/ui';
import { leaveClub } from '@/hooks/club/actions';
import { useMyClubs } from '@/hooks/club/useClubs';

export function Memberships(): ReactElement {
  const clubs = useMyClubs();
  const [leaving, setLeaving] = useState<MyClub | null>(null);

  const rowOf = (club: MyClub): ReactElement => (
    <Row
      key={club.id}
      title={club.name}
      subtitle={
        club.status === 'pending'
          ? 'Waiting for approval'
          : `${ROLE_LABELS[club.role]} · ${sportsLabel(club.sports)}`
      }
      actions={
        club.status === 'pending' ? (
          <WithdrawButton club={club} />
        ) : (
          <Button
            variant="text"
            label="Leave"
            needsConnection
            aria-label={`Leave ${club.name}`}
            onPress={() => setLeaving(club)}
          />
        )
      }
    />
  );

  return (
    <Section title="Clubs">
      <QueryState query={clubs}>
        {(list) =>
          list.length > 0 ? (
            list.map(rowOf)
          ) : (
            <Text className="text-muted">None yet. Create or join one on Home.</Text>
          )
        }
      </QueryState>
      {leaving && (
        <ConfirmDialog
          open
          danger
          title={`Leave ${leaving.name}?`}
          message="Your matches stay in its record. To come back you need its code."
          confirmLabel="Leave"
          needsConnection
          onConfirm={() => leaveClub(leaving.id)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Section>
  );
}
