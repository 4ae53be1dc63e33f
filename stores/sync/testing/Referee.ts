import { replay, type Match, type MatchAction, type User } from '@club-scoreboard/core';
import { deepStrictEqual, ok } from 'node:assert';

import type { DeviceMatch } from '../deviceMatch';
import type { Phone } from './Phone';
import type { Reply, Request } from './network';

/** One scorer's time with a match: what was really tapped, written down apart from the device. */
interface Spell {
  taps: MatchAction[];
  /** How many taps the board showed as kept on the device; -1 until it showed the match so. */
  kept: number;
  /** How many it showed as synced. */
  synced: number;
  /** The app was killed with taps that it had not shown as kept, so those may be gone. */
  interrupted: boolean;
  phone?: Phone;
}

const actionsOf = (events: DeviceMatch['events']): MatchAction[] =>
  events.map(({ seq: _seq, at: _at, ...action }) => action);

/** Watches the taps and the boards, and holds the devices and the server to them. */
export class Referee {
  readonly viewers = new Map<string, User>();
  private readonly spells = new Map<string, Spell[]>();
  private readonly takeOvers: (() => void)[] = [];

  begin(id: string, viewer: User): void {
    this.viewers.set(id, viewer);
    this.spells.set(id, [{ taps: [], kept: -1, synced: 0, interrupted: false }]);
  }

  /** A take-over goes on from the server's score, which has at least what was shown as synced. */
  hear({ path }: Request, { status, body }: Reply): void {
    if (status !== 200 || !path.endsWith('/take-over')) return;
    const { id, scorerTurn, events } = JSON.parse(body) as Match;
    const spells = this.spells.get(id)!;
    if (spells[scorerTurn]) return;
    const taps = actionsOf(events);
    const before = spells[scorerTurn - 1];
    deepStrictEqual(taps, before.taps.slice(0, taps.length), 'The server has what nobody tapped');
    this.takeOvers.push(() => ok(taps.length >= before.synced, 'Synced points were lost'));
    spells[scorerTurn] = { taps, kept: taps.length, synced: taps.length, interrupted: false };
  }

  private spellOf({ id, scorerTurn }: DeviceMatch | Match): Spell {
    return this.spells.get(id)![scorerTurn];
  }

  private holdTo(spell: Spell, events: DeviceMatch['events'], holder: string): void {
    const due = spell.interrupted ? Math.max(spell.kept, events.length) : spell.taps.length;
    deepStrictEqual(actionsOf(events), spell.taps.slice(0, due), `${holder} differs from the taps`);
  }

  /** Call with the board as it was just before the tap. */
  tapped(phone: Phone, board: DeviceMatch, action: MatchAction): void {
    const spell = this.spellOf(board);
    ok((spell.phone ??= phone) === phone, 'Two devices score one match');
    this.holdTo(spell, board.events, 'The board');
    spell.taps = [...spell.taps.slice(0, board.events.length), action];
    spell.interrupted = false;
  }

  look(phone: Phone): void {
    for (const board of phone.matches.values()) {
      ok(board.sync !== 'refused', `The server refused: ${board.refusal}`);
      if (board.role !== 'scorer') continue;
      const spell = this.spellOf(board);
      const { length } = board.events;
      if (board.sync === 'synced') spell.synced = Math.max(spell.synced, length);
      if (board.sync !== 'storageFailed' && phone.writesUnderWay === 0) {
        spell.kept = Math.max(spell.kept, length);
      }
    }
  }

  killed(phone: Phone): void {
    for (const spell of [...this.spells.values()].flat()) {
      if ((spell.phone ?? phone) === phone && spell.kept < spell.taps.length)
        spell.interrupted = true;
    }
  }

  /** Once everything has calmed down. `match` is the server's copy, or null if it has none. */
  judge(id: string, match: Match | null, phones: Phone[]): void {
    this.takeOvers.splice(0).forEach((check) => check());
    if (!match) return ok(this.spells.get(id)![0].kept < 0, 'A match never reached the server');
    this.holdTo(this.spellOf(match), match.events, 'The server');
    deepStrictEqual(
      match.events.map(({ seq }) => seq),
      match.events.map((_, index) => index + 1),
    );
    deepStrictEqual(match.games, replay(match.setup, actionsOf(match.events)).games);
    for (const board of phones.flatMap((phone) => phone.match(id) ?? [])) {
      ok(!board.unsent, 'A outbox is stuck');
      if (board.role !== 'scorer' || board.scorerTurn !== match.scorerTurn) continue;
      deepStrictEqual(board.events, match.events, "The scorer's log differs from the server's");
      deepStrictEqual(board.state.games, match.games);
    }
  }
}
