export * from './fixtures';
export * from './nextFixture';
export * from './table';
export * from './wording';
