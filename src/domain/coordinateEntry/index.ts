export * from './angleEntry';
export * from './coordinateEntry';
export * from './readEntry';
