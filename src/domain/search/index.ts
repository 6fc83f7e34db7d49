export * from './chordDistance';
export {createMonumentKey, createNaturalSortKey, createPlaceKey} from './keys';
export * from './places';
export * from './pointFilter';
export * from './pointText';
export * from './searchQuery';
export {createSearchKeyBuilder} from './searchText';
export {findSurveyNumber} from './surveyNumber';
export {isNumberToken, tokenizeText} from './tokens';
