export { QUEEN_LABEL, queenOptions } from './queenOptions';
export { QuickScoreForm, type Scores } from './QuickScoreForm';
export { SimpleBoardForm, WINNER_NEEDED, type BoardEntry } from './SimpleBoardForm';
