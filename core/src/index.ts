export * from './api';
export * from './groups';
export * from './limits';
export * from './match';
export * from './night';
export * from './players';
export * from './records';
export * from './text';
