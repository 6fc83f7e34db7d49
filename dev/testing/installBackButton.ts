import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

/** Returns a function that presses Back as Android does, newest handler first, and tells whether one took it. */
export function installBackButton(): () => boolean {
  const handlers = new Set<
    Parameters<typeof BackHandler.addEventListener>[1]
  >();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  };
  return () => {
    let isHandled = false;
    act(() => {
      isHandled = [...handlers]
        .reverse()
        .some(handler => handler({type: 'hardwareBackPress', timeStamp: 0}));
    });
    return isHandled;
  };
}
