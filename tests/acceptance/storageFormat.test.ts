import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { readServerCredentials } from '../../src/store/serverCredentials';
import { selectServers } from '../../src/store/serversSlice';
import { selectSharedServer, selectWidgetSnapshot } from '../../src/store/widgets/sharedDocumentSelectors';
import fixture from '../fixtures/storageFormat1.json';
import { createTestStore, terminateApp } from '../support/createTestStore';

const SLICE_KEYS = ['servers', 'settings', 'links', 'stats'];

function openFixture() {
  const storedEntries = {
    keyValue: new Map(Object.entries(fixture.keyValue)),
    secure: new Map(Object.entries(fixture.secure)),
    shared: new Map(Object.entries(fixture.shared)),
  };
  return createTestStore(createFakeDeviceServices({ storedEntries }));
}

/** redux-persist serializes each field of a slice, and then the slice. */
function parseStoredSlice(json: string) {
  const fields = Object.entries<string>(JSON.parse(json));
  return Object.fromEntries(fields.map(([name, value]) => [name, JSON.parse(value)]));
}

describe('storage format 1', () => {
  it.each(SLICE_KEYS)('opens the whole %s slice', async key => {
    const { store } = await openFixture();

    expect(store.getState()[key]).toMatchObject(parseStoredSlice(fixture.keyValue[`persist:${key}`]));
  });

  it.each(SLICE_KEYS)('is what the app writes for the %s slice', async key => {
    const { keyValueStorage } = await terminateApp(await openFixture());

    expect(parseStoredSlice(await keyValueStorage.getItem(`persist:${key}`))).toEqual(
      parseStoredSlice(fixture.keyValue[`persist:${key}`]),
    );
  });

  it('opens the credentials of every server', async () => {
    const { store, services } = await openFixture();

    const credentials = await Promise.all(
      selectServers(store.getState()).map(server => readServerCredentials(services.secureStorage, server)),
    );

    expect(credentials).toEqual(Object.values(fixture.secure).map(json => JSON.parse(json)));
  });

  it.each([
    ['activeServer', selectSharedServer],
    ['widgetSnapshot', selectWidgetSnapshot],
  ])('is what the app derives for the shared %s document', async (key, selectDocument) => {
    const { store } = await openFixture();

    expect(selectDocument(store.getState())).toEqual(JSON.parse(fixture.shared[key]));
  });

  it('keeps the widget snapshot through a launch', async () => {
    const { sharedStorage } = await terminateApp(await openFixture());

    expect(sharedStorage.getWidgetSnapshot()).toEqual(JSON.parse(fixture.shared.widgetSnapshot));
  });
});
