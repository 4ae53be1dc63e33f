import { replay, type Match, type MatchAction, type User } from '@club-scoreboard/core';
import { deepStrictEqual, ok } from 'node:assert';

import type { DeviceMatch } from '../deviceMatch';
import type { Reply, Request } from './network';
import type { Phone } from './Phone';

/** One scorer's turn with a match: what was really tapped, written down apart from the device. */
interface Turn {
  taps: MatchAction[];
  /** How many taps were shown as kept on the device; -1 until the match itself was. */
  kept: number;
  /** How many were shown as sent, since the last restore. */
  sent: number;
  /** The taps after those may be gone: the app was killed, or a restore followed an erasure. */
  interrupted: boolean;
  erased?: boolean;
  phone?: Phone;
}

const actionsOf = (events: DeviceMatch['events']): MatchAction[] =>
  events.map(({ seq: _seq, at: _at, ...action }) => action);

/** Watches the taps and the scoreboards, and holds the devices and the server to them. */
export class Referee {
  readonly viewers = new Map<string, User>();
  private readonly turns = new Map<string, Turn[]>();
  /** The most events that the server has ever said it has. */
  private readonly acknowledged = new Map<string, number>();
  /**
   * These can have two honest logs: a restore undid a take-over, or scoring went on after a restart
   * without taps that the device had sent and could not keep.
   */
  private readonly contested = new Set<string>();
  private readonly restored = new Set<string>();

  begin(id: string, viewer: User): void {
    this.viewers.set(id, viewer);
    this.turns.set(id, [{ taps: [], kept: -1, sent: 0, interrupted: false }]);
  }

  hear({ path }: Request, { status, body }: Reply): void {
    const id = /matches\/([\da-f-]{36})/.exec(path)?.[1];
    if (!id || status !== 200) return;
    const answer = JSON.parse(body);
    const has = answer.ackedSeq ?? (answer.match ?? answer).events?.length ?? 0;
    this.acknowledged.set(id, Math.max(has, this.acknowledged.get(id) ?? 0));
    if (path.endsWith('/take-over')) this.takenOver(answer);
  }

  /** A take-over goes on from the server's score, which has at least what was shown as sent. */
  private takenOver({ id, scorerTurn, events }: Match): void {
    const turns = this.turns.get(id)!;
    if (this.restored.has(id)) this.contested.add(id);
    if (turns[scorerTurn] || this.contested.has(id)) return;
    const taps = actionsOf(events);
    const before = turns[scorerTurn - 1];
    deepStrictEqual(taps, before.taps.slice(0, taps.length), 'The server has what nobody tapped');
    ok(taps.length >= before.sent, 'Synced points were lost');
    turns[scorerTurn] = { taps, kept: -1, sent: taps.length, interrupted: false };
  }

  restore(): void {
    for (const [id, turns] of this.turns) {
      this.restored.add(id);
      if (turns.length > 1) this.contested.add(id);
      turns[0].sent = 0;
      turns[0].interrupted ||= Boolean(turns[0].erased);
    }
  }

  private turnOf({ id, scorerTurn }: DeviceMatch | Match): Turn | undefined {
    return this.contested.has(id) ? undefined : this.turns.get(id)![scorerTurn];
  }

  private holdTo(turn: Turn, events: DeviceMatch['events'], least: number, holder: string): void {
    const due = turn.interrupted ? Math.max(least, events.length) : turn.taps.length;
    deepStrictEqual(actionsOf(events), turn.taps.slice(0, due), `${holder} differs from the taps`);
  }

  /** Call with the match as it was just before the tap. */
  tapped(phone: Phone, shown: DeviceMatch, action: MatchAction): void {
    const turn = this.turnOf(shown);
    if (!turn) return;
    ok((turn.phone ??= phone) === phone, 'Two devices score one match');
    this.holdTo(turn, shown.events, turn.kept, 'The scoreboard');
    if (shown.events.length < turn.taps.length) this.contested.add(shown.id);
    turn.taps.push(action);
    turn.interrupted = false;
  }

  private mayBeRefused(shown: DeviceMatch): boolean {
    return shown.refusalCode === 'result_final' || this.contested.has(shown.id);
  }

  look(phone: Phone): void {
    for (const shown of phone.matches.values()) {
      ok(!shown.refusal || this.mayBeRefused(shown), `The server refused: ${shown.refusal}`);
      const turn = shown.role === 'scorer' && this.turnOf(shown);
      if (!turn) continue;
      const { length } = shown.events;
      turn.phone ??= phone;
      if (!shown.unsent && !this.restored.has(shown.id)) turn.sent = Math.max(turn.sent, length);
      if (shown.sync !== 'storageFailed' && phone.writesUnderWay === 0) {
        turn.kept = Math.max(turn.kept, length);
      }
    }
    this.lookForErasures(phone);
  }

  private lookForErasures(phone: Phone): void {
    for (const [id, turns] of this.turns) {
      const turn = turns.at(-1)!;
      if (turn.phone !== phone || turn.kept < 0 || phone.hasOnDisk(id)) continue;
      ok((this.acknowledged.get(id) ?? -1) >= turn.kept, 'A log was erased before it was sent');
      Object.assign(turn, { kept: -1, erased: true });
      turn.interrupted ||= this.restored.has(id);
    }
  }

  killed(phone: Phone): void {
    for (const turn of [...this.turns.values()].flat()) {
      if ((turn.phone ?? phone) === phone && turn.kept < turn.taps.length) turn.interrupted = true;
    }
  }

  /** Once everything has calmed down. `match` is the server's copy, or null if it has none. */
  judge(id: string, match: Match | null, phones: Phone[]): void {
    const copies = phones.flatMap((phone) => phone.match(id) ?? []);
    for (const { unsent, refusal } of copies) ok(!unsent || refusal, 'An outbox is stuck');
    if (!match) {
      const [first] = this.turns.get(id)!;
      const isHeld = copies.some(({ role, refusal }) => role === 'scorer' && !refusal);
      const wasKept = first.kept >= 0 && !this.contested.has(id);
      return ok(!isHeld && !wasKept, 'A match never reached the server');
    }
    deepStrictEqual(
      match.events.map(({ seq }) => seq),
      match.events.map((_, index) => index + 1),
    );
    deepStrictEqual(match.games, replay(match.setup, actionsOf(match.events)).games);

    const scorers = copies.filter(({ role }) => role === 'scorer');
    const scorer = scorers.find(({ scorerTurn }) => scorerTurn === match.scorerTurn);
    const turn = this.turnOf(match);
    if (!turn) {
      // Each claimant has its points on the server, or says that it has not.
      for (const { events } of scorers.filter(({ refusal }) => !refusal)) {
        deepStrictEqual(events, match.events.slice(0, events.length), 'A log is missing unnoticed');
      }
    } else if (scorer?.refusal) this.holdTo(turn, scorer.events, turn.kept, 'A refused log');
    else {
      this.holdTo(turn, match.events, Math.max(turn.kept, turn.sent), 'The server');
      if (scorer) this.holdTo(turn, scorer.events, turn.kept, "The scorer's log");
    }
  }
}
