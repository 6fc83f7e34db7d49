import type {ParsedLot, Reading, TextSpan} from '../types';
import {type DescriptionText, findMatchInSpans} from './excerpts';

type StatedBasis = NonNullable<ParsedLot['bearingBasis']>;

/** Matches "bearings true", "Bearing basis: True", "bearings are referred to true north" and "true bearings". */
function createBasisPattern(basis: StatedBasis): RegExp {
  const subject = String.raw`\b(?:b[a-z]{1,2}rings?|brgs?|azimuths?)`;
  const connector = String.raw`\W{1,30}(?:(?:are|is|were|all|basis|used|refer(?:red)?|based|to|on|the)\W{1,30}){0,4}`;
  return new RegExp(
    String.raw`${subject}${connector}(?!magnetic (?:decl|var))${basis}\b|\b${basis} (?:bearing|azimuth|meridian)`,
    'i',
  );
}

/** Magnetic comes first, so that its warning is never hidden by another statement. */
const BASIS_PATTERNS: readonly [StatedBasis, RegExp][] = [
  ['magnetic', createBasisPattern('magnetic')],
  ['true', createBasisPattern('true')],
  ['grid', createBasisPattern('grid')],
  ['grid', /\bbearings[^.;]{1,80}\b(?:PRS|PTM|PPCS)[^.;]{1,40}\bzone/i],
];

export function readBearingBasis(
  spans: readonly TextSpan[],
  text: DescriptionText,
): Reading<StatedBasis> {
  for (const [value, pattern] of BASIS_PATTERNS) {
    const match = findMatchInSpans(pattern, spans, text);
    if (match && value === 'magnetic') {
      const message =
        'The bearings are magnetic. No declination is applied, so the lot may lie turned from its true position';
      return {
        value,
        warnings: [{kind: 'magneticBearings', message, span: match.span}],
      };
    }
    if (match) {
      return {value, warnings: []};
    }
  }
  return {value: null, warnings: []};
}
