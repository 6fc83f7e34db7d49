export * from './stakeOut';
