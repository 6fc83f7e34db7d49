export * from './bounds';
export * from './cellRange';
export * from './contentSecurity';
export * from './messages';
export * from './zoom';
