import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';

import type { ColorScheme, ThemePreference } from './settings';
import type { SharedServer, WidgetSnapshot } from './sharedDocuments';

export type Unsubscribe = () => void;

/** The system keychain. `name` is the item's service name. */
export interface SecureStorage {
  getItem: (name: string) => Promise<string | null>;
  setItem: (name: string, value: string) => Promise<void>;
  removeItem: (name: string) => Promise<void>;
  listNames: () => Promise<string[]>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The storage that the widgets and the iOS share extension read. Each write reloads the widgets. */
export interface SharedStorage {
  setActiveServer: (server: SharedServer | null) => Promise<void>;
  setWidgetSnapshot: (snapshot: WidgetSnapshot | null) => Promise<void>;
}

export interface ClipboardService {
  /** Resolves to `null` without reading the content if the system reports that it holds no URL. */
  readUrlCandidate: () => Promise<string | null>;
  writeText: (text: string) => void;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state soon after subscribing, then on every change. */
  subscribe: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface LifecycleService {
  /** Calls `listener` when the app returns from the background and may read the clipboard. */
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  /** Finishes the Android activity that hosts the share sheet. */
  closeShareSheet: () => void;
}

export interface LinkingService {
  getInitialUrl: () => Promise<string | null>;
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
  /** Rejects if no app can open `url`. */
  openUrl: (url: string) => Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Resolves to `false` if the user cancels or dismisses the dialog. */
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface SharingService {
  shareUrl: (url: string) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
}

export interface PhotoLibraryService {
  /** Captures the view as a PNG image and adds it to the photo library. */
  saveViewImage: (viewRef: RefObject<View | null>) => Promise<'saved' | 'permissionDenied'>;
}

export interface HapticsService {
  playLightImpact: () => void;
}

export interface LocaleService {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[];
  /** An IANA name, such as `Europe/Berlin`. */
  getTimeZone: () => string;
  uses24HourClock: () => boolean;
}

export interface AppearanceService {
  /** The scheme of the native UI: the phone's, unless `setPreference` overrides it. */
  getColorScheme: () => ColorScheme;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Sets the scheme of native dialogs, keyboards and pickers. */
  setPreference: (preference: ThemePreference) => void;
}

export interface DateTimePickerProps {
  isOpen: boolean;
  title: string;
  date: Date;
  minimumDate?: Date;
  confirmLabel: string;
  cancelLabel: string;
  languageTag: string;
  colorScheme: ColorScheme;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** Everything that exists only on a phone. The entry point passes an implementation in. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  sharedStorage: SharedStorage;
  clipboard: ClipboardService;
  connectivity: ConnectivityService;
  lifecycle: LifecycleService;
  linking: LinkingService;
  dialogs: DialogService;
  sharing: SharingService;
  photoLibrary: PhotoLibraryService;
  haptics: HapticsService;
  locale: LocaleService;
  appearance: AppearanceService;
  appVersion: string;
  createUuid: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
