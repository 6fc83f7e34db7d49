import {
  createDataset,
  createPointRecord,
  generatePoints,
} from '../../../dev/testing/generatePoints';
import {
  INVALID_FIELD_CASES,
  INVALID_ROW_CASES,
  VALID_ROW_CASES,
} from '../../../server/test/support/datasetFileCases';
import {
  VALID_ROW,
  createDatasetFile,
} from '../../../server/test/support/datasetFiles';
import {
  DatasetFileError,
  MAX_DATASET_BYTE_COUNT,
  UnsupportedFormatError,
  parseDatasetFile,
  serializeDataset,
} from './datasetFile';

const point = createPointRecord();
const fileText = serializeDataset(createDataset([point]));

function createFileText(overrides: Record<string, unknown>): string {
  return createDatasetFile(overrides).toString();
}

describe('parseDatasetFile', () => {
  it('returns the dataset that was serialized', () => {
    const dataset = createDataset(generatePoints(500));
    expect(parseDatasetFile(serializeDataset(dataset))).toEqual(dataset);
  });

  it('normalizes text to NFC', () => {
    const {points} = parseDatasetFile(fileText.normalize('NFD'));
    expect(points[0]?.municipality).toBe('Las Pi\u00f1as');
  });

  it('keeps records that differ only in position', () => {
    const conflicting = createPointRecord({easting: 499_000});
    const text = serializeDataset(createDataset([point, conflicting]));
    expect(parseDatasetFile(text).points).toHaveLength(2);
  });

  it.each([
    ['a truncated file', fileText.slice(0, -20), 'Invalid JSON'],
    ['JSON null', 'null', 'expected object'],
    ['a short row', createFileText({points: [['BLLM 1']]}), '14 fields'],
    [
      'a duplicate',
      serializeDataset(createDataset([point, point])),
      'Duplicate',
    ],
    ['an oversized file', ' '.repeat(MAX_DATASET_BYTE_COUNT + 1), 'limit'],
  ])('refuses %s', (_name, text, expectedMessage) => {
    expect(() => parseDatasetFile(text)).toThrow(DatasetFileError);
    expect(() => parseDatasetFile(text)).toThrow(expectedMessage);
  });

  it.each<[object, string]>([
    [{monumentId: ' '}, 'monumentId'],
    [{remarks: 'x'.repeat(501)}, 'remarks'],
    [{datum: 'WGS84'}, 'datum'],
    [{zone: 6}, 'zone'],
    [{easting: '497495.895'}, 'easting'],
    [{latitude: 95}, 'latitude'],
    [{elevation: 9001}, 'elevation'],
    [{zone: 4}, 'm apart'],
    [{easting: point.easting + 0.01}, '0.010 m apart'],
  ])(
    'names the row and the cause for invalid field case %#',
    (overrides, expectedMessage) => {
      const text = serializeDataset(
        createDataset([...generatePoints(2), {...point, ...overrides}]),
      );
      expect(() => parseDatasetFile(text)).toThrow(
        new RegExp(`^points\\[2\\].*${expectedMessage}`),
      );
    },
  );

  it('reports an unknown format version before any other field', () => {
    expect(() => parseDatasetFile('{"formatVersion":2}')).toThrow(
      UnsupportedFormatError,
    );
  });
});

describe('the rules shared with the server', () => {
  it.each(VALID_ROW_CASES)('accept a row with %s', (_description, row) => {
    const text = createFileText({points: [VALID_ROW, row]});
    expect(parseDatasetFile(text).points).toHaveLength(2);
  });

  it.each(INVALID_ROW_CASES)('refuse %s', (_description, row) => {
    const text = createFileText({points: [VALID_ROW, row]});
    expect(() => parseDatasetFile(text)).toThrow('points[1]');
  });

  it.each(INVALID_FIELD_CASES)('refuse %s case %#', (field, value) => {
    expect(() => parseDatasetFile(createFileText({[field]: value}))).toThrow(
      field,
    );
  });
});

it('admits 150,000 typical points within the size limit', () => {
  const byteCount = Buffer.byteLength(
    serializeDataset(createDataset(generatePoints(1500))),
  );
  expect(byteCount * 100).toBeLessThan(MAX_DATASET_BYTE_COUNT);
});
