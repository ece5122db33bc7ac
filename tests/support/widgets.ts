import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createWidgetRefreshMiddleware } from '../../src/store/widgets/createWidgetRefreshMiddleware';
import { createTestStore, type TestApp } from './createTestStore';

/** The store as index.js creates it. Other tests omit the middleware, whose requests would enter their logs. */
export function createWidgetStore(services = createFakeDeviceServices()): Promise<TestApp> {
  return createTestStore(services, [createWidgetRefreshMiddleware()]);
}

export function flushSharedDocuments({ store }: TestApp): Promise<void> {
  return store.dispatch((_dispatch, _getState, { sharedDocuments }) => sharedDocuments.flush());
}
