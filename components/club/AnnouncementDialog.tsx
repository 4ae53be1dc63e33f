import { announcementDraftSchema, LIMITS, type Announcement } from '@club-scoreboard/core';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { FormDialog, FormField } from '@/components/shared';
import { Switch } from '@/components/ui';
import { editAnnouncement, newId, postAnnouncement } from '@/hooks/club/actions';
import { useSharedText } from '@/hooks/club/conflicts';

import { TheirText } from './TheirText';

interface AnnouncementDialogProps {
  clubId: string;
  /** The one to edit. Without it, a new one is posted. */
  post?: Announcement;
  onClose: () => void;
}

export function AnnouncementDialog({
  clubId,
  post,
  onClose,
}: AnnouncementDialogProps): ReactElement {
  const [id] = useState(() => post?.id ?? newId());
  const shared = useSharedText(post?.body ?? '');
  return (
    <FormDialog
      open
      title={post ? 'Edit announcement' : 'New announcement'}
      submitLabel={post ? 'Save' : 'Post'}
      schema={announcementDraftSchema}
      defaultValues={{ body: post?.body ?? '', pinned: post?.pinned ?? false }}
      needsConnection
      onSubmit={(draft, changed) =>
        post
          ? shared.save(draft.body, (was) =>
              editAnnouncement(clubId, id, { ...changed, was: { body: was } }),
            )
          : postAnnouncement(clubId, id, draft)
      }
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <FormField
            control={control}
            name="body"
            label="Message"
            hint={`Up to ${LIMITS.announcement} characters`}
            multiline
          />
          <TheirText text={shared.theirs} />
          <Controller
            control={control}
            name="pinned"
            render={({ field }) => (
              <Switch label="Pin to the Club tab" value={field.value} onChange={field.onChange} />
            )}
          />
        </>
      )}
    </FormDialog>
  );
}
