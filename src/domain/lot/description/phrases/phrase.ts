import type {Token, TokenRange} from '../tokenize/token';
import type {Reading} from '../types';

/** `N. 45 deg. 30' E.`; the value is an azimuth from north, in degrees. */
export interface BearingPhrase extends TokenRange, Reading {
  kind: 'bearing';
  /** The digits of the degrees, minutes and seconds, as far as they are written. */
  fields: readonly string[];
  /** The azimuth of a second reading, if the notation is ambiguous. */
  alternative?: number;
}

export type BearingReader = (first: Token) => BearingPhrase | null;

/** `25.00 m.`; the value is in metres. */
export interface DistancePhrase extends TokenRange, Reading {
  kind: 'distance';
  hasUnit: boolean;
  /** The number as written, without its unit. */
  figureText: string;
  /** True in a run of distances that follows a run of bearings. */
  isColumnCell?: boolean;
}

/** `3-4` before a table row. A plain row number has no `toCorner`. */
export interface LabelPhrase extends TokenRange {
  kind: 'label';
  fromCorner: number;
  toCorner: number | null;
}

/** `to point 4`, `to the point of beginning`. */
export interface DestinationPhrase extends TokenRange {
  kind: 'destination';
  corner: number | null;
  isBeginning: boolean;
}

/** A word that gives the text its structure. `tie` introduces a tie line. */
export interface MarkerPhrase extends TokenRange {
  kind: 'beginning' | 'tie' | 'from' | 'thence' | 'containing';
}

export type Phrase =
  | BearingPhrase
  | DistancePhrase
  | LabelPhrase
  | DestinationPhrase
  | MarkerPhrase;
