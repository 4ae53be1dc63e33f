import { device } from './device';
import type { DeviceMatch } from './sync/deviceMatch';

export type { DeviceMatch } from './sync/deviceMatch';

export const {
  startCasualMatch,
  startOfflineMatch,
  amendGame,
  deleteGame,
  addToAccount,
  recordAction,
  adoptMatch,
  takeOver,
  goOnFromServer,
  scoreInThisTab,
  forgetMatch,
  sendPending,
  signedOutGamesToOffer,
  answerSignedOutGames,
} = device;

export function getMatch(id: string): DeviceMatch | undefined {
  return device.matches.getState().matches.get(id);
}
