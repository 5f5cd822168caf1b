import type { ComponentType, Ref } from 'react';
import type { RefreshControlProps } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import type { FetchFunction } from './http';
import type { ThemePreference } from './userData';
import type { WidgetSnapshot } from './widget';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
}

export interface NetworkStatus {
  isOnline: boolean;
  isCellular: boolean;
}

export interface Connectivity {
  getStatus(): Promise<NetworkStatus>;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface AdConsent {
  isPersonalized: boolean;
}

export interface AdService {
  /** Resolves with true when an ad is ready to show. */
  load(consent: AdConsent): Promise<boolean>;
  /** Resolves with true as soon as the ad is on screen, and with false if it could not be shown. */
  show(consent: AdConsent): Promise<boolean>;
}

export interface WidgetHost {
  listThumbnails(): string[];
  saveThumbnail(imageUrl: string, fileName: string): Promise<void>;
  deleteThumbnail(fileName: string): void;
  showSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}

export interface BuildSettings {
  appVersion: string;
  catalogUrl: string | null;
  feedbackEmail: string | null;
  ratingUrl: string | null;
  otherAppsUrl: string | null;
}

/** What the stores need. It has no UI, so Node scripts can provide it. */
export interface StoreServices {
  fetch: FetchFunction;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  ads: AdService;
  widgets: WidgetHost;
  buildSettings: BuildSettings;
  /** The unvalidated content of catalog/manifest.json. */
  bundledManifest: { version: number };
}

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface BackupFiles {
  /** Resolves when the share sheet closes, whether or not the file was saved. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves with null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
}

export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface DeepLinks {
  /** Returns the link that launched the app, once. */
  consumeInitialUrl(): string | null;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface WebViewHandle {
  goBack(): void;
  goForward(): void;
}

export type AppWebViewProps = WebViewProps & { source: { uri: string }; ref?: Ref<WebViewHandle> };

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppServices extends StoreServices {
  backupFiles: BackupFiles;
  deepLinks: DeepLinks;
  /** Resolves with false when no mail app can take the draft. */
  composeMail(draft: MailDraft): Promise<boolean>;
  openExternalUrl(url: string): Promise<void>;
  shareLink(title: string, url: string): Promise<void>;
  /** Applies the theme to native controls, the keyboard and system dialogs. */
  setNativeTheme(theme: ThemePreference): void;
  /** `listener` returns true when it handled Android's back button. */
  subscribeToBackButton(listener: () => boolean): Unsubscribe;
  /** Returns the URL from which an image is loaded. */
  resolveImageUrl(url: string): string;
  WebView: ComponentType<AppWebViewProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
  /** The finger travel, in points, after which the favorites list starts to track a drag. */
  dragActivationDistance: number;
}
