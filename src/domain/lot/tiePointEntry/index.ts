export * from './tiePointEntry';
