import Diff from 'lucide-react-native/icons/diff';
import {useFormContext} from 'react-hook-form';

import type {CoordinateEntry} from '@/domain/coordinateEntry';
import {normalizeSymbols} from '@/domain/geodesy';

import {IconButton} from '../IconButton';
import {LengthField} from './LengthField';
import type {CoordinateFieldProps} from './types';

/** Has a sign button, because iOS's decimal pad has no minus key. */
export function HeightField(props: CoordinateFieldProps) {
  const {getValues, setValue} = useFormContext<CoordinateEntry>();

  function toggleSign() {
    const text = normalizeSymbols(getValues('height'));
    const unsignedText = text.replace(/^[+-]/, '');
    setValue(
      'height',
      text.startsWith('-') ? unsignedText : `-${unsignedText}`,
    );
  }

  return (
    <LengthField
      name="height"
      label="Ellipsoidal height"
      hint="Not an elevation. Enter 0 if you have none."
      {...props}>
      <IconButton
        variant="tonal"
        icon={Diff}
        label="Change sign"
        onPress={toggleSign}
      />
    </LengthField>
  );
}
