import { api, type Announcement, type RequestOf } from '@club-scoreboard/core';

import { call } from './client/api';
import { refetchApi } from './client/queries';

type Draft = Pick<Announcement, 'body' | 'pinned'>;

/** The caller keeps `id` across retries, so that a lost reply cannot post twice. */
export async function postAnnouncement(clubId: string, id: string, draft: Draft): Promise<void> {
  const posted = await call(api.postAnnouncement, { params: { clubId }, body: { id, ...draft } });
  // An earlier try got through, and the draft has changed since.
  if (posted.body !== draft.body || posted.pinned !== draft.pinned)
    return editAnnouncement(clubId, id, draft);
  await refetchApi(api.listAnnouncements);
}

export async function editAnnouncement(
  clubId: string,
  announcementId: string,
  changes: RequestOf<typeof api.editAnnouncement>['body'],
): Promise<void> {
  await call(api.editAnnouncement, { params: { clubId, announcementId }, body: changes });
  await refetchApi(api.listAnnouncements);
}

export async function deleteAnnouncement(clubId: string, announcementId: string): Promise<void> {
  await call(api.deleteAnnouncement, { params: { clubId, announcementId } });
  await refetchApi(api.listAnnouncements);
}
