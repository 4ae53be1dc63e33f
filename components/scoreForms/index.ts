export { GameForm } from './GameForm';
export { RETIRED_NEEDED, valuesOf, WINNER_NEEDED, type GameValues } from './gameValues';
export { numberOptions, QUEEN_LABEL, queenOptions, USUAL_BOARD_POINTS } from './options';
export { QuickScoreForm, type Scores } from './QuickScoreForm';
export { ResultEditor } from './ResultEditor';
export { SimpleBoardForm, type BoardEntry } from './SimpleBoardForm';
