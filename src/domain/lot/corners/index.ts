export * from './cornerText';
