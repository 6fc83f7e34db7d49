import fc from 'fast-check';

import {formatBearing} from './formatBearing';
import {parseBearing} from './parseBearing';

const ANGLE_DEG = 45 + 30 / 60 + 15 / 3600;

describe('parseBearing', () => {
  it.each([
    [`N 45°30'15" E`, ANGLE_DEG],
    ['N 45°30′15″ E', ANGLE_DEG],
    ['N 45º30’15” E', ANGLE_DEG],
    ["N45˚30´15''E", ANGLE_DEG],
    ['N 45:30:15 E', ANGLE_DEG],
    ['N 45.30.15 E', ANGLE_DEG],
    ['s45d30m15sw', 180 + ANGLE_DEG],
    ['South 45 degrees, 30 minutes, 15 seconds East', 180 - ANGLE_DEG],
    ["N. 45 deg. 30' E.", 45.5],
    ['n45-30e', 45.5],
    ['N-45–30-W', 314.5],
    ['\tN\u00a045  30 E\n', 45.5],
    ["N 45o 30' E", 45.5],
    ['N 45*30 E', 45.5],
    ["N. 45°. 30' E.", 45.5],
    ['North 45 degrees and 30 minutes East', 45.5],
    ['N 45 E', 45],
    ['N.45 E.', 45],
    ['N 45.5 E', 45.5],
    ['N 45,5 E', 45.5],
    ["SW 45°30'", 225.5],
    ['N 90 W', 270],
    ['N 0 W', 0],
    ['Due South', 180],
    ['due w.', 270],
    ['EAST', 90],
    ['135', 135],
    ['135.5°', 135.5],
    ['135-30', 135.5],
    ['45d30m15s', ANGLE_DEG],
    ['Az. 270', 270],
    ['360', 0],
  ])('reads %j', (text, expectedDeg) => {
    expect(parseBearing(text)).toEqual({
      bearingDeg: expect.closeTo(expectedDeg, 10),
    });
  });

  it.each([
    ['N 91 E', /90°/],
    [`N 90°00'01" E`, /90°/],
    ['N 45 60 E', /Minutes must be below 60/],
    ['N 45 30 60 E', /Seconds must be below 60/],
    ['N 45.5 30 E', /Degrees must be a whole number/],
    ['N 45 S', /N or S/],
    ['E 45 N', /N or S/],
    ['N 45 X', /E or W/],
    ['N 45', /E or W/],
    ['45 E', /N or S/],
    ['N -45 E', /negative/],
    ['361', /360°/],
    ['-10', /negative/],
    ['.5', /like/],
    ['N 45°15" E', /like/],
    ['N 45 30 15 10 E', /like/],
    ["N 45.30' E", /like/],
    ['N 45 E 20', /like/],
    ['NE', /like/],
    ['  ', /Enter a bearing/],
  ])('rejects %j and names the cause', (text, expectedError) => {
    expect(parseBearing(text)).toEqual({
      error: expect.stringMatching(expectedError),
    });
  });

  it('reads back every formatted bearing', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 0, max: 360 * 360_000 - 1}),
        centiseconds => {
          const bearingDeg = centiseconds / 360_000;
          expect(parseBearing(formatBearing(bearingDeg))).toEqual({
            bearingDeg: expect.closeTo(bearingDeg, 10),
          });
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  });

  it('returns an error or an azimuth in [0, 360) for any text', () => {
    const unit = fc.constantFrom(...`NSEWdms0123456789 .,-°'"`);
    fc.assert(
      fc.property(fc.string({unit}), text => {
        const result = parseBearing(text);
        return (
          'error' in result ||
          (result.bearingDeg >= 0 && result.bearingDeg < 360)
        );
      }),
      {seed: 2, numRuns: 5000},
    );
  });
});
