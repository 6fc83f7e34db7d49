import {useSetAtom} from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import {View} from 'react-native';

import {pointFilterAtom} from '@/atoms/pointFilterAtom';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {SHADOWS} from '@/constants/tokens';
import {EMPTY_POINT_FILTER, type PointFilter} from '@/domain/search';
import {usePointCount} from '@/hooks/usePointCount';

/** Renders nothing while a point matches `filter`. */
export function NoMatchNotice({filter}: {filter: PointFilter}) {
  const setFilter = useSetAtom(pointFilterAtom);
  const {data: pointCount} = usePointCount(filter);
  if (pointCount !== 0) {
    return null;
  }

  return (
    <View
      aria-live="polite"
      style={SHADOWS.floating}
      className="mx-5 mt-1 rounded-control">
      <Notice
        tone="neutral"
        icon={SearchX}
        title="No control points match these filters"
        className="bg-surface pb-1">
        <Button
          variant="text"
          label="Clear filters"
          onPress={() => setFilter(EMPTY_POINT_FILTER)}
          className="self-start"
        />
      </Notice>
    </View>
  );
}
