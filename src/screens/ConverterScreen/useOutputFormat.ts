import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {angleFormatAtom} from '@/atoms/settingsAtoms';
import type {AngleFormat} from '@/domain/geodesy';

/** Follows the default in Settings until the user overrides it, and again when that default changes. */
export function useOutputFormat() {
  const defaultFormat = useAtomValue(angleFormatAtom);
  const [override, setOverride] = useState({
    defaultFormat,
    format: defaultFormat,
  });
  return {
    angleFormat:
      override.defaultFormat === defaultFormat
        ? override.format
        : defaultFormat,
    onChangeAngleFormat: (format: AngleFormat) =>
      setOverride({defaultFormat, format}),
  };
}
