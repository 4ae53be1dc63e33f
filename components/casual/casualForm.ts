import {
  defaultSetup,
  LIMITS,
  lineSchema,
  nameKey,
  seatSchema,
  seatsFor,
  setupSchema,
  TakenNames,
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
  /** The name that was last marked as me, which need not be the account's. */
  playsAs: z.string().optional(),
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

/** A second player of one name is numbered, as in a club. */
export function casualPlayers(form: CasualForm, myName?: string | null): CasualMatch['players'] {
  const taken = new TakenNames([]);
  return seatsFor(form.setup.teamSize).map((seat) => {
    const typed = typedName.catch(form.names[seat]).parse(form.names[seat]);
    const given = typed || defaultName(form, seat, myName);
    const number = taken.take(given).slice(given.length);
    const name = [...given].slice(0, LIMITS.personName - number.length).join('') + number;
    return { seat, name, isMe: seat === form.me };
  });
}

/** Which seat is me once the name in `seat` has changed: the mark follows my name. */
export function meAfterTyping(
  { setup, names, me, playsAs }: CasualForm,
  seat: Seat,
  myName?: string | null,
): CasualForm['me'] {
  const mine = [playsAs, myName].flatMap((name) => nameKey(name?.trim() ?? '') || []);
  const hasMyName = (each: Seat): boolean => mine.includes(nameKey(names[each].trim()));
  if (me !== 'none' && hasMyName(me)) return me;
  if (hasMyName(seat)) return seat;
  if (seat !== me) return me;
  return seatsFor(setup.teamSize).find(hasMyName) ?? 'none';
}
