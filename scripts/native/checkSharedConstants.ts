import { version } from '../../package.json';
import {
  APP_COMPONENT_NAME,
  SHARE_COMPONENT_NAME,
  URL_SCHEMES,
  WIDGET_TASK_NAME,
} from '../../src/constants/identifiers';
import {
  MAX_INCOMING_TEXT_LENGTH,
  MAX_LONG_URL_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from '../../src/constants/limits';
import { REQUEST_TIMEOUT_MS } from '../../src/constants/timeouts';
import { GRADLE_PATH, KOTLIN_DIRECTORY, MANIFEST_PATH } from './androidProject';
import { readText } from './files';

const STORAGE_KEY_LITERALS = ['"activeServer"', '"widgetSnapshot"'];

/** The source text with which each native file repeats a value that is defined elsewhere. */
const EXPECTED_SNIPPETS: Record<string, string[]> = {
  [GRADLE_PATH]: [`versionName "${version}"`],
  [MANIFEST_PATH]: URL_SCHEMES.map(scheme => `android:scheme="${scheme}"`),
  [`${KOTLIN_DIRECTORY}/MainActivity.kt`]: [`"${APP_COMPONENT_NAME}"`],
  [`${KOTLIN_DIRECTORY}/ShareActivity.kt`]: [
    `"${SHARE_COMPONENT_NAME}"`,
    `MAX_INCOMING_TEXT_LENGTH = ${MAX_INCOMING_TEXT_LENGTH}\n`,
  ],
  [`${KOTLIN_DIRECTORY}/storage/SharedStorage.kt`]: STORAGE_KEY_LITERALS,
  [`${KOTLIN_DIRECTORY}/widget/WidgetRefreshWorker.kt`]: [`"${WIDGET_TASK_NAME}"`],
  'ios/Config/Identity.xcconfig': [`MARKETING_VERSION = ${version}\n`],
  'ios/Linkperch/Info.plist': URL_SCHEMES.map(scheme => `<string>${scheme}</string>`),
  'ios/Linkperch/SceneDelegate.swift': [`withModuleName: "${APP_COMPONENT_NAME}"`],
  'ios/Linkperch/SharedStorageModule.mm': STORAGE_KEY_LITERALS,
  'ios/LinkperchShare/InputRules.swift': [
    `maxLongUrlLength = ${MAX_LONG_URL_LENGTH}\n`,
    `maxIncomingTextLength = ${MAX_INCOMING_TEXT_LENGTH}\n`,
    `maxTagLength = ${MAX_TAG_LENGTH}\n`,
    `maxTagCount = ${MAX_TAG_COUNT}\n`,
  ],
  'ios/Shared/SharedStorage.swift': STORAGE_KEY_LITERALS,
  'ios/Shared/ShlinkClient.swift': [`requestTimeoutSeconds: TimeInterval = ${REQUEST_TIMEOUT_MS / 1000}\n`],
};

export function checkSharedConstants(): string[] {
  return Object.entries(EXPECTED_SNIPPETS).flatMap(([path, snippets]) => {
    const sourceWithoutDigitSeparators = readText(path).replace(/(?<=\d)_(?=\d)/g, '');
    return snippets
      .filter(snippet => !sourceWithoutDigitSeparators.includes(snippet))
      .map(snippet => `${path}: expected to contain ${snippet.trim()}`);
  });
}
