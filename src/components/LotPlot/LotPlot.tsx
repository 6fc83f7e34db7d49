import {useState} from 'react';
import {type LayoutChangeEvent, View} from 'react-native';

import type {Size} from '@/domain/lot/plot';

import {EmptyPlot} from './EmptyPlot';
import {InteractivePlot, type InteractivePlotProps} from './InteractivePlot';

/** A survey plan of a lot. It fills its parent. */
export function LotPlot(props: Omit<InteractivePlotProps, 'size'>) {
  const [size, setSize] = useState<Size | null>(null);
  const {courses, tieLine} = props.computation;
  const isEmpty = courses.length === 0 && !tieLine;

  const handleLayout = ({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A hidden screen reports a size of zero.
    if (layout.width > 0 && layout.height > 0) {
      setSize({width: layout.width, height: layout.height});
    }
  };

  return (
    <View
      testID="lot-plot"
      onLayout={handleLayout}
      className="flex-1 overflow-hidden bg-muted">
      {size &&
        (isEmpty ? (
          <EmptyPlot size={size} />
        ) : (
          <InteractivePlot {...props} size={size} />
        ))}
    </View>
  );
}
