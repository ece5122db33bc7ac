import type { Page } from '@playwright/test';

import type { FakeShlinkServer } from '../../../dev/server/startFakeShlinkServer';
import type { AppDriver } from './createAppDriver';

export interface SceneContext {
  page: Page;
  server: FakeShlinkServer;
  app: AppDriver;
}

/** One state of one screen, for the screenshots and the accessibility test. */
export interface Scene {
  /** Unique and in kebab-case, because it starts the screenshots' file names. */
  name: string;
  /** Launches the app, and resolves when the state is visible. */
  prepare: (context: SceneContext) => Promise<void>;
}
