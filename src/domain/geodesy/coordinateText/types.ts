import type {CoordinateAxis} from '../ranges';

/** The unparsed values of the first position in a text. */
export interface AxisTexts {
  texts: Partial<Record<CoordinateAxis, string>>;
  hasMorePositions: boolean;
}
