export * from './blunder';
export * from './description';
export * from './traverse';
export * from './types';
