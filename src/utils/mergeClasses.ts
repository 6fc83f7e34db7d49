import {type ClassValue, clsx} from 'clsx';
import {extendTailwindMerge} from 'tailwind-merge';

import {RADII, TEXT_SIZES} from '@/constants/tokens';

const resolveConflicts = extendTailwindMerge({
  extend: {
    classGroups: {'font-size': [{text: Object.keys(TEXT_SIZES)}]},
    theme: {borderRadius: Object.keys(RADII)},
  },
});

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return resolveConflicts(clsx(classes));
}
