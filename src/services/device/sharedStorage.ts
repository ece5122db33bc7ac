import type { SharedStorage } from '../../types/deviceServices';
import NativeSharedStorage from './specs/NativeSharedStorage';

export const sharedStorage: SharedStorage = {
  setActiveServer: server => NativeSharedStorage.setActiveServer(server && JSON.stringify(server)),
  setWidgetSnapshot: snapshot => NativeSharedStorage.setWidgetSnapshot(snapshot && JSON.stringify(snapshot)),
};
