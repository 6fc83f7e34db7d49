import {View} from 'react-native';

import {ControlSymbol} from './ControlSymbol';

export function AppMark() {
  return (
    <View
      aria-hidden
      className="h-20 w-20 items-center justify-center rounded-sheet bg-primary">
      <ControlSymbol size={48} color="on-primary" />
    </View>
  );
}
