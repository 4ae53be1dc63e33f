export * from './outcome';
export * from './rules';
