import type { Announcement } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/layout';
import { ConfirmDialog, dayAndTime, Menu, Pill } from '@/components/shared';
import { IconButton, Text } from '@/components/ui';
import { deleteAnnouncement, editAnnouncement } from '@/hooks/club/actions';
import { useTask } from '@/hooks/shared/useTask';
import { showFailure } from '@/stores/toast';

import { AnnouncementDialog } from './AnnouncementDialog';

interface AnnouncementCardProps {
  clubId: string;
  post: Announcement;
  mayEdit: boolean;
}

export function AnnouncementCard({ clubId, post, mayEdit }: AnnouncementCardProps): ReactElement {
  const [dialog, setDialog] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  const pin = useTask(
    () => editAnnouncement(clubId, post.id, { pinned: !post.pinned }),
    showFailure,
  );

  return (
    <Card testID="announcement" className="gap-0 pt-1">
      <View className="min-h-12 flex-row items-center gap-2">
        <Text variant="caption" className="flex-1">
          {post.authorName} · {dayAndTime(post.createdAt)}
        </Text>
        {post.pinned && <Pill tone="live" label="Pinned" />}
        {mayEdit && (
          <IconButton
            icon="more-vert"
            label="Announcement options"
            className="-mr-3"
            onPress={() => setDialog('menu')}
          />
        )}
      </View>
      <Text selectable>{post.body}</Text>
      <Menu
        open={dialog === 'menu'}
        title="Announcement"
        onClose={close}
        items={[
          { label: 'Edit', icon: 'edit', needsConnection: true, onPress: () => setDialog('edit') },
          {
            label: post.pinned ? 'Unpin' : 'Pin',
            icon: 'push-pin',
            needsConnection: true,
            onPress: pin.run,
          },
          {
            label: 'Delete',
            icon: 'delete',
            danger: true,
            needsConnection: true,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      {dialog === 'edit' && <AnnouncementDialog clubId={clubId} post={post} onClose={close} />}
      <ConfirmDialog
        open={dialog === 'delete'}
        danger
        needsConnection
        title="Delete this announcement?"
        message="It is removed for everyone."
        confirmLabel="Delete"
        onConfirm={() => deleteAnnouncement(clubId, post.id)}
        onClose={close}
      />
    </Card>
  );
}
