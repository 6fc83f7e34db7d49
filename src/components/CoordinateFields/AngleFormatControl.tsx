import type {AngleFormat} from '@/domain/geodesy';

import {type Segment, SegmentedControl} from '../SegmentedControl';

const SEGMENTS: Segment<AngleFormat>[] = [
  {value: 'decimal', label: 'Decimal'},
  {value: 'dms', label: 'DMS'},
];

interface AngleFormatControlProps {
  /** Read by screen readers. */
  label: string;
  value: AngleFormat;
  onChange: (format: AngleFormat) => void;
  /** Replaces the fixed width that a row needs. */
  className?: string;
}

export function AngleFormatControl(props: AngleFormatControlProps) {
  return (
    <SegmentedControl segments={SEGMENTS} className="w-[150px]" {...props} />
  );
}
