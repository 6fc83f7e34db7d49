export * from './traverse';
export * from './types';
