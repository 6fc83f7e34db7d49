import {DeviceEventEmitter} from 'react-native';

type Callback = (value?: unknown) => void;
type AuthorizationStatus = 'notDetermined' | 'authorized' | 'denied';

const DENIED_ERROR = {code: 1};

/** Stands in for the geolocation library's native module, with the behaviour of its iOS source. */
export function createIosGeolocationModule() {
  const state = {
    status: 'notDetermined' as AuthorizationStatus,
    promptAnswer: 'authorized' as AuthorizationStatus,
    isObserving: false,
  };

  const nativeModule = {
    setConfiguration: () => undefined,
    addListener: () => undefined,
    removeListeners: () => undefined,

    // The callbacks run only when the status changes.
    requestAuthorization(onSuccess: Callback, onError: Callback) {
      if (state.status === 'notDetermined') {
        state.status = state.promptAnswer;
        if (state.status === 'denied') {
          onError(DENIED_ERROR);
        } else {
          onSuccess();
        }
      }
    },

    // It pauses a running watch and does not resume it.
    getCurrentPosition(
      _options: unknown,
      _onSuccess: Callback,
      onError: Callback,
    ) {
      if (state.status === 'denied') {
        setTimeout(() => onError(DENIED_ERROR), 0);
      } else {
        state.isObserving = false;
      }
    },

    // It reports no error for an earlier denial.
    startObserving() {
      state.isObserving = true;
    },

    stopObserving() {
      state.isObserving = false;
    },
  };

  function emitPosition(position: unknown) {
    if (state.isObserving && state.status === 'authorized') {
      DeviceEventEmitter.emit('geolocationDidChange', position);
    }
  }

  return {state, nativeModule, emitPosition};
}
