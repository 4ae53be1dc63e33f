export * from './leaderboard';
export * from './merging';
export * from './nameList';
export * from './names';
export * from './periods';
