import type { announcementApi } from '@club-scoreboard/core';
import { randomUUID } from 'node:crypto';

import { MEMBERS, STAFF, club, inClub, type Permissions } from './shared';

const announcement = (cast: Cast) => inClub(cast, { announcementId: cast.announcementId });

export const announcementPermissions: Permissions<typeof announcementApi> = {
  listAnnouncements: [[MEMBERS, club]],
  postAnnouncement: [
    [STAFF, (cast) => ({ ...club(cast), body: { id: randomUUID(), body: 'Hi', pinned: false } })],
  ],
  editAnnouncement: [[STAFF, (cast) => ({ ...announcement(cast), body: { pinned: true } })]],
  deleteAnnouncement: [[STAFF, announcement]],
};
