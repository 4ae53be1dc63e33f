import { randomUUID } from 'node:crypto';

import type { Release } from './Release';

const TT = { sport: 'tt', format: 'tt11', mode: 'player' };
const QUICK = { ...TT, mode: 'quick' };
const SIMPLE = { sport: 'carrom', format: 'bo1', mode: 'simple' };
const ADVANCE = { ...SIMPLE, mode: 'advance' };

const points = (sides: string) => [...sides].map((side) => ({ type: 'point', side }));
const coins = (seat: string, count: number) =>
  Array.from({ length: count }, () => ({ type: 'point', side: seat[0], seat }));
const final = (scoreA: number, scoreB: number) => ({ type: 'final', scoreA, scoreB });
const queen = (by: string) => ({ type: 'queen', by });
const board = (by: string, winner: string, won: number) => [
  queen(by),
  { type: 'board', winner, points: won },
];
const end = (by: string, winner: string) => [queen(by), { type: 'end', winner }];
const seatsOf = (names: string[]) => (names.length === 2 ? ['A1', 'B1'] : ['A1', 'A2', 'B1', 'B2']);

interface Panel {
  session: { id: string };
  people: { userId: string | null; checkInId: string }[];
}

/** Three nights of two clubs, with every kind of person and result. The last is still going on. */
export async function playHistory(release: Release) {
  const reads: [who: string, path: string][] = [];
  const idOf = (who: string) => release.accounts[who]!.id;
  const rename = (who: string, displayName: string) =>
    release.call(who, 'PATCH', '/api/me', { displayName });

  async function score(who: string, id: string, actions: object[]) {
    const events = actions.map((action, i) => ({ ...action, seq: i + 1, at: release.now() }));
    await release.call(who, 'POST', `/api/matches/${id}/events`, { events });
    reads.push([who, `/api/matches/${id}/record`]);
    return id;
  }

  async function casual(who: string, setup: object, names: string[], actions: object[]) {
    const id = randomUUID();
    await release.call(who, 'PUT', `/api/matches/${id}`, {
      setup: { ...setup, teamSize: names.length / 2 },
      players: seatsOf(names).map((seat, i) => ({ seat, name: names[i], isMe: names[i] === 'Me' })),
    });
    await score(who, id, actions);
  }

  async function found(owner: string, name: string, members: string[]) {
    const club = await release.call<{ id: string; inviteCode: string; stations: { id: string }[] }>(
      owner,
      'POST',
      '/api/clubs',
      { name, sports: ['tt', 'carrom'], tableCount: 2, boardCount: 1 },
    );
    const at = `/api/clubs/${club.id}`;
    const staff = <Answer>(method: string, path: string, body?: object) =>
      release.call<Answer>(owner, method, at + path, body);
    const ask = (who: string) =>
      release.call(who, 'POST', '/api/clubs/join', { code: club.inviteCode });
    for (const who of members) {
      await ask(who);
      await staff('POST', `/members/${idOf(who)}/approve`);
      reads.push([owner, `${at}/nights?playerId=${idOf(who)}`]);
    }
    const pages = ['', '/members', '/tonight', '/stats', '/announcements', '/nights'];
    for (const page of [...pages, '/nights?sport=carrom', '/export'])
      reads.push([owner, at + page]);

    let night = '';
    const checkIns = new Map<string, string>();
    const lineUp = (setup: object, names: string[]) => ({
      setup: { ...setup, teamSize: names.length / 2 },
      players: seatsOf(names).map((seat, i) => ({ seat, checkInId: checkIns.get(names[i]!) })),
    });
    return {
      id: club.id,
      staff,
      ask,
      async open(localDate: string, names: string[], guests: Record<string, string> = {}) {
        const body = { localDate, userIds: names.map(idOf) };
        const { session, people } = await staff<Panel>('POST', '/check-ins', body);
        night = `/nights/${session.id}`;
        reads.push([owner, at + night]);
        for (const who of names) {
          checkIns.set(who, people.find(({ userId }) => userId === idOf(who))!.checkInId);
        }
        for (const [who, name] of Object.entries(guests)) {
          checkIns.set(who, randomUUID());
          await staff('POST', '/guests', { localDate, checkInId: checkIns.get(who), name });
        }
      },
      async play(setup: { sport: string }, names: string[], actions: object[], table = 0) {
        const id = randomUUID();
        const stationId = club.stations[setup.sport === 'tt' ? table : 2]!.id;
        await staff('PUT', `/matches/${id}`, { ...lineUp(setup, names), stationId });
        return score(owner, id, actions);
      },
      async add(setup: object, names: string[], entries: object[]) {
        const id = randomUUID();
        await staff('PUT', `${night}/results/${id}`, { ...lineUp(setup, names), entries });
        reads.push([owner, `/api/matches/${id}/record`]);
        return id;
      },
      queue: (sport: string, names: string[]) =>
        staff('POST', '/queue', {
          id: randomUUID(),
          sport,
          checkInIds: names.map((who) => checkIns.get(who)),
        }),
      checkOut: (who: string) => staff('POST', `/check-ins/${checkIns.get(who)}/out`),
      correct: (id: string, entries: object[]) =>
        staff('PUT', `/matches/${id}/correction`, { entries }),
      setVoid: (id: string, voided: boolean) => staff('PUT', `/matches/${id}/void`, { voided }),
      close: () => staff('POST', `${night}/close`),
    };
  }

  await release.startAt('2026-12-23T19:00:00Z');
  const names = { olive: 'Olive', asha: 'Asha', sam1: 'Sam', sam2: 'sam', sam3: 'Sam' };
  const passing = { removed: 'Dev', deleted: 'Elif', left: 'Farhan', pending: 'Gita' };
  for (const [who, name] of Object.entries({ ...names, ...passing })) {
    await release.signUp(who, name, { email: `${who}@example.org` });
  }
  await release.signUp('ben', 'Ben', { phone: '07700 900123' });
  await release.signUp('chen', 'Chen', { phone: '+44 (0)7700 900456' });
  const members = ['asha', 'ben', 'chen', 'sam1', 'sam2', 'sam3', 'removed', 'deleted', 'left'];
  const club = await found('olive', 'Riverside', members);
  const office = await found('asha', 'Office', ['ben', 'sam2']);

  await club.open('2026-12-23', members, { guest1: 'Sam', guest2: 'Sam', guest3: 'சாம் 🎯' });
  await club.play(
    TT,
    ['asha', 'ben'],
    [...points('ABB'), { type: 'undo' }, ...points('A'.repeat(10))],
  );
  await club.play(QUICK, ['guest1', 'guest2'], [final(11, 4)]);
  await club.play(QUICK, ['sam1', 'sam2'], [final(12, 14)]);
  await club.play(QUICK, ['sam3', 'guest1'], [final(11, 9)]);
  await club.play(QUICK, ['removed', 'asha'], [final(11, 2)]);
  await club.play(QUICK, ['deleted', 'left'], [final(11, 6)]);
  for (const scoreB of [3, 7, 13]) {
    await club.play(QUICK, ['asha', 'ben', 'chen', 'deleted'], [final(11, scoreB)]);
    await club.play(QUICK, ['sam2', 'guest3', 'removed', 'asha'], [final(11, scoreB)]);
  }
  const doubles = [...coins('A1', 5), ...coins('A2', 3), ...coins('B2', 5), ...end('B2', 'A')];
  await club.play(ADVANCE, ['asha', 'sam1', 'ben', 'chen'], doubles);
  const flower = { ...SIMPLE, format: 'pts29', carromVariant: 'flower' };
  await club.play(
    flower,
    ['deleted', 'chen'],
    [...board('A1', 'A', 12), ...board('none', 'B', 0), ...board('B1', 'A', 20)],
  );
  await club.play(TT, ['chen', 'guest3'], points('AAB'));
  await club.close();
  await club.add(QUICK, ['ben', 'guest2'], [final(11, 8)]);

  await release.startAt('2026-12-30T19:00:00Z');
  await rename('sam1', 'Samir');
  await club.open('2026-12-30', members.toReversed(), { guest1: 'Sam', guest2: 'Ben' });
  await rename('chen', 'Asha');
  const bestOf3 = { ...QUICK, bestOf: 3 };
  const wrong = await club.play(bestOf3, ['ben', 'asha'], [final(11, 5), final(11, 7)]);
  await club.correct(wrong, [final(11, 5), final(7, 11), final(10, 12)]);
  const advance = [...coins('A1', 8), ...coins('B1', 5), ...end('A1', 'A')];
  await club.correct(await club.play(ADVANCE, ['sam2', 'sam3'], advance), board('B1', 'A', 8));
  await club.setVoid(await club.play(QUICK, ['asha', 'ben'], [final(11, 0)]), true);
  const restored = await club.play(SIMPLE, ['removed', 'guest1'], board('B1', 'B', 7));
  for (const voided of [true, false]) await club.setVoid(restored, voided);
  await club.play(TT, ['sam1', 'chen'], [...points('BBBA'), { type: 'abandon' }]);
  const givenUp = await club.play(TT, ['left', 'guest2'], [...points('B'), { type: 'abandon' }]);
  await club.correct(givenUp, [final(9, 11)]);
  const added = await club.add(SIMPLE, ['asha', 'sam1'], board('A1', 'A', 9));
  await club.correct(added, board('none', 'B', 4));
  await club.close();
  // Left open, for the server to close after its 12 hours.
  await office.open('2026-12-30', ['asha', 'ben', 'sam2']);
  await office.play(QUICK, ['asha', 'ben'], [final(3, 11)]);

  await release.startAt('2027-01-06T19:00:00Z');
  await club.staff('DELETE', `/members/${idOf('removed')}`);
  await release.call('left', 'POST', `/api/clubs/${club.id}/leave`);
  await release.call('deleted', 'DELETE', '/api/me');
  await club.ask('pending');
  await club.staff('PATCH', `/members/${idOf('asha')}`, { role: 'staff' });
  await club.staff('PATCH', '', { winnerStays: true, rulesText: 'Two serves each.' });
  await club.staff('POST', '/announcements', { id: randomUUID(), body: 'Finals!', pinned: true });
  await casual('asha', QUICK, ['Me', 'Ben'], [final(11, 9)]);
  await casual('asha', QUICK, ['ben', 'Me'], [final(11, 1)]);
  await casual('asha', QUICK, ['Mum', 'Dad'], [final(11, 3)]);
  for (const winner of 'ABA') {
    await casual('asha', SIMPLE, ['Mum', 'Me', 'Sam', 'Sam'], board('A2', winner, 6));
  }
  await casual('asha', TT, ['Me', 'Dad'], points('AB'));

  const tonight = ['asha', 'ben', 'chen', 'sam1', 'sam2', 'sam3'];
  await club.open('2027-01-06', tonight, { guest1: 'Kim', guest2: 'kim', guest3: 'Kim' });
  await club.checkOut('guest2');
  await club.play(QUICK, ['sam2', 'guest3'], [final(11, 5)], 1);
  const liveId = await club.play(TT, ['asha', 'ben'], points('AAA'));
  await club.play(ADVANCE, ['chen', 'sam1'], coins('B1', 2));
  await club.queue('tt', ['guest1']);
  await club.queue('tt', ['sam3', 'guest3']);

  const mine = ['', '/stats', '/matches'].map((page) => `/api/me${page}`);
  for (const who of ['asha', 'chen', 'sam1', 'sam2', 'removed', 'left', 'pending']) {
    for (const path of ['/api/clubs', ...mine]) reads.push([who, path]);
  }
  for (const page of ['live-matches', 'matches?sport=carrom', `matches?playerId=${idOf('ben')}`]) {
    reads.push(['asha', `/api/me/${page}`]);
  }
  for (const page of ['', '/members']) reads.push(['ben', `/api/clubs/${club.id}${page}`]);
  return { reads, clubId: club.id, liveId };
}
