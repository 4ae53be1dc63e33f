export { GameForm } from './GameForm';
export { RETIRED_NEEDED, valuesOf, WINNER_NEEDED, type GameValues } from './gameValues';
export { numberOptions, QUEEN_LABEL, queenOptions, USUAL_BOARD_POINTS } from './options';
export { ResultEditor } from './ResultEditor';
