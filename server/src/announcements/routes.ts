import { api } from '@club-scoreboard/core';

import { write } from '../context';
import { type Feature, OK, serve } from '../http/serve';
import { edit, erase, listAnnouncements, post } from './announcements';

export const announcements: Feature = {
  routes: [
    serve(api.listAnnouncements, ({ context, params }) =>
      listAnnouncements(context, params.clubId),
    ),
    serve(api.postAnnouncement, ({ context, membership, body }) =>
      write(context, (tx) => post(tx, membership, body)),
    ),
    serve(api.editAnnouncement, ({ context, params, body }) =>
      write(context, (tx) => edit(tx, params.clubId, { ...body, id: params.announcementId })),
    ),
    serve(api.deleteAnnouncement, async ({ context, params }) => {
      await write(context, (tx) => erase(tx, params.clubId, params.announcementId));
      return OK;
    }),
  ],
};
