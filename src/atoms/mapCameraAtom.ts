import {z} from 'zod';

import {cameraSchema} from '@/domain/map';

import {createPersistedAtom} from './createPersistedAtom';

/** The latest view of the Map tab; null until it has been shown. */
export const mapCameraAtom = createPersistedAtom(
  'map.camera',
  z.nullable(cameraSchema),
  null,
);
