import {ClosureBanner} from '@/components/ClosureBanner';
import {Notice} from '@/components/Notice';

import type {TitleReview} from '../useTitleReview';

export function ReviewVerdict({
  review: {computation, isReadable},
}: {
  review: TitleReview;
}) {
  if (computation.verdict) {
    return <ClosureBanner computation={computation} />;
  }
  return (
    <Notice
      tone="neutral"
      title={
        isReadable
          ? 'A lot needs at least three courses'
          : 'The plot stops at an unreadable course'
      }
    />
  );
}
