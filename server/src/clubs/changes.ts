export * from '../live/changes';
