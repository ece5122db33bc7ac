import { createFakeDeviceServices, type FakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { createLocalStorageEntries } from './createLocalStorageEntries';
import type { LaunchParameters } from './launchParameters';

export function createPreviewServices(parameters: LaunchParameters): FakeDeviceServices {
  const services = createFakeDeviceServices({
    storedEntries: {
      secure: createLocalStorageEntries('secure'),
      keyValue: createLocalStorageEntries('keyValue'),
      shared: createLocalStorageEntries('shared'),
    },
    clipboardText: parameters.clipboardText,
    initialUrl: parameters.deepLink,
    isConnected: parameters.connectivity !== 'offline',
    languageTags: parameters.language ? [parameters.language] : [...navigator.languages],
  });
  services.keyValueStorage.failsReads = parameters.storageFailure === 'read';
  services.keyValueStorage.failsWrites = parameters.storageFailure === 'write';

  const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');
  const applyColorScheme = (): void =>
    services.appearance.setSystemColorScheme(darkSchemeQuery.matches ? 'dark' : 'light');
  darkSchemeQuery.addEventListener('change', applyColorScheme);
  applyColorScheme();

  return services;
}
