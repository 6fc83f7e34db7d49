import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Info from 'lucide-react-native/icons/info';

import type {ReviewRow} from '@/domain/lot/titleReview';

import {StatusLine} from './StatusLine';

/** A row's warnings, or what the user did with it. */
export function RowNotes({row: {status, parsed, course}}: {row: ReviewRow}) {
  if (status === 'leftOut') {
    return <StatusLine icon={CircleMinus} tone="neutral" text="Left out" />;
  }
  if (course?.isComputed) {
    return (
      <StatusLine icon={Info} tone="neutral" text="Computed from the gap" />
    );
  }
  if (status === 'confirmed') {
    return (
      <StatusLine
        icon={CircleCheck}
        tone="success"
        text={parsed ? 'Checked by you' : 'Added by you'}
      />
    );
  }
  return parsed?.warnings.map(({message}) => (
    <StatusLine
      key={message}
      icon={CircleAlert}
      tone="warning"
      text={message}
    />
  ));
}
