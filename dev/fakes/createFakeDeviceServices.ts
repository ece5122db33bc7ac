import { version as appVersion } from '../../package.json';
import type { DeviceServices } from '../../src/types/deviceServices';
import type { ColorScheme } from '../../src/types/settings';
import { createFakeAppearance, type FakeAppearance } from './createFakeAppearance';
import { createFakeClipboard, type FakeClipboard } from './createFakeClipboard';
import { createFakeConnectivity, type FakeConnectivity } from './createFakeConnectivity';
import { createFakeDialogs, type FakeDialogs } from './createFakeDialogs';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeLifecycle, type FakeLifecycle } from './createFakeLifecycle';
import { createFakeLinking, type FakeLinking } from './createFakeLinking';
import { createFakeLocale } from './createFakeLocale';
import { createFakePhotoLibrary, type FakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakeSharedStorage, type FakeSharedStorage } from './createFakeSharedStorage';
import { createFakeSharing, type FakeSharing } from './createFakeSharing';
import { createFakeStorage, type FakeStorage, type StorageEntries } from './createFakeStorage';
import { createWriteLimit } from './createWriteLimit';
import { FakeDateTimePicker } from './FakeDateTimePicker';

/** Everything that outlives the app's process. */
export interface StoredEntries {
  secure: StorageEntries;
  keyValue: StorageEntries;
  shared: StorageEntries;
}

export interface FakeDeviceOptions {
  /** Pass the `storedEntries` of earlier services to relaunch the app on the same device. */
  storedEntries?: StoredEntries;
  clipboardText?: string;
  colorScheme?: ColorScheme;
  initialUrl?: string | null;
  isConnected?: boolean;
  languageTags?: string[];
  is24HourClock?: boolean;
}

export interface FakeDeviceServices extends DeviceServices {
  secureStorage: FakeStorage;
  keyValueStorage: FakeStorage;
  sharedStorage: FakeSharedStorage;
  clipboard: FakeClipboard;
  connectivity: FakeConnectivity;
  lifecycle: FakeLifecycle;
  linking: FakeLinking;
  dialogs: FakeDialogs;
  sharing: FakeSharing;
  photoLibrary: FakePhotoLibrary;
  haptics: FakeHaptics;
  appearance: FakeAppearance;
  storedEntries: StoredEntries;
  /** Simulates termination: after `writeCount` more writes to any storage, no write is applied or settles. */
  stopAfterWrites: (writeCount: number) => void;
}

/** Random rather than sequential, so that identifiers stay unique across a relaunch. */
function createUuid(): string {
  const node = Math.floor(Math.random() * 16 ** 12).toString(16);
  return `00000000-0000-4000-8000-${node.padStart(12, '0')}`;
}

export function createFakeDeviceServices(options: FakeDeviceOptions = {}): FakeDeviceServices {
  const storedEntries = options.storedEntries ?? {
    secure: new Map<string, string>(),
    keyValue: new Map<string, string>(),
    shared: new Map<string, string>(),
  };
  const writeLimit = createWriteLimit();

  return {
    secureStorage: createFakeStorage(storedEntries.secure, writeLimit),
    keyValueStorage: createFakeStorage(storedEntries.keyValue, writeLimit),
    sharedStorage: createFakeSharedStorage(createFakeStorage(storedEntries.shared, writeLimit)),
    clipboard: createFakeClipboard(options.clipboardText),
    connectivity: createFakeConnectivity(options.isConnected),
    lifecycle: createFakeLifecycle(),
    linking: createFakeLinking(options.initialUrl),
    dialogs: createFakeDialogs(),
    sharing: createFakeSharing(),
    photoLibrary: createFakePhotoLibrary(),
    haptics: createFakeHaptics(),
    locale: createFakeLocale(options.languageTags, options.is24HourClock),
    appearance: createFakeAppearance(options.colorScheme),
    appVersion,
    createUuid,
    DateTimePicker: FakeDateTimePicker,
    storedEntries,
    stopAfterWrites: writeLimit.stopAfterWrites,
  };
}
