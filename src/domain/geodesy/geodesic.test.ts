import {computeDistanceAndAzimuth} from './geodesic';

const MANILA = {latitude: 14.5833, longitude: 120.9794};

test('matches the published line from Flinders Peak to Buninyong', () => {
  const {distance, azimuthDeg} = computeDistanceAndAzimuth(
    {
      latitude: -(37 + 57 / 60 + 3.7203 / 3600),
      longitude: 144 + 25 / 60 + 29.5244 / 3600,
    },
    {
      latitude: -(37 + 39 / 60 + 10.1561 / 3600),
      longitude: 143 + 55 / 60 + 35.3839 / 3600,
    },
  );
  expect(distance).toBeCloseTo(54_972.271, 3);
  expect(azimuthDeg).toBeCloseTo(306 + 52 / 60 + 5.37 / 3600, 5);
});

test('equal positions are 0 m apart', () => {
  expect(computeDistanceAndAzimuth(MANILA, MANILA)).toEqual({
    distance: 0,
    azimuthDeg: 0,
  });
});

test.each([
  [15, 0],
  [14, 180],
])(
  'along the meridian to latitude %d the azimuth is %d°',
  (latitude, expected) => {
    expect(
      computeDistanceAndAzimuth(MANILA, {...MANILA, latitude}).azimuthDeg,
    ).toBe(expected);
  },
);

test('one degree along the equator is 111,319.491 m', () => {
  expect(
    computeDistanceAndAzimuth(
      {latitude: 0, longitude: 120},
      {latitude: 0, longitude: 121},
    ).distance,
  ).toBeCloseTo(111_319.491, 3);
});

test('a nearly antipodal position is about 20,000 km away', () => {
  const {distance} = computeDistanceAndAzimuth(MANILA, {
    latitude: -14.58,
    longitude: -59.1,
  });
  expect(Math.abs(distance - 20_003_000)).toBeLessThan(100_000);
});
