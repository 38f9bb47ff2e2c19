import type { HttpClient } from '../http/types';

export interface UdpSocket {
  /**
   * Resolves once the system has accepted the datagram. Otherwise it rejects
   * with `permissionDenied` or `unreachable`, and the socket must be replaced.
   */
  sendMessage(message: string, port: number, host: string): Promise<void>;
  close(): void;
}

export type UdpMessageListener = (
  message: string,
  senderAddress: string,
) => void;

/** Resolves with an IPv4 socket that is bound to a free port. */
export type CreateUdpSocket = (
  onMessage: UdpMessageListener,
) => Promise<UdpSocket>;

export interface UpnpTransport {
  httpClient: HttpClient;
  createUdpSocket: CreateUdpSocket;
}

export interface UpnpService {
  /** As the device states it, such as "urn:schemas-upnp-org:service:AVTransport:2". */
  serviceType: string;
  controlUrl: string;
}

export interface UpnpDevice {
  deviceUdn: string;
  friendlyName: string;
  modelName?: string;
  /** A host name or IP address, without a port. */
  host: string;
  descriptionUrl: string;
  services: UpnpService[];
}
