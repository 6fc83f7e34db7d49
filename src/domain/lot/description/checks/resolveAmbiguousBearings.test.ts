import {parseTechnicalDescription} from '../parseTechnicalDescription';

/** Parses a figure that closes if `firstAngle` equals `thirdAngle`. */
function parseParallelogram(firstAngle: string, thirdAngle = `43°03'`) {
  return parseTechnicalDescription(
    [
      `N ${firstAngle} E 200.00`,
      `S 46°57' E 300.00`,
      `S ${thirdAngle} W 200.00`,
      `N 46°57' W 300.00`,
    ].join('\n'),
  );
}

describe('an angle with two readings', () => {
  it('has no warning when only the usual reading closes', () => {
    expect(parseParallelogram('43.03').courses[0]).toMatchObject({
      bearingDeg: 43.05,
      warnings: [],
    });
  });

  it.each([
    [`433'`, `43°03'`, 43.05],
    ['43.50', `43°30'`, 43.5],
    ['43.30°', `43°30'`, 43.5],
  ])(
    'takes %j as %j, with a warning, when only that closes',
    (angle, oppositeAngle, bearingDeg) => {
      expect(parseParallelogram(angle, oppositeAngle).courses[0]).toMatchObject(
        {bearingDeg, warnings: [{kind: 'doubtfulBearing'}]},
      );
    },
  );

  it('keeps its warning when the opposite side is written alike', () => {
    expect(parseParallelogram('43.03', '43.03').warnings).toHaveLength(2);
  });

  it('keeps the usual reading and its warning when neither closes', () => {
    expect(parseParallelogram(`533'`).courses[0]).toMatchObject({
      bearingDeg: 5.55,
      warnings: [{kind: 'doubtfulBearing'}],
    });
  });
});
