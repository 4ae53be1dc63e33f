import { isStaff } from '@club-scoreboard/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AnnouncementCard } from '@/components/club/AnnouncementCard';
import { AnnouncementDialog } from '@/components/club/AnnouncementDialog';
import { RulesSection } from '@/components/club/RulesSection';
import { Screen, Section } from '@/components/layout';
import { EmptyState, QueryState } from '@/components/shared';
import { useAnnouncements, useClub } from '@/hooks/club/useClubs';

export default function AnnouncementsRoute(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const club = useClub(clubId);
  const posts = useAnnouncements(clubId);
  const [posting, setPosting] = useState(false);
  const staff = club.data !== undefined && isStaff(club.data.myRole);
  const compose = { label: 'New post', needsConnection: true, onPress: () => setPosting(true) };

  return (
    <Screen title="Announcements" subtitle={club.data?.name} back="/club">
      <QueryState query={club}>
        {(details) => (
          <>
            <RulesSection club={details} />
            <Section title="Posts" action={staff ? compose : undefined}>
              <QueryState query={posts}>
                {(list) =>
                  list.length === 0 ? (
                    <EmptyState
                      icon="campaign"
                      title="No announcements yet"
                      message={
                        staff
                          ? 'Post one, and every member sees it here.'
                          : 'News from the staff shows here.'
                      }
                    />
                  ) : (
                    list.map((post) => (
                      <AnnouncementCard key={post.id} clubId={clubId} post={post} mayEdit={staff} />
                    ))
                  )
                }
              </QueryState>
            </Section>
          </>
        )}
      </QueryState>
      {posting && <AnnouncementDialog clubId={clubId} onClose={() => setPosting(false)} />}
    </Screen>
  );
}
