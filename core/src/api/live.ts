import { z } from 'zod';

import type { MatchEvent } from '../match/events';
import type { LiveScore } from '../match/score';
import type { MatchStatus } from '../match/status';
import type { TonightChange } from '../night/difference';
import type { RequestOf, ResponseOf } from './endpoint';
import type { ErrorBody } from './errors';
import { boundedText, idSchema } from './fields';
import type { matchApi } from './matches';
import type { Tonight } from './tonight';

export const LIVE_PATH = '/api/live';

const NO_DEVICE_ID = "Send an X-Device-Id header, or a socket's deviceId";

export const deviceIdSchema = boundedText(100, NO_DEVICE_ID).regex(/^[\w.:-]+$/, NO_DEVICE_ID);

/** The socket's `auth`. A signed-in socket hears its own account, and the clubs that it watches. */
export const liveAuthSchema = z.object({
  token: z.string().max(2000),
  /** Only a socket that scores needs it. */
  deviceId: deviceIdSchema.optional().catch(undefined),
});

export const watchSchema = z.object({ clubId: idSchema });

export interface MatchScored {
  matchId: string;
  clubId: string | null;
  version: number;
  /** Only the new ones. A watcher whose log does not end just before them refetches. */
  events: MatchEvent[];
  score: LiveScore;
  status: MatchStatus;
}

export type ClubTopic = 'details' | 'members' | 'announcements' | 'records' | 'groups' | 'screens';

export interface ServerMessages {
  /** To the match's club, or to the owner of a casual match. */
  'match:scored': (message: MatchScored) => void;
  /** Anything but new events: created, taken over, freed, corrected, voided or cancelled. */
  'match:changed': (message: { matchId: string; clubId: string | null; version: number }) => void;
  'club:tonight': (tonight: Tonight) => void;
  /** In place of the whole panel, on a large night. Whoever lacks the version before refetches. */
  'club:tonightChanged': (change: TonightChange) => void;
  'club:changed': (message: { clubId: string; topic: ClubTopic }) => void;
  'club:announced': (message: { clubId: string; authorId: string; text: string }) => void;
  /** The account's name, clubs or roles changed. */
  'account:changed': () => void;
}

export type EventsPost = RequestOf<typeof matchApi.postEvents>;
export type EventsAck = ResponseOf<typeof matchApi.postEvents>;

type Asks<Message, Answer> = (
  message: Message,
  reply: (answer: Answer | ErrorBody) => void,
) => void;

export interface ClientMessages {
  'club:watch': Asks<z.input<typeof watchSchema>, { ok: true }>;
  /** The route that posts events, without the cost of a request. */
  'match:score': Asks<EventsPost, EventsAck>;
}
