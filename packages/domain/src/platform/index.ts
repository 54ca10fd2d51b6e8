export * from './charges';
export * from './connection';
export * from './details';
export * from './platforms';
export * from './rental-files';
export * from './reviews';
export * from './sync-runs';
