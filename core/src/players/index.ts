export * from './nameList';
export * from './names';
