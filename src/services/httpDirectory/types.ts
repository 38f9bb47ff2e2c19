import type { Credentials } from '@/domain/credentials';
import type { ScannedFile } from '@/domain/film';

export interface DirectoryOptions {
  baseUrl: string;
  credentials?: Credentials;
  signal?: AbortSignal;
}

export interface DirectoryScanOptions extends DirectoryOptions {
  includeSubdirectories: boolean;
  /** Receives each file once, as early as possible. Only the scan's result is final. */
  onFiles?: (files: ScannedFile[]) => void;
}

export interface HttpDirectoryClient {
  /** Requests `baseUrl` alone, and rejects unless it is a directory listing. */
  checkDirectory(options: DirectoryOptions): Promise<void>;
  /** Resolves with every film under `baseUrl`, or rejects: never with a partial list. */
  scanDirectory(options: DirectoryScanOptions): Promise<ScannedFile[]>;
}
