export const VALID_ROW = [
  'TEST 1',
  'CAD 1',
  'Metro Manila',
  'Las Piñas',
  null,
  'PRS92',
  3,
  500000,
  1603487.559,
  14.5,
  121,
  null,
  null,
  null,
];

export function createDatasetFile(
  overrides: Record<string, unknown> = {},
): Buffer {
  return Buffer.from(
    JSON.stringify({
      formatVersion: 1,
      version: '1.0.0',
      publishedAt: '2027-01-05T08:00:00.000Z',
      source: 'Generated for tests',
      isSample: true,
      points: [VALID_ROW],
      ...overrides,
    }),
  );
}
