import {compareVersions} from 'compare-versions';
import {z} from 'zod';

export const datasetVersionSchema = z
  .string()
  .regex(/^(0|[1-9]\d{0,8})(\.(0|[1-9]\d{0,8})){2}$/, 'Expected X.Y.Z');

/** Compares each component as a number, so 1.10.0 is higher than 1.9.0. */
export function isHigherVersion(candidate: string, installed: string): boolean {
  return compareVersions(candidate, installed) > 0;
}
