export const POINTS_PER_METRE = 72 / 0.0254;

/** The ratios on metric scale rules, which repeat at each power of ten. */
const SCALE_STEPS = [100, 125, 150, 200, 250, 300, 400, 500, 600, 750, 1000];

/** Returns the smallest round N, at least `minimumDenominator`, for a plan at 1:N. */
export function roundScaleDenominator(minimumDenominator: number): number {
  const magnitude =
    10 ** Math.max(0, Math.floor(Math.log10(minimumDenominator)));
  return Math.min(
    ...SCALE_STEPS.map(step => (step * magnitude) / 100).filter(
      denominator =>
        Number.isInteger(denominator) && denominator >= minimumDenominator,
    ),
  );
}
