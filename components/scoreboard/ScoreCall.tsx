import { callScore, umpireCall } from '@club-scoreboard/core';
import type { ReactElement } from 'react';

import { useMatchLater } from '@/hooks/device/useMatch';
import type { MatchFacts } from '@/hooks/scoreboard/useMatchFacts';
import { callsScore, useSpeech } from '@/hooks/scoreboard/useSpeech';
import type { DeviceMatch } from '@/stores/matches';

import { LiveText } from './text/LiveText';

const stateOf = ({ state }: DeviceMatch): DeviceMatch['state'] => state;

/** The state of play for a screen reader and, if chosen, aloud. Both wait until a tap is drawn. */
export function ScoreCall({ match: { id, setup, players } }: { match: MatchFacts }): ReactElement {
  const state = useMatchLater(id, stateOf);
  const aloud = callsScore.useValue();
  useSpeech(aloud && state ? umpireCall(setup, players, state) : null);
  return <LiveText text={state ? callScore(setup, players, state) : ''} saidAloud={aloud} />;
}
