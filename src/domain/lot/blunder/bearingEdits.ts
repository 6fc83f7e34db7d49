import {normalizeAzimuth} from '@/domain/geodesy';

import {formatBearing, reverseBearing} from '../traverse';
import type {Course} from '../types';
import {
  type TextEdit,
  listSubstitutions,
  listTranspositions,
} from './digitEdits';
import type {BlunderKind, CourseEdit} from './types';

/** A bearing's text, where azimuth = `originDeg` + `sign` × the angle in `text`. */
interface WrittenBearing {
  text: string;
  originDeg: number;
  sign: number;
  maxAngleDeg: number;
}

/** A text without quadrant letters is an azimuth, from north or from south. */
const ANGLE_CONVENTIONS = [
  {pattern: /^\W*N.*E(ast)?\W*$/i, originDeg: 0, sign: 1, maxAngleDeg: 90},
  {pattern: /^\W*S.*E(ast)?\W*$/i, originDeg: 180, sign: -1, maxAngleDeg: 90},
  {pattern: /^\W*S.*W(est)?\W*$/i, originDeg: 180, sign: 1, maxAngleDeg: 90},
  {pattern: /^\W*N.*W(est)?\W*$/i, originDeg: 0, sign: -1, maxAngleDeg: 90},
  {pattern: /^[\d\W]+$/, originDeg: 0, sign: 1, maxAngleDeg: 360},
  {pattern: /^[\d\W]+$/, originDeg: 180, sign: 1, maxAngleDeg: 360},
];

const ANGLE_TOLERANCE_DEG = 1e-5;

/** Returns `leftDeg` − `rightDeg` in [−180, 180). */
export function subtractAngles(leftDeg: number, rightDeg: number): number {
  return normalizeAzimuth(leftDeg - rightDeg + 180) - 180;
}

function extractNumbers(text: string): number[] {
  return (text.match(/\d+(?:\.\d+)?/g) ?? []).map(Number);
}

/** Unlike `parseBearing`, this accepts out-of-range fields, which a wrong digit can cause. */
function parseLiteralAngle(text: string): number {
  return extractNumbers(text).reduceRight(
    (fraction, field) => field + fraction / 60,
    0,
  );
}

function matchConvention(
  text: string,
  bearingDeg: number,
): WrittenBearing | null {
  const angleDeg = parseLiteralAngle(text);
  const convention = ANGLE_CONVENTIONS.find(
    ({pattern, originDeg, sign}) =>
      pattern.test(text) &&
      Math.abs(subtractAngles(originDeg + sign * angleDeg, bearingDeg)) <
        ANGLE_TOLERANCE_DEG,
  );
  return convention ? {text, ...convention} : null;
}

/** Rewrites 60°20′ as 59°80′. */
function borrowDegree(text: string): string {
  return text.replace(
    /(\d\d)°([0-3]\d)/,
    (_match, degrees, minutes) =>
      `${String(Number(degrees) - 1).padStart(2, '0')}°${Number(minutes) + 60}`,
  );
}

/** Returns each text that the title may have for this bearing. */
function listWrittenBearings({
  bearingDeg,
  bearingText,
}: Course): WrittenBearing[] {
  // Padding the degrees makes a dropped first digit a substitution.
  const written =
    bearingText &&
    matchConvention(bearingText.replace(/^\D*(?=\d(?!\d))/, '$&0'), bearingDeg);
  if (written) {
    return [written];
  }
  // An azimuth alone does not show whether the minutes were written as 60 or more.
  const text = formatBearing(bearingDeg);
  return Array.from(new Set([text, borrowDegree(text)])).flatMap(
    variant => matchConvention(variant, bearingDeg) ?? [],
  );
}

/** `targetBearingDeg` is the azimuth that would close the lot best. */
export function listAngleEdits(
  course: Course,
  targetBearingDeg: number,
): CourseEdit[] {
  return listWrittenBearings(course).flatMap(
    ({text, originDeg, sign, maxAngleDeg}) => {
      const target = {
        value:
          parseLiteralAngle(text) +
          sign * subtractAngles(targetBearingDeg, course.bearingDeg),
        parseValue: parseLiteralAngle,
      };

      function createEdits(kind: BlunderKind, edits: TextEdit[]): CourseEdit[] {
        return edits.flatMap(({text: bearingText, weight}) => {
          const angleDeg = parseLiteralAngle(bearingText);
          if (
            angleDeg > maxAngleDeg ||
            extractNumbers(bearingText)
              .slice(1)
              .some(field => field >= 60)
          ) {
            return [];
          }
          const bearingDeg = normalizeAzimuth(originDeg + sign * angleDeg);
          return {
            kind,
            weight,
            course: {bearingDeg, bearingText, distance: course.distance},
          };
        });
      }

      return [
        ...createEdits('bearingDigit', listSubstitutions(text, target)),
        ...createEdits('bearingTransposition', listTranspositions(text)),
      ];
    },
  );
}

export function listQuadrantEdits({
  bearingDeg,
  distance,
}: Course): CourseEdit[] {
  function createEdit(kind: BlunderKind, azimuthDeg: number): CourseEdit {
    return {
      kind,
      weight: 1,
      course: {bearingDeg: normalizeAzimuth(azimuthDeg), distance},
    };
  }

  return [
    createEdit('northSouth', 180 - bearingDeg),
    createEdit('eastWest', 360 - bearingDeg),
    createEdit('reversedLine', reverseBearing(bearingDeg)),
  ];
}
