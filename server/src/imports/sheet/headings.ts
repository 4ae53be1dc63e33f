import type { Side } from '@club-scoreboard/core';

import { plain } from './cells';

/** Words of headings, by what they suggest. The cells below decide what a column is. */
const WORDS = {
  date: 'date day when played timestamp datetime created night datum tag fecha dia data jour dato tarih дата 日期 日付 तारीख दिनांक',
  time: 'time start started end ended duration length clock hour zeit uhrzeit hora heure tijd',
  person:
    'player players name names p partner teammate opponent opp challenger competitor athlete user spieler gegner joueur jugador jogador giocatore speler spelare spiller gracz игрок',
  team: 'team teams pair pairs side t doubles mannschaft paar doppel equipe equipo pareja dupla squadra',
  winner:
    'winner winners winning won win w victor beat champion gewinner sieger gagnant vainqueur ganador vencedor vincitore winnaar vinnare vinner vinder zwyciezca победитель 胜者 勝者 विजेता',
  loser:
    'loser losers looser losing lost lose loss l defeated beaten runner verlierer perdant perdedor perdente verliezer forlorare taper taber przegrany 负者 敗者',
  score:
    'score scores points pts point result results goals punkte ergebnis resultat resultado puntos pontos punti punten uitslag poang wynik счет 比分 得分',
  game: 'game games set sets g s leg frame board boards spiel satz satze manche juego',
  queen: 'queen red rani',
  /** Text about a match, and not who played it. */
  detail:
    'venue location place city note notes comment comments remark remarks umpire referee ref scorer marker recorded entered submitted reported round stage phase event tournament competition league season group division category table court club school office department country nation nationality assoc association noc gender hand serve server served serving service toss break colour color type format mode status email mail url link weekday',
  /** Numbers that are not a score. */
  figure:
    'id no nr num number index idx row sl sr serial rating ratings elo ttr rank ranking seed margin diff difference delta change before after handicap age odds probability streak week year month minutes aces errors fouls',
};

export type Hint = keyof typeof WORDS;

const HINTS = new Map(
  Object.entries(WORDS).flatMap(([hint, words]) =>
    words.split(' ').map((word) => [plain(word), hint as Hint] as const),
  ),
);

function sidesOf(sideA: string, sideB: string): Map<string, Side> {
  const entries = (words: string, side: Side): [string, Side][] =>
    words.split(' ').map((word) => [word, side]);
  return new Map([...entries(sideA, 'A'), ...entries(sideB, 'B')]);
}

const SIDE_WORDS = sidesOf(
  'home left my me us for challenger heim local casa domicile thuis hemma',
  'away right opponent opponents opp their them against visitor visitors guest defender gast gegner visitante exterieur uit borta',
);
// H and F come first in H/A and F/A, whose A is not side A.
const SIDE_MARKS = sidesOf('a 1 one first i h f', 'b 2 two second ii');

export interface Heading {
  text: string;
  words: string[];
  hints: Set<Hint>;
  /** What is left without its sides and numbers: the same for "Home player 1" and "Away player 2". */
  stem: string;
}

function isMarker(word: string): boolean {
  const hint = HINTS.get(word);
  if (hint === 'winner' || hint === 'loser') return true;
  return /^\d+$|^[a-dxy]$/.test(word) || SIDE_WORDS.has(word) || SIDE_MARKS.has(word);
}

export function readHeading(text: string): Heading {
  const spaced = text.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu, ' ');
  const words =
    plain(spaced)
      .replace('#', ' no ')
      .replace(/(player|winner|loser|score(?!r)|team(?!mate)|home|away)s?(?![ce])/g, ' $& ')
      .match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
  return {
    text,
    words,
    hints: new Set(words.flatMap((word) => HINTS.get(word) ?? [])),
    stem: words.filter((word) => !isMarker(word)).join(' '),
  };
}

export function suggests({ hints }: Heading, ...wanted: Hint[]): boolean {
  return wanted.some((hint) => hints.has(hint));
}

export function isHeadingWord(text: string): boolean {
  const { words } = readHeading(text);
  // One letter may be somebody's initial.
  return (
    /^[pt] ?\d$/i.test(text) ||
    words.some((word) => word.length > 2 && (HINTS.has(word) || SIDE_WORDS.has(word)))
  );
}

function firstIn(sides: Map<string, Side>, words: string[]): Side | undefined {
  return words.map((word) => sides.get(word)).find(Boolean);
}

/** Ways in which words name a side, the surest first. */
export const SIDE_READINGS: ((words: string[]) => Side | undefined)[] = [
  (words) => firstIn(SIDE_WORDS, words),
  (words) => {
    const team = words.findIndex((word) => HINTS.get(word) === 'team');
    const marker = team < 0 ? '' : (words[team + 1] ?? '');
    return SIDE_MARKS.get(marker);
  },
  (words) => firstIn(SIDE_MARKS, words),
];

export function sideIn(words: string[]): Side | undefined {
  return SIDE_READINGS.map((read) => read(words)).find(Boolean);
}

/** "2" for "Home set 2". */
export function gameNumberIn({ words }: Heading): string | undefined {
  return words.find(
    (word, index) => /^\d+$/.test(word) && HINTS.get(words[index - 1] ?? '') === 'game',
  );
}

/** The words of `heading` that `other` lacks: "2" for "Set 1 P2" beside "Set 1 P1". */
export function ownWords(heading: Heading, other: Heading): string[] {
  const words = [...heading.words];
  for (const word of other.words) {
    if (words.includes(word)) words.splice(words.indexOf(word), 1);
  }
  return words;
}
