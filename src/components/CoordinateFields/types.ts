import type {AngleAxis} from '@/domain/coordinateEntry';
import type {DmsPart} from '@/domain/geodesy';

// The fields read a `CoordinateEntry` from the enclosing `FormProvider`.

export type LengthFieldName = 'easting' | 'northing' | 'height';
export type TextFieldName = LengthFieldName | `${AngleAxis}.${DmsPart}`;

export interface CoordinateFieldProps {
  /** Offered each pasted text. Returns true if it took the text as a whole position. */
  onPasteText: (text: string) => boolean;
  /** Called for the keyboard's Next or Done key in the last field. */
  onSubmit: () => void;
  /** Labels that key Done. */
  isLast?: boolean;
}
