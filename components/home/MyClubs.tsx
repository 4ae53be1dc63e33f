import { isStaff, type MyClub } from '@club-scoreboard/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ClubNotices } from '@/components/club/ClubNotices';
import { CreateClubDialog } from '@/components/club/CreateClubDialog';
import { JoinClubDialog } from '@/components/club/JoinClubDialog';
import { WithdrawButton } from '@/components/club/WithdrawButton';
import { Row, Section } from '@/components/layout';
import { Avatar, Banner, EmptyState, Pill, QueryState } from '@/components/shared';
import { Button } from '@/components/ui';
import { openClub } from '@/hooks/club/actions';
import { useClub, useMyClubs } from '@/hooks/club/useClubs';

function Requests({ clubId }: { clubId: string }): ReactElement | null {
  const club = useClub(clubId).data;
  if (!club?.pendingRequests) return null;
  return (
    <Banner
      icon="person-add"
      text={`${club.pendingRequests} waiting to join ${club.name}`}
      action={{ label: 'Review', onPress: () => router.navigate(`/clubs/${clubId}/members`) }}
    />
  );
}

function ClubRow({ club }: { club: MyClub }): ReactElement {
  const { id, name, status, checkedIn, peopleHere } = club;
  if (status === 'pending') {
    return (
      <Row
        leading={<Avatar name={name} muted />}
        title={name}
        subtitle="Pending · Waiting for staff to approve you"
        actions={<WithdrawButton club={club} />}
      />
    );
  }
  const tonight = `Tonight · ${peopleHere} here${checkedIn ? '' : ' · You are not checked in'}`;
  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={peopleHere === null ? 'No night open' : tonight}
        trailing={checkedIn && <Pill tone="live" label="Checked in" />}
        chevron={!checkedIn}
        onPress={() => openClub(id)}
      />
      {isStaff(club.role) && <Requests clubId={id} />}
    </>
  );
}

export function MyClubs(): ReactElement {
  const clubs = useMyClubs();
  const [dialog, setDialog] = useState<'create' | 'join' | null>(null);
  const create = {
    label: 'Create a club',
    needsConnection: true,
    onPress: () => setDialog('create'),
  };
  const join = { label: 'Join with code', needsConnection: true, onPress: () => setDialog('join') };

  return (
    <>
      <ClubNotices />
      <QueryState query={clubs}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="groups"
              title="No clubs yet"
              message="Start one for your hall, or ask its organiser for the invitation code."
            >
              <Button {...create} />
              <Button variant="outline" {...join} />
            </EmptyState>
          ) : (
            <Section title="My clubs" testID="my-clubs">
              {list.map((club) => (
                <ClubRow key={club.id} club={club} />
              ))}
              <View className="mt-1 flex-row gap-2">
                <Button variant="outline" className="flex-1" {...create} />
                <Button variant="outline" className="flex-1" {...join} />
              </View>
            </Section>
          )
        }
      </QueryState>
      <CreateClubDialog open={dialog === 'create'} onClose={() => setDialog(null)} />
      <JoinClubDialog open={dialog === 'join'} onClose={() => setDialog(null)} />
    </>
  );
}
