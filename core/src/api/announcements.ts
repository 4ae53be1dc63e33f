import { z } from 'zod';

import { LIMITS } from '../limits';
import { endpoint } from './endpoint';
import {
  boundedText,
  clubParams,
  idSchema,
  okSchema,
  paragraphsSchema,
  timeSchema,
} from './fields';

export const announcementDraftSchema = z.object({
  body: paragraphsSchema('announcement', 1, LIMITS.announcement),
  pinned: z.boolean(),
});

export const announcementSchema = z.object({
  id: idSchema,
  authorName: z.string(),
  body: z.string(),
  pinned: z.boolean(),
  createdAt: timeSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

const announcementParams = clubParams.extend({ announcementId: idSchema });

export const announcementApi = {
  listAnnouncements: endpoint({
    method: 'GET',
    path: '/api/clubs/:clubId/announcements',
    summary: 'Announcements: pinned first, then newest first',
    access: 'member',
    params: clubParams,
    response: z.array(announcementSchema),
  }),
  postAnnouncement: endpoint({
    method: 'POST',
    path: '/api/clubs/:clubId/announcements',
    summary: 'Post an announcement; a repeat of its id posts nothing',
    access: 'staff',
    params: clubParams,
    body: announcementDraftSchema.extend({ id: idSchema }),
    response: announcementSchema,
  }),
  editAnnouncement: endpoint({
    method: 'PATCH',
    path: '/api/clubs/:clubId/announcements/:announcementId',
    summary: 'Edit, pin or unpin an announcement',
    access: 'staff',
    params: announcementParams,
    body: announcementDraftSchema.partial().extend({
      was: z
        .object({ body: boundedText(2 * LIMITS.announcement) })
        .optional()
        .describe("The text that the edit started from. With it, nobody else's edit is undone."),
    }),
    response: announcementSchema,
  }),
  deleteAnnouncement: endpoint({
    method: 'DELETE',
    path: '/api/clubs/:clubId/announcements/:announcementId',
    summary: 'Delete an announcement',
    access: 'staff',
    params: announcementParams,
    response: okSchema,
  }),
};
