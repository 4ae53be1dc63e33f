export { QUEEN_LABEL, queenOptions } from './queenOptions';
export { QuickScoreForm } from './QuickScoreForm';
export { SimpleBoardForm, WINNER_NEEDED, type BoardEntry } from './SimpleBoardForm';
