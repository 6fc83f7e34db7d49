import {normalizeAzimuth} from '@/domain/geodesy';
import {
  type Course,
  convertAzimuthToQuadrant,
  convertQuadrantToAzimuth,
  reverseBearing,
} from '@/domain/lot';

/** Returns a number in [0, 1). */
type Random = () => number;

type DigitMutation = (digits: string, random: Random) => string;

function pickIndex(length: number, random: Random): number {
  return Math.floor(random() * length);
}

const substituteDigit: DigitMutation = (digits, random) => {
  const index = pickIndex(digits.length, random);
  const digit = (Number(digits[index]) + 1 + pickIndex(9, random)) % 10;
  return digits.slice(0, index) + String(digit) + digits.slice(index + 1);
};

const transposeDigits: DigitMutation = (digits, random) => {
  const index = pickIndex(digits.length - 1, random);
  return (
    digits.slice(0, index) +
    digits.charAt(index + 1) +
    digits.charAt(index) +
    digits.slice(index + 2)
  );
};

function mutateDistance(
  {bearingDeg, distance}: Course,
  mutate: DigitMutation,
  random: Random,
): Course {
  const centimetres = String(Math.round(distance * 100)).padStart(3, '0');
  return {
    bearingDeg,
    distance: Number(mutate(centimetres, random)) / 100 || distance,
  };
}

/** Mutates the degrees and minutes. An out-of-range result, which needs no search, leaves the course unchanged. */
function mutateBearing(
  course: Course,
  mutate: DigitMutation,
  random: Random,
): Course {
  const {quadrant, angleDeg} = convertAzimuthToQuadrant(course.bearingDeg);
  const totalSeconds = Math.round(angleDeg * 3600);
  const written =
    Math.floor(totalSeconds / 3600) * 100 +
    (Math.floor(totalSeconds / 60) % 60);
  const digits = mutate(String(written).padStart(4, '0'), random);
  const minutes = Number(digits.slice(2));
  const mutatedDeg =
    Number(digits.slice(0, 2)) + minutes / 60 + (totalSeconds % 60) / 3600;
  return minutes >= 60 || mutatedDeg > 90
    ? course
    : {
        bearingDeg: convertQuadrantToAzimuth({quadrant, angleDeg: mutatedDeg}),
        distance: course.distance,
      };
}

/** Each returns what a copyist writes in place of one course. */
const MUTATIONS = {
  northSouth: ({bearingDeg, distance}) => [
    {bearingDeg: normalizeAzimuth(180 - bearingDeg), distance},
  ],
  eastWest: ({bearingDeg, distance}) => [
    {bearingDeg: normalizeAzimuth(360 - bearingDeg), distance},
  ],
  reversedLine: ({bearingDeg, distance}) => [
    {bearingDeg: reverseBearing(bearingDeg), distance},
  ],
  bearingDigit: (course, random) => [
    mutateBearing(course, substituteDigit, random),
  ],
  bearingTransposition: (course, random) => [
    mutateBearing(course, transposeDigits, random),
  ],
  distanceDigit: (course, random) => [
    mutateDistance(course, substituteDigit, random),
  ],
  distanceTransposition: (course, random) => [
    mutateDistance(course, transposeDigits, random),
  ],
  decimalPoint: ({bearingDeg, distance}, random) => [
    {bearingDeg, distance: random() < 0.5 ? distance * 10 : distance / 10},
  ],
  repeatedCourse: course => [course, course],
  missingCourse: () => [],
} satisfies Record<string, (course: Course, random: Random) => Course[]>;

type PlantedKind = keyof typeof MUTATIONS;

export const PLANTED_KINDS = Object.keys(MUTATIONS) as PlantedKind[];

/** Miscopies one random course. The error may be too small to fail closure. */
export function plantError(
  courses: readonly Course[],
  kind: PlantedKind,
  random: Random,
) {
  const mutatedIndex = pickIndex(courses.length, random);
  return {
    courses: courses.flatMap((course, index) =>
      index === mutatedIndex ? MUTATIONS[kind](course, random) : course,
    ),
    courseIndex: kind === 'repeatedCourse' ? mutatedIndex + 1 : mutatedIndex,
  };
}
