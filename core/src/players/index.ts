export * from './leaderboard';
export * from './nameList';
export * from './names';
export * from './periods';
