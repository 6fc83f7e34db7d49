export {isReadableCourse} from './assemble/createCourse';
export * from './parseTechnicalDescription';
export type {
  DescriptionWarning,
  ParsedCourse,
  ParsedDescription,
  ParsedLot,
  ParsedTie,
  TextSpan,
} from './types';
export {splitExcerpt} from './splitExcerpt';
