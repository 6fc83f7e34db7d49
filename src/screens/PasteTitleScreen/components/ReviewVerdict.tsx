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
      title="Closure cannot be checked yet"
      message={
        isReadable
          ? 'A lot needs at least three courses.'
          : 'The plot stops at the first unreadable course.'
      }
    />
  );
}
