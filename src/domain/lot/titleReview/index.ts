export * from './computeReview';
export * from './createStatedTiePoint';
export * from './reviewRows';
export * from './reviewState';
export * from './tiePointSuggestions';
export * from './correctionSchemas';
