import {Children, Fragment, type ReactNode, isValidElement} from 'react';
import {View} from 'react-native';

import {Separator} from './Separator';

interface RowGroupProps {
  children: ReactNode;
  className?: string;
}

/** Stacks its direct children with a hairline between each two. */
export function RowGroup({children, className}: RowGroupProps) {
  return (
    <View className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
