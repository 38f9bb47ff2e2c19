import { ServiceError } from '@/domain/failure';
import { getVideoMimeType } from '@/domain/videoFile';
import { waitForDelay } from '@/services/cancellation';
import type {
  DlnaClient,
  DlnaListing,
  DlnaServer,
} from '@/services/dlna/types';
import { FaultInjector } from './faultInjector';

export interface FakeDlnaItem {
  fileName: string;
  sizeBytes: number;
  runtimeMin?: number;
}

export interface FakeContainer {
  /** By title. */
  containers?: Record<string, FakeContainer>;
  items?: FakeDlnaItem[];
}

export function createFakeServer(
  friendlyName: string,
  host: string,
): DlnaServer {
  return {
    deviceUdn: `uuid:${friendlyName}`,
    friendlyName,
    host,
    descriptionUrl: `http://${host}:8200/rootDesc.xml`,
    contentDirectory: {
      serviceType: 'urn:schemas-upnp-org:service:ContentDirectory:1',
      controlUrl: `http://${host}:8200/control`,
    },
  };
}

export class FakeDlnaClient extends FaultInjector implements DlnaClient {
  servers: DlnaServer[] = [];
  /** How long a search continues after the last server has answered. */
  searchDurationMs = 0;
  /** A container's id is its index here. */
  private listings: DlnaListing[] = [];
  private itemCount = 0;

  constructor(private readonly mediaBaseUrl: string) {
    super();
  }

  /** Numbers containers and items in order, so another tree reuses their ids and URLs, as minidlna does. */
  setTree(root: FakeContainer): void {
    this.listings = [];
    this.itemCount = 0;
    this.addContainer(root);
  }

  findFileSize(streamUrl: string): number | undefined {
    return this.listings
      .flatMap(listing => listing.files)
      .find(file => file.streamUrl === streamUrl)?.sizeBytes;
  }

  async discoverServers(
    onServer: (server: DlnaServer) => void,
    signal?: AbortSignal,
  ): Promise<void> {
    await this.applyFaults(signal);
    for (const server of this.servers) onServer(server);
    if (this.searchDurationMs > 0) {
      await waitForDelay(this.searchDurationMs, signal);
    }
  }

  async describeServer(
    address: string,
    signal?: AbortSignal,
  ): Promise<DlnaServer> {
    await this.applyFaults(signal);
    const server = this.servers.find(({ descriptionUrl, host }) =>
      [descriptionUrl, host].includes(address.trim()),
    );
    if (server) return server;
    const message = `No server: address=${address}`;
    throw new ServiceError({ kind: 'unreachable' }, message);
  }

  async browseContainer(
    _server: DlnaServer,
    containerId: string,
    signal?: AbortSignal,
  ): Promise<DlnaListing> {
    await this.applyFaults(signal);
    const listing = this.listings[Number(containerId)];
    if (listing) return listing;
    const message = `No container: containerId=${containerId}`;
    throw new ServiceError({ kind: 'notFound' }, message);
  }

  private addContainer({ containers = {}, items = [] }: FakeContainer): string {
    const containerId = String(this.listings.length);
    const listing: DlnaListing = { containers: [], files: [] };
    this.listings.push(listing);

    for (const item of items) {
      this.itemCount += 1;
      listing.files.push({
        ...item,
        containerId,
        relativePath: item.fileName,
        mimeType: getVideoMimeType(item.fileName),
        streamUrl: `${this.mediaBaseUrl}${this.itemCount}.mp4`,
      });
    }
    for (const [title, child] of Object.entries(containers)) {
      const childCount =
        Object.keys(child.containers ?? {}).length + (child.items?.length ?? 0);
      const id = this.addContainer(child);
      listing.containers.push({ id, title, childCount });
    }
    return containerId;
  }
}
