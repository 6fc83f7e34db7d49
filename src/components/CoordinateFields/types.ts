import type {RefObject} from 'react';
import type {TextInput} from 'react-native';

import type {AngleAxis} from '@/domain/coordinateEntry';
import type {DmsPart} from '@/domain/geodesy';

// The fields read a `CoordinateEntry` from the enclosing `FormProvider`.

export type LengthFieldName = 'easting' | 'northing' | 'height';
export type TextFieldName = LengthFieldName | `${AngleAxis}.${DmsPart}`;

export interface CoordinateFieldProps {
  /**
   * The first text box, for moving the focus to it. react-hook-form's `setFocus`
   * is deferred, so a quick keystroke would reach the previous field.
   */
  inputRef?: RefObject<TextInput | null>;
  /** Offered each pasted text. Returns true if it took the text as a whole position. */
  onPasteText: (text: string) => boolean;
  /** Called for the keyboard's Next or Done key in the last field. */
  onSubmit: () => void;
  /** Labels that key Done. */
  isLast?: boolean;
}
