// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import HapticFeedback from 'react-native-haptic-feedback';
import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import { v4 as createRandomUuid } from 'uuid';

import { version as appVersion } from '../../../package.json';
import type { DeviceServices } from '../../types/deviceServices';
import { appearance } from './appearance';
import { clipboard } from './clipboard';
import { createConnectivity } from './createConnectivity';
import { dialogs } from './dialogs';
import { lifecycle } from './lifecycle';
import { linking } from './linking';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { photoLibrary } from './photoLibrary';
import { secureStorage } from './secureStorage';
import { sharedStorage } from './sharedStorage';
import { sharing } from './sharing';

const DATABASE_NAME = 'linkperch';

export function createDeviceServices(): DeviceServices {
  return {
    secureStorage,
    keyValueStorage: createAsyncStorage(DATABASE_NAME),
    sharedStorage,
    clipboard,
    connectivity: createConnectivity(),
    lifecycle,
    linking,
    dialogs,
    sharing,
    photoLibrary,
    haptics: { playLightImpact: () => HapticFeedback.trigger('impactLight') },
    locale: {
      getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
      getTimeZone,
      uses24HourClock,
    },
    appearance,
    appVersion,
    createUuid: () => createRandomUuid(),
    DateTimePicker: NativeDateTimePicker,
  };
}
