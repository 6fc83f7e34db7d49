import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {angleFormatAtom} from '@/atoms/settingsAtoms';

/** Follows the default in Settings until the user overrides it, and again when that default changes. */
export function useOutputFormat() {
  const defaultFormat = useAtomValue(angleFormatAtom);
  const [angleFormat, setAngleFormat] = useState(defaultFormat);
  const [previousDefault, setPreviousDefault] = useState(defaultFormat);
  if (defaultFormat !== previousDefault) {
    setPreviousDefault(defaultFormat);
    setAngleFormat(defaultFormat);
  }
  return {angleFormat, onChangeAngleFormat: setAngleFormat};
}
