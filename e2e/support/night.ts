import {
  api,
  defaultSetup,
  localDateOf,
  seatsFor,
  type Club,
  type Setup,
  type Side,
} from '@club-scoreboard/core';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { button, dialog, expect, type Account } from '.';

/** Sets a night up through the API, as the club's staff. People and stations go by name. */
export class NightDesk {
  readonly params: { clubId: string };

  constructor(
    readonly staff: Account,
    readonly club: Club,
  ) {
    this.params = { clubId: club.id };
  }

  tonight() {
    return this.staff.call(api.getTonight, { params: this.params });
  }

  async checkIn(players: { id: string }[], guests: string[] = []) {
    const { params } = this;
    const localDate = localDateOf(Date.now());
    const playerIds = players.map(({ id }) => id);
    await this.staff.call(api.checkIn, { params, body: { localDate, playerIds } });
    for (const name of guests) {
      const body = { localDate, name, checkInId: randomUUID() };
      await this.staff.call(api.checkInGuest, { params, body });
    }
  }

  private async idsOf(names: string[]) {
    const { people } = await this.tonight();
    return names.map((name) => people.find((person) => person.name === name)!.checkInId);
  }

  async queue(...teams: string[][]) {
    for (const team of teams) {
      const body = { id: randomUUID(), sport: 'tt' as const, checkInIds: await this.idsOf(team) };
      await this.staff.call(api.joinQueue, { params: this.params, body });
    }
  }

  /** Gives a way to score the match: each letter of "AAB" is a point. */
  async seat(label: string, names: string[], changes: Partial<Setup> = {}) {
    const station = this.club.stations.find((candidate) => candidate.label === label)!;
    const teamSize = names.length === 2 ? 1 : 2;
    const setup: Setup = { ...defaultSetup(station.sport), teamSize, ...changes };
    const ids = await this.idsOf(names);
    const players = seatsFor(teamSize).map((seat, index) => ({ seat, checkInId: ids[index]! }));
    const id = randomUUID();
    await this.staff.call(api.seatPlayers, {
      params: { ...this.params, matchId: id },
      body: { setup, players, stationId: station.id },
    });
    let seq = 0;
    return (sides: string) => {
      const events = ([...sides] as Side[]).map((side) => ({
        seq: (seq += 1),
        at: Date.now(),
        type: 'point' as const,
        side,
        ...(setup.mode === 'advance' && { seat: `${side}1` as const }),
      }));
      return this.staff.call(api.postEvents, { params: { id }, body: { events } });
    };
  }

  async close() {
    const sessionId = (await this.tonight()).session!.id;
    await this.staff.call(api.closeNight, { params: { ...this.params, sessionId } });
  }

  winnerStays() {
    return this.staff.call(api.changeClub, { params: this.params, body: { winnerStays: true } });
  }
}

export function station(page: Page, label: string) {
  return page.getByTestId(`station-${label}`);
}

export function openStation(page: Page, label: string) {
  return station(page, label).getByRole('button').first().click();
}

export function person(page: Page, name: string) {
  return page.getByTestId('person').filter({ has: page.getByText(name, { exact: true }) });
}

export function expectQueue(page: Page, names: string[]) {
  const entries = page.getByTestId('queue-tt').getByTestId('queue-entry');
  return expect(async () => {
    // A dragged list keeps its rows in their first order, and moves them by position.
    const rows = await entries.evaluateAll((all) =>
      all.map((row) => ({ text: row.textContent, top: row.getBoundingClientRect().top })),
    );
    expect(rows.sort((first, second) => first.top - second.top).map((row) => row.text)).toEqual(
      names.map((name, index) => expect.stringContaining(`${index + 1}${name}`)),
    );
  }).toPass({ timeout: 15_000 });
}

export async function pick(page: Page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).last().click();
}

/** From the Club tab to a live board. */
export async function seatSingles(page: Page, label: string, names: [string, string]) {
  await openStation(page, label);
  await pick(page, ...names);
  await button(page, 'Start').click();
  await expect(page.getByTestId('score-A')).toHaveText('0');
}

export async function choose(page: Page, menu: string, item: string) {
  await button(page, menu).click();
  await dialog(page).getByRole('button', { name: item }).click();
}

export async function addGuest(page: Page, name: string) {
  await button(page, 'Add guest').click();
  await page.getByRole('textbox', { name: "Guest's name" }).fill(name);
  await button(page, 'Check in guest').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
