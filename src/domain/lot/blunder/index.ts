export * from './classifyCandidates';
export * from './corrections';
export * from './findBlunderCandidates';
export type {BlunderCandidate, BlunderKind} from './types';
