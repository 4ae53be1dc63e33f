import { isHere, type Player } from '@club-scoreboard/core';
import { useState } from 'react';

import { messageOf } from '@/hooks/shared/useTask';
import { checkIn, checkOut } from '@/stores/nightActions';
import { showFailure } from '@/stores/toast';

import type { Night } from './useNight';

export interface CheckInList {
  /** Members and regulars, the most frequent first, and then tonight's guests. */
  names: { id: string; name: string; detail?: string }[];
  /** Player ids. A tap counts from the moment that it is made. */
  here: string[];
  /** Those who came last time; undefined before the club's second night. */
  missingFromLastTime: string[] | undefined;
  toggle: (playerId: string) => void;
  checkInAll: (playerIds: string[]) => Promise<void>;
}

interface Tap {
  playerId: string;
  here: boolean;
}

export function useCheckInList(night: Night, players: readonly Player[]): CheckInList {
  const clubId = night.club.id;
  const [underWay, setUnderWay] = useState<Tap[]>([]);
  const present = new Map(night.people.filter(isHere).map((person) => [person.playerId, person]));
  const tapOn = (id: string): Tap | undefined => underWay.find(({ playerId }) => playerId === id);
  const isIn = (id: string): boolean => tapOn(id)?.here ?? present.has(id);

  const send = async (
    playerIds: string[],
    here: boolean,
    request: Promise<void>,
  ): Promise<void> => {
    const taps = playerIds.map((playerId) => ({ playerId, here }));
    setUnderWay((others) => [...others, ...taps]);
    await request.catch((error: unknown) => showFailure(messageOf(error)));
    setUnderWay((all) => all.filter((tap) => !taps.includes(tap)));
  };
  const checkInAll = async (playerIds: string[]): Promise<void> => {
    if (playerIds.length > 0) await send(playerIds, true, checkIn(clubId, playerIds));
  };
  const toggle = (playerId: string): void => {
    if (tapOn(playerId)) return;
    const person = present.get(playerId);
    void (person
      ? send([playerId], false, checkOut(clubId, person.checkInId))
      : checkInAll([playerId]));
  };

  const lasting = players
    .filter(({ kind, archived }) => kind !== 'guest' && !archived)
    .sort((first, second) => second.recentNights - first.recentNights);
  const guests = night.people.filter(
    ({ guest, playerId }) => guest && !lasting.some((player) => player.playerId === playerId),
  );
  const names = [
    ...lasting.map(({ playerId, name }) => ({ id: playerId, name })),
    ...guests.map(({ playerId, name }) => ({ id: playerId, name, detail: 'Guest' })),
  ];
  const lastTime = lasting.flatMap(({ playerId, cameLastTime }) =>
    cameLastTime ? [playerId] : [],
  );
  return {
    names,
    here: names.map(({ id }) => id).filter(isIn),
    missingFromLastTime: lastTime.length > 0 ? lastTime.filter((id) => !isIn(id)) : undefined,
    toggle,
    checkInAll,
  };
}
