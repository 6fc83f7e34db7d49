export * from './conversion';
export * from './converterEntry';
export * from './pointEntry';
