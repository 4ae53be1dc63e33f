import { describe, expect, test } from 'vitest';

import { readDate } from './dates';
import { readSheet } from './readSheet';
import { rowsOf, told } from '../testing/sheets';

async function read(text, answers = {}) {
  const { results, skipped } = await readSheet(rowsOf(text), { sport: 'tt', ...answers });
  return [...results.map(told), ...skipped.map(({ row, reason }) => `${row}: ${reason}`)];
}

const SINGLES = ['Ira beat Jo 11-7', 'Kim beat Ira 12-10'];
const DATED = SINGLES.map((result) => `2025-03-14 ${result}`);
const THREE_GAMES = ['Ira beat Jo 11-7 9-11 11-5', 'Kim beat Ira 12-10 11-3'];
const NO_SCORES = ['Ira beat Jo', 'Kim beat Ira'];
const DOUBLES = ['Ira+Jo beat Kim+Lu 21-17', 'Jo+Lu beat Ira+Kim 21-19'];

// prettier-ignore
const LAYOUTS = [
  ['scores after the names', SINGLES, `Player 1|Player 2|Score 1|Score 2
    Ira|Jo|11|7
    Ira|Kim|10|12`],
  ['scores between the names', SINGLES, `Home|||Away
    Ira|11|7|Jo
    Ira|10|12|Kim`],
  ['a score beside each name, and no header', SINGLES, `Ira|11|Jo|7
    Ira|10|Kim|12`],
  ['columns for "vs" and a dash', SINGLES, `Ira|vs|Jo|11|-|7
    Ira|vs|Kim|10|-|12`],
  ['scores in the other order than the names', SINGLES, `home|away|away_pts|home_pts
    Ira|Jo|7|11
    Ira|Kim|12|10`],
  ['a language that it does not know', DATED, `Päivä|Koti|Vieras|Vieras pisteet|Koti pisteet
    14.3.2025|Ira|Jo|7|11
    14.3.2025|Ira|Kim|12|10`],
  ['a title, row numbers, ratings and a margin', DATED, `Office ladder

    Updated|2025-04-01
    #|Date|Time|Table|P1|P1 Elo|P2|P2 Elo|P1 Score|P2 Score|Margin|Notes
    1|2025-03-14|12:30|2|Ira|950|Jo|980|11|7|4|Close one
    2|2025-03-14|12:45|1|Ira|966|Kim|900|10|12|2|`],
  ['row numbers, a time and a venue, and no header', DATED, `1|2025-03-14|19:30|Hall|Ira|Jo|11|7
    2|2025-03-14|19:45|Hall|Ira|Kim|10|12`],
  ['a database dump', DATED, `id|createdAt|winnerId|winnerName|loserId|loserName|winnerScore|loserScore
    7|2025-03-14T23:30:00-05:00|1|Ira|2|Jo|11.0|7.0
    9|2025-03-14T23:40:00-05:00|3|Kim|1|Ira|12.0|10.0`],
  ['the answers to a form', DATED, `Timestamp|Email Address|Your name|Opponent|Your score|Opponent's score
    3/14/2025 13:05:09|ira@example.org|Ira|Jo|11|7
    3/14/2025 13:25:41|ira@example.org|Ira|Kim|10|12`],
  ['teams beside the players', SINGLES, `Home team|Away team|Home player|Away player|Result
    Owls|Hawks|Ira|Jo|11:7
    Hawks|Owls|Kim|Ira|12:10`],
  ['an umpire and a first server', SINGLES, `First server|Umpire|A|B|Score
    Jo|Kim|Ira|Jo|11–7
    Ira|Jo|Ira|Kim|10–12`],
  ['a winner and a loser beside the sides', SINGLES, `Ira|Jo|11|7|Ira|Jo
    Ira|Kim|10|12|Kim|Ira`],
  ['the winner first of all', SINGLES, `Winner|Player 1|Player 2|Winning score|Losing score
    Ira|Ira|Jo|11|7
    Kim|Ira|Kim|12|10`],
  ['the loser before the winner', SINGLES, `Loser|Winner|Score
    Jo|Ira|7-11
    Ira|Kim|10-12`],
  ['both sides in one cell', SINGLES, `Round|Match|Score
    Semi-final|Ira vs Jo|11 - 7
    Final|Ira v. Kim|10 - 12`],
  ['a column for each player', DATED, `Date|Ira|Jo|Kim
    14 Mar 2025|11|7|
    14 Mar 2025|10||12`],
  ['a header that comes again', SINGLES, `Winner|Loser|Score
    Ira|Jo|11-7
    Winner|Loser|Score
    Kim|Ira|12-10`],
  ['a pair of columns for each game', THREE_GAMES, `A|B|G1 A|G1 B|G2 A|G2 B|G3 A|G3 B
    Ira|Jo|11|7|9|11|11|5
    Ira|Kim|10|12|3|11|0|0`],
  ["all of one side's games, then the other's", THREE_GAMES, `p1|p2|p1_g1|p1_g2|p1_g3|p2_g1|p2_g2|p2_g3
    Ira|Jo|11|9|11|7|11|5
    Ira|Kim|10|3||12|11|`],
  ['games won and totals beside the games', THREE_GAMES, `A|B|Sets A|Sets B|A1|B1|A2|B2|A3|B3|Total A|Total B
    Ira|Jo|2|1|11|7|9|11|11|5|31|23
    Ira|Kim|0|2|10|12|3|11|-|-|13|23`],
  ['headings over merged cells', THREE_GAMES, `||Game 1||Game 2||Game 3
    Home|Away|H|A|H|A|H|A
    Ira|Jo|11|7|9|11|11|5
    Ira|Kim|10|12|3|11`],
  ['games by winner and loser', THREE_GAMES, `Winner|Loser|W1|L1|W2|L2|W3|L3|Wsets|Lsets
    Ira|Jo|11|7|9|11|11|5|2|1
    Kim|Ira|12|10|11|3|||2|0`],
  ['games with no header', THREE_GAMES, `1|Ira|Jo|11|7|9|11|11|5
    2|Ira|Kim|10|12|3|11`],
  ['a cell for each game', THREE_GAMES, `Home|Away|1|2|3|Result
    Ira|Jo|11-7|9-11|11-5|2-1
    Ira|Kim|10-12|3-11||0-2`],
  ['games won before the games', THREE_GAMES, `Ira|Jo|2:1 (11:7 9:11 11:5)
    Ira|Kim|0:2 (10:12 3:11)`],
  ['a column of W and L', NO_SCORES, `Name|Opponent|Result
    Ira|Jo|W
    Ira|Kim|L`],
  ['the winner as a number', NO_SCORES, `Player 1|Player 2|Winner
    Ira|Jo|1
    Ira|Kim|2`],
  ['the winner as a heading', NO_SCORES, `Red|Blue|Winner
    Ira|Jo|red
    Ira|Kim|Blue`],
  ['a winner column and no header', NO_SCORES, `Ira|Jo|Ira
    Ira|Kim|Kim`],
  ['a word between the names', NO_SCORES, `Ira|beat|Jo
    Ira|lost to|Kim`],
  ['two names alone', NO_SCORES, `Ira|Jo
    Kim|Ira`],
  ['sentences', NO_SCORES, `Ira beat Jo
    Kim def. Ira`],
  ['doubles in four columns', DOUBLES, `Player 1|Player 2|Player 3|Player 4|Team 1|Team 2
    Ira|Jo|Kim|Lu|21|17
    Ira|Kim|Jo|Lu|19|21`],
  ['doubles with the partners last', DOUBLES, `Player A|Player B|Partner A|Partner B|Score|Winner
    Ira|Kim|Jo|Lu|21-17|Team A
    Ira|Jo|Kim|Lu|19-21|Team B`],
  ['doubles by team and place', DOUBLES, `t1p1|t1p2|t1score|t2p1|t2p2|t2score|winners
    Ira|Jo|21|Kim|Lu|17|Jo & Ira
    Ira|Kim|19|Jo|Lu|21|Jo/Lu`],
  ['doubles under merged headings', DOUBLES, `Winners||Losers||Score
    Ira|Jo|Kim|Lu|21-17
    Jo|Lu|Ira|Kim|21-19`],
  ['doubles with no header', DOUBLES, `Ira|Jo|21|17|Kim|Lu
    Ira|Kim|19|21|Jo|Lu`],
  ['pairs in one cell', DOUBLES, `Ira and Jo|Kim / Lu|21|17
    Ira+Kim|Jo&Lu|19|21`],
  ['pairs with commas', DOUBLES, `Ira, Jo|Kim, Lu|21|17
    Ira, Kim|Jo, Lu|19|21`],
  ['singles among doubles', ['Ira beat Kim 21-3', DOUBLES[0]], `A1|A2|B1|B2|A|B
    Ira||Kim||21|3
    Ira|Jo|Kim|Lu|21|17`],
  ['surnames first', ['Rao, Ira beat Lee, Jean-Luc 11-7'], `Rao, Ira|Lee, Jean-Luc|11|7`],
  ['names that look like values', ['May beat Nan 11-7', 'April beat 007 11-2'], `Winner|Loser|Score
    May|Nan|11-7
    April|007|11-2`],
  ['only the games won', ['Ira beat Jo 3-1', 'Kim beat Ira 3-2'], `Week|Home|Away|Home sets|Away sets
    1|Ira|Jo|3|1
    1|Ira|Kim|2|3`],
  ["only the losers' points", ['Ira beat Jo 11-7 9-11 12-10'], `Ira|Jo|7, -9, 10`],
  ['scores that are always winner first', Array(3).fill('Jo beat Ira 11-7'), `A|B|Won by|Score
    Ira|Jo|Jo|11-7
    Ira|Jo|Jo|11-7
    Ira|Jo|Jo|11-7`],
  ['a walkover and a retirement', ['Ira beat Jo', 'Kim beat Ira 5-11 2-3'], `Winner|Loser|Score
    Ira|Jo|w/o
    Kim|Ira|5-11, 2-3 ret.`],
];

test.each(LAYOUTS)('reads %s', async (_, expected, text) => {
  expect(await read(text)).toEqual(expected);
});

test('each unsound row is left out with its number and reason', async () => {
  const sheet = `Date|Home|Away|Score|Winner
    2025-03-14|Ira|Jo|11-7|Ira
    2025-03-14|Ira|Jo|11-7|Jo
    2025-03-14|Ira|Jo|11-7|Kim
    2025-03-14|Ira|Jo|Nov-07|Ira
    2025-03-14|Ira|Jo|2025-11-07|Ira

    2025-03-14|Ira|Jo|9-9|
    2025-03-14|Ira|ira|11-7|
    2025-03-14|Ira||11-7|
    2025-03-14|Ira & Jo|Kim|11-7|
    2025-03-14|Ira|Jo||
    2025-03-14|Ira|BYE|11-0|Ira
    2025-02-30|Kim|Jo|11-7|Kim
    2025-03-14|Jo|Kim|eleven|Jo`;
  expect(await read(sheet)).toEqual([
    DATED[0],
    '3: The winner, Jo, contradicts the score',
    '4: The winner, "Kim", is neither player',
    '5: A spreadsheet has turned the score into a date, "Nov-07"',
    '6: A spreadsheet has turned the score into a date, "2025-11-07"',
    '8: The score is level, so it has no winner',
    '9: It names ira twice',
    "10: One side's name is missing",
    '11: It has one player against two',
    '12: It has no score, and names no winner',
    '13: "BYE" is not a player',
    '14: "2025-02-30" is not a date',
    '15: "eleven" is not a score',
  ]);
});

test.each([
  ['standings', 'Rank|Player|Won|Lost\n1|Ira|11|7\n2|Jo|5|9'],
  ['fixtures', 'Date|Home|Away\n2025-03-14|Ira|Jo\n2025-03-14|Kim|Ira'],
  ['a grid', '|Ira|Jo|Kim\nIra||11-7|10-12\nJo|7-11||11-3\nKim|12-10|3-11|'],
  ["one person's diary", 'Date|Opponent|My score|Their score\n2025-03-14|Jo|11|7'],
])('makes no results of %s', async (_, text) => {
  expect((await readSheet(rowsOf(text), { sport: 'tt' })).results).toEqual([]);
});

describe('dates', () => {
  // prettier-ignore
  test.each([
    '2025-03-14', '2025/3/14', '2025. 03. 14.', '20250314', '20250314.0', '14032025', '14/03/2025',
    '3/14/25', '14.03.25', '14-3-2025 19:30', '3/14/2025, 7:30:00 PM', 'Fri 14/03/2025',
    '2025-03-14T23:59:59.999Z', '2025-03-14 00:10:00+05:30', '20250314T193000', '14-Mar-25',
    '14th of March 2025', 'Friday, March 14, 2025', 'Mar. 14 2025', '2025-Mar-14', '14Mar2025',
    'Fri Mar 14 2025 19:30:00 GMT+0100 (CET)', 'Fri Mar 14 19:30:00 UTC 2025', '14. März 2025',
    '14 de marzo de 2025', '14 марта 2025', '2025年3月14日', '१४/०३/२०२५', '45730', '45730.8125',
    '1741980600', '1741980600000',
  ])('%s is 14 March 2025', (cell) => {
    expect(readDate(cell)).toMatchObject({ year: 2025, month: 3, day: 14 });
  });

  async function datesOf(cells, answers) {
    const text = ['Date|Winner|Loser', ...cells.map((cell) => `${cell}|Ira|Jo`)].join('\n');
    const { results } = await readSheet(rowsOf(text), { sport: 'tt', ...answers });
    return results.map(({ date }) => date.iso ?? date.needs.join());
  }

  test.each([
    [['3/4/25', '5/5/25'], {}, ['dates', '2025-05-05']],
    [['3/4/25'], { dates: 'mdy' }, ['2025-03-04']],
    [['3/4/25', '13/4/25'], {}, ['2025-04-03', '2025-04-13']],
    [['3/4/25', '13/4/25', '4/14/25'], {}, ['dates', '2025-04-13', '2025-04-14']],
    [['2025-03-14', ''], {}, ['2025-03-14', 'undated']],
    [['2025-03-14', ''], { undated: '2024-01-01' }, ['2025-03-14', '2024-01-01']],
    [['2025-03-14', ''], { undated: 'above' }, ['2025-03-14', '2025-03-14']],
    [['28 Nov', '9 Jan'], {}, ['year', 'year']],
    [['28 Nov', '9 Jan'], { year: 2024 }, ['2024-11-28', '2025-01-09']],
    [['9 Jan', '28 Nov'], { year: 2024 }, ['2025-01-09', '2024-11-28']],
  ])('%j with %j', async (cells, answers, expected) => {
    expect(await datesOf(cells, answers)).toEqual(expected);
  });

  test('a date may head its night', async () => {
    const text = 'Friday 14 March 2025\nIra|Jo|11-7\n21 March 2025\nKim|Ira|12-10';
    expect(await read(text, { undated: 'above' })).toEqual([DATED[0], `2025-03-21 ${SINGLES[1]}`]);
  });
});
