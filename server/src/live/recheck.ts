import { requireSignIn } from '../http/authenticate';
import type { Context } from '../context';
import { requireMembership } from '../http/access';
import type { Job } from '../http/serve';
import { Refusal } from '../Refusal';
import { CLUB_ROOM, type LiveServer, type LiveSocket } from './rooms';

/** Takes a socket out of what it may no longer hear. */
export async function recheck(context: Context, socket: LiveSocket): Promise<void> {
  const onRefusal = (drop: () => unknown) => (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    drop();
  };
  await requireSignIn(context, socket.data).catch(onRefusal(() => socket.disconnect(true)));
  for (const room of [...socket.rooms].filter((name) => name.startsWith(CLUB_ROOM))) {
    await requireMembership(context.db, room.slice(CLUB_ROOM.length), socket.data.userId).catch(
      onRefusal(() => socket.leave(room)),
    );
  }
}

/** Catches expiries, and removals whose message was lost while PostgreSQL restarted. */
export function recheckSockets(io: LiveServer): Job {
  return {
    everyMs: 15_000,
    run: async (context) => {
      for (const socket of io.sockets.sockets.values()) await recheck(context, socket);
    },
  };
}
