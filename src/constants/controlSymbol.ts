/** The surveyor's control symbol, which is also Sukat's mark, in a 24 × 24 view box. */
export const CONTROL_SYMBOL = {
  trianglePath: 'M12 3.5 21.5 20h-19Z',
  strokeWidth: 2,
  dot: {cx: 12, cy: 14.4, r: 1.8},
};
