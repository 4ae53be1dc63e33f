import type { Announcement, Club } from '@club-scoreboard/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/layout';
import { Icon, Pressable, Text, type IconName } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useAnnouncements } from '@/hooks/club/useClubs';

interface Notice {
  icon: IconName;
  text: string;
  lines: number;
  page: 'announcements' | 'members';
}

function noticesOf(club: Club, posts: readonly Announcement[]): Notice[] {
  const requests = club.pendingRequests;
  const asking = requests === 1 ? '1 person asks to join' : `${requests} people ask to join`;
  const notices: Notice[] = [
    ...posts
      .filter((post) => post.pinned)
      .map(({ body }): Notice => ({
        icon: 'push-pin',
        text: body,
        lines: 3,
        page: 'announcements',
      })),
    {
      icon: 'gavel',
      text: club.rulesText && `Rules: ${club.rulesText}`,
      lines: 1,
      page: 'announcements',
    },
    { icon: 'person-add', text: requests > 0 ? asking : '', lines: 1, page: 'members' },
  ];
  return notices.filter((notice) => notice.text !== '');
}

/** The pinned announcements, the rules and requests to join, each leading to its page. */
export function Notices({ club }: { club: Club }): ReactElement | null {
  const { data: posts } = useAnnouncements(club.id);
  const notices = noticesOf(club, posts ?? []);
  if (notices.length === 0) return null;

  return (
    <Card className="gap-0 overflow-hidden p-0">
      {notices.map(({ icon, text, lines, page }, index) => (
        <Pressable
          key={index}
          role="link"
          onPress={() => router.navigate(`/clubs/${club.id}/${page}`)}
          className={`min-h-12 flex-row items-center gap-3 border-line px-4 py-2 active:bg-chip ${index > 0 ? 'border-t' : ''}`}
        >
          <Icon name={icon} size={20} color={colors.primary.DEFAULT} />
          <Text numberOfLines={lines} className="flex-1">
            {text}
          </Text>
          <Icon name="chevron-right" size={20} color={colors.muted} />
        </Pressable>
      ))}
    </Card>
  );
}
