import {
  defaultSetup,
  LIMITS,
  lineSchema,
  seatSchema,
  seatsFor,
  setupSchema,
  type CasualMatch,
  type Seat,
} from '@club-scoreboard/core';
import { z } from 'zod';

import { definePreference } from '@/stores/preference';

const typedName = lineSchema('name', 0, LIMITS.personName);

export const casualFormSchema = z.object({
  setup: setupSchema,
  names: z.object({ A1: typedName, A2: typedName, B1: typedName, B2: typedName }),
  me: z.union([seatSchema, z.literal('none')]),
});
export type CasualForm = z.infer<typeof casualFormSchema>;

export const lastCasualForm = definePreference<CasualForm>('casualSetup', casualFormSchema, {
  setup: defaultSetup('tt'),
  names: { A1: '', A2: '', B1: '', B2: '' },
  me: 'none',
});

/** The name of a seat left blank: the account's own where it is marked as me. */
export function defaultName({ setup, me }: CasualForm, seat: Seat, myName?: string | null): string {
  return (seat === me && myName) || `Player ${seatsFor(setup.teamSize).indexOf(seat) + 1}`;
}

export function casualPlayers(form: CasualForm, myName?: string | null): CasualMatch['players'] {
  return seatsFor(form.setup.teamSize).map((seat) => ({
    seat,
    name: form.names[seat].trim() || defaultName(form, seat, myName),
    isMe: seat === form.me,
  }));
}
