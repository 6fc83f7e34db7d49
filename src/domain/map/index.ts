export * from './bounds';
export * from './cellRange';
export * from './messages';
