import type { ScannedFile } from '@/domain/film';

export interface DlnaServer {
  deviceUdn: string;
  friendlyName: string;
  /** A host name or IP address, without a port. */
  host: string;
  descriptionUrl: string;
  contentDirectory: { serviceType: string; controlUrl: string };
}

export interface DlnaContainer {
  id: string;
  title: string;
  childCount?: number;
}

export interface DlnaListing {
  containers: DlnaContainer[];
  /** The .mp4, .m4v and .mkv items, in the server's order, each with a distinct `relativePath`. */
  files: ScannedFile[];
}

export const ROOT_CONTAINER_ID = '0';

export interface DlnaClient {
  /** Searches the local network for up to 10 s and reports each server once. */
  discoverServers(
    onServer: (server: DlnaServer) => void,
    signal?: AbortSignal,
  ): Promise<void>;
  /** `address` is a description URL, or a host with an optional port as the viewer typed it. */
  describeServer(address: string, signal?: AbortSignal): Promise<DlnaServer>;
  /** Resolves with every page of the container, or rejects. */
  browseContainer(
    server: DlnaServer,
    containerId: string,
    signal?: AbortSignal,
  ): Promise<DlnaListing>;
}
