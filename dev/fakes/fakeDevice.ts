import type {
  ConnectionType,
  NetworkMonitor,
  ScreenControl,
  Sharing,
} from '@/services/device/types';
import { createEmitter, type Unsubscribe } from '@/services/emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  private connectionType: ConnectionType = 'lan';
  private readonly changes = createEmitter<ConnectionType>();

  setConnectionType(connectionType: ConnectionType): void {
    this.connectionType = connectionType;
    this.changes.emit(connectionType);
  }

  subscribe(listener: (connectionType: ConnectionType) => void): Unsubscribe {
    listener(this.connectionType);
    return this.changes.subscribe(listener);
  }
}

export class FakeScreenControl implements ScreenControl {
  isLandscapeLocked = false;
  readonly keepAwakeTags = new Set<string>();

  async lockLandscape(): Promise<void> {
    this.isLandscapeLocked = true;
  }

  async unlockOrientation(): Promise<void> {
    this.isLandscapeLocked = false;
  }

  async activateKeepAwake(tag: string): Promise<void> {
    this.keepAwakeTags.add(tag);
  }

  async deactivateKeepAwake(tag: string): Promise<void> {
    this.keepAwakeTags.delete(tag);
  }
}

export class FakeSharing implements Sharing {
  clipboardText = '';
  /** Whether an installed app handles the URLs that are opened. */
  canOpenUrls = true;
  hasOpenedAppSettings = false;
  readonly openedUrls: string[] = [];
  readonly sharedItems: Record<string, string>[] = [];

  async copyToClipboard(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async openUrl(url: string): Promise<boolean> {
    if (this.canOpenUrls) this.openedUrls.push(url);
    return this.canOpenUrls;
  }

  async openAppSettings(): Promise<void> {
    this.hasOpenedAppSettings = true;
  }

  async shareText(subject: string, text: string): Promise<void> {
    this.sharedItems.push({ subject, text });
  }

  async shareTextFile(fileName: string, text: string): Promise<void> {
    this.sharedItems.push({ fileName, text });
  }

  async shareFile(fileUri: string, mimeType: string): Promise<void> {
    this.sharedItems.push({ fileUri, mimeType });
  }
}
