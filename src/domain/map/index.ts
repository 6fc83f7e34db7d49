export * from './bounds';
export * from './cellRange';
export * from './contentSecurity';
export * from './mergeCells';
export * from './messages';
export * from './zoom';
