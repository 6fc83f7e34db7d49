export * from './chordDistance';
export {createMonumentKey, createNaturalSortKey, createPlaceKey} from './keys';
export * from './places';
export * from './pointFilter';
export * from './pointText';
export * from './searchQuery';
export {createSearchKeyBuilder} from './searchText';
export {tokenizeText} from './tokens';
