import { createFakeDeviceServices } from './createFakeDeviceServices';

const DELETE_REQUEST = { title: 'Delete?', message: '', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

it('keeps stored values across a relaunch', async () => {
  const services = createFakeDeviceServices();
  await services.secureStorage.setItem('name', 'value');

  const relaunchedServices = createFakeDeviceServices({ storedEntries: services.storedEntries });

  expect(await relaunchedServices.secureStorage.getItem('name')).toBe('value');
});

it('counts writes to every storage towards the termination limit', async () => {
  const services = createFakeDeviceServices();
  services.stopAfterWrites(1);

  await services.secureStorage.setItem('first', 'value');
  void services.keyValueStorage.setItem('second', 'value');

  expect(await services.keyValueStorage.getItem('second')).toBeNull();
});

it('resolves a confirmation with the answer', async () => {
  const { dialogs } = createFakeDeviceServices();
  const confirmation = dialogs.requestConfirmation(DELETE_REQUEST);

  dialogs.answer(true);

  expect(await confirmation).toBe(true);
});

it('creates a different UUID on each call', () => {
  const { createUuid } = createFakeDeviceServices();

  expect(createUuid()).not.toBe(createUuid());
});
