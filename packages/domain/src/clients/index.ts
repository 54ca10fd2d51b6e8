export * from './matching';
export * from './schemas';
export * from './totals';
