import { z } from 'zod';

import type { Upgrades } from '../platform/storage';

type Fields = Record<string, unknown>;

const CLUB = '/api/clubs/:clubId';

const format1Read = z.looseObject({
  key: z.tuple([z.string(), z.looseObject({})], z.unknown()),
  data: z.custom<Fields>(),
});
type Format1Read = z.infer<typeof format1Read>;

/** A member's player id is the account's id, and a guest's is their check-in's. */
function withPlayerIds(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(withPlayerIds);
  if (typeof value !== 'object' || value === null) return value;
  const fields = Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [name, withPlayerIds(inner)]),
  );
  const { userId, checkInId } = fields;
  if (userId === undefined) return fields;
  const inClub = checkInId !== null;
  return { ...fields, playerId: inClub ? (userId ?? checkInId) : null, guest: inClub && !userId };
}

function addedFields({ key: [path], data }: Format1Read, reads: Format1Read[]): Fields | null {
  const nightRules = { winnerStaysCap: null, rejoinQueue: false, usualGames: {} };
  if (path === CLUB) return nightRules;
  if (path === '/api/matches/:id/record') {
    return { night: null, match: { ...(data.match as Fields), correction: null } };
  }
  if (path !== `${CLUB}/tonight`) return null;
  const club = reads.find((read) => read.key[0] === CLUB && read.data.id === data.clubId)?.data;
  return {
    ...nightRules,
    clubName: club?.name,
    winnerStays: club?.winnerStays,
    reopenable: null,
    played: [],
    queue: (data.queue as Fields[]).map((entry) => ({ ...entry, passedOver: 0 })),
  };
}

/** An app that was updated at home must still know its club in a hall with no signal. */
export const CACHE_UPGRADES: Upgrades = {
  1: z.array(format1Read).transform((reads) =>
    reads.map((read) => {
      const [path, request, ...paged] = read.key;
      const added = addedFields(read, reads);
      return {
        ...read,
        key: [path, { query: {}, ...request }, ...paged],
        data: withPlayerIds(added ? { ...read.data, ...added } : read.data),
      };
    }),
  ),
};
