export * from './availability';
export * from './cancelling';
export * from './closing';
export * from './difference';
export * from './lineUp';
export * from './names';
export * from './updates';
