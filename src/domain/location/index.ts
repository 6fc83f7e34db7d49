export * from './fixText';
