import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Emits the event that the app listens to: iOS sends it before the keyboard moves, and Android after. */
export function emitKeyboardEvent(change: 'Show' | 'Hide', height = 300) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}
