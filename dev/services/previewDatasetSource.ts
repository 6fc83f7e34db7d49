import {deriveFromGrid} from '@/domain/dataset';
import type {DatasetSource} from '@/services/DatasetSource';

import {
  type FixedDatasetOptions,
  createFixedDatasetSource,
} from './fixedDatasetSource';
import {createHttpDatasetSource} from './httpDatasetSource';

const GRID_SIZE = 60;
const GRID_SPACING_METRES = 50;

/** Offers version 9.0.0: a square grid of sample points in Las Piñas. */
function createSampleSource(options: FixedDatasetOptions = {}): DatasetSource {
  const points = Array.from({length: GRID_SIZE ** 2}, (_, index) => ({
    monumentId: `SAMPLE-NEW-${index + 1}`,
    surveyNumber: 'SMP-900',
    province: 'Metro Manila',
    municipality: 'Las Piñas',
    barangay: null,
    datum: 'PRS92' as const,
    ...deriveFromGrid(
      {
        easting: 498_000 + (index % GRID_SIZE) * GRID_SPACING_METRES,
        northing:
          1_595_000 + Math.floor(index / GRID_SIZE) * GRID_SPACING_METRES,
      },
      3,
    ),
    elevation: null,
    order: null,
    remarks: null,
  }));
  return createFixedDatasetSource(
    {
      version: '9.0.0',
      publishedAt: '2027-01-01T00:00:00.000Z',
      source: 'Generated sample update',
      isSample: true,
      points,
    },
    {chunkDelaysMs: [100, 100, 100, 100], ...options},
  );
}

/** `mode` is the preview's `update` parameter. Without one, the preview's proxy reaches the real server. */
export function createPreviewDatasetSource(
  mode: string | null,
): DatasetSource | null {
  switch (mode) {
    case 'good':
      return createSampleSource();
    case 'corrupt':
      return createSampleSource({
        editDownloadedText: text => text.replace('SMP-900', 'SMP-901'),
      });
    case 'slow':
      return createSampleSource({
        chunkDelaysMs: [100, 100, 60_000, 60_000, 60_000],
      });
    case 'none':
      return null;
    default:
      return createHttpDatasetSource(location.origin);
  }
}
