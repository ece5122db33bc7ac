import type { Language } from '../../src/types/settings';
import type { FakeDeviceServices } from '../fakes/createFakeDeviceServices';

declare global {
  interface Window {
    /** Lets the control panel and the browser tests drive the stand-ins. Set when the app has started. */
    deviceServices?: FakeDeviceServices;
    /** Changes the language setting without leaving the current screen. */
    setAppLanguage?: (language: Language) => void;
  }
}
