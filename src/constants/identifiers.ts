/** The Swift and Kotlin sources repeat these values; `npm run check:native` compares them. */
export const APP_COMPONENT_NAME = 'Linkperch';
export const SHARE_COMPONENT_NAME = 'LinkperchShare';
export const WIDGET_TASK_NAME = 'RefreshWidgetSnapshot';
export const URL_SCHEMES = ['linkperch', 'app'];

export const KEYCHAIN_SERVICE_PREFIX = 'com.linkperch.server.';
