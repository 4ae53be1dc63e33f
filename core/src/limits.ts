/** Stated limits. The sizes and counts sit well above real use. */
export const LIMITS = {
  clubNameMin: 2,
  clubName: 40,
  personName: 30,
  stationLabel: 20,
  stationsPerSport: 30,
  announcement: 1000,
  rulesText: 10_000,
  score: 999,
  bodyBytes: 256 * 1024,
  eventsPerBatch: 1000,
  messageBytes: 8 * 1024,
  eventsPerMatch: 10_000,
  entriesPerResult: 400,
  checkInsPerNight: 1000,
  clubsPerAccount: 100,
  announcementsListed: 500,
} as const;

export const SESSION_HOURS = 12;
export const STATION_HOLD_MS = 60_000;
export const WINNER_STAYS_SECONDS = 10;
