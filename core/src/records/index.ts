export * from './entries';
export * from './rallies';
export * from './ranking';
export * from './standings';
export * from './wording';
