import type { Unsubscribe } from '../emitter';

/** `lan` is any network that can contain a NAS, whether or not it reaches the internet. */
export type ConnectionType = 'lan' | 'cellular' | 'none';

export interface NetworkMonitor {
  /** `listener` receives the current type as soon as it is known, then each change. */
  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface ScreenControl {
  lockLandscape(): Promise<void>;
  unlockOrientation(): Promise<void>;
  /** The screen stays on while any `tag` is active. */
  activateKeepAwake(tag: string): Promise<void>;
  deactivateKeepAwake(tag: string): Promise<void>;
}

export interface Sharing {
  copyToClipboard(text: string): Promise<void>;
  /** Opens another app. Resolves with false if no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
  shareText(subject: string, text: string): Promise<void>;
  shareTextFile(fileName: string, text: string): Promise<void>;
  shareFile(fileUri: string, mimeType: string): Promise<void>;
}

export interface Environment {
  appVersion: string;
  /** A BCP 47 tag such as "en-GB". */
  deviceLanguage: string;
  /** The movie database key supplied at build time, if any. */
  bundledApiKey?: string;
}
