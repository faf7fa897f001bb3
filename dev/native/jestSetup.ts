import { AppState, DeviceEventEmitter, NativeModules, type AppStateStatus } from 'react-native';

NativeModules.BlePlx = {};

// React Native's preset replaces AppState with a mock that never changes.
AppState.currentState = 'active';
AppState.addEventListener = (_type, listener) =>
  DeviceEventEmitter.addListener('appStateDidChange', (state: AppStateStatus) => {
    AppState.currentState = state;
    listener(state);
  });
