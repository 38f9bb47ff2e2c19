import { ServiceError } from '@/domain/failure';
import { parseHttpUrl } from '@/domain/httpUrl';

export interface ServerAddress {
  url: URL;
  /** The typed port. Unlike `url.port`, it can be the scheme's default. */
  port?: number;
}

/** An optional scheme, a host without credentials, an optional port and an optional path. */
const ADDRESS =
  /^(?:(https?):\/*)?(\[[\da-f:]+\]|[^\s:/@?#\\]+)(?::(\d+))?(\/.*)?$/i;

const IPV4_OCTET_COUNT = 4;

/** Parses an address as a viewer types it, or throws `invalidUrl`. */
export function parseServerAddress(address: string): ServerAddress {
  // Phone keyboards insert a space after punctuation.
  const compactAddress = address.trim().replace(/ *([.:/]) */g, '$1');
  const [, scheme = 'http', typedHost = '', port, path = '/'] =
    ADDRESS.exec(compactAddress) ?? [];
  const host = normalizeHost(typedHost);
  const url = host && parseHttpUrl(`${scheme}://${host}:${port ?? ''}${path}`);
  if (!url) {
    // The message omits `address`, which can contain a password.
    throw new ServiceError(
      { kind: 'invalidUrl' },
      'address is neither a host nor an http(s) URL',
    );
  }
  return { url, port: port ? Number(port) : undefined };
}

/**
 * `URL` would read "192.168.1" as 192.168.0.1 and "020" as octal, which are
 * other hosts. A numeric keypad has a comma instead of a dot in many locales.
 */
function normalizeHost(host: string): string | undefined {
  if (!/^[\d.,]+$/.test(host)) return host;
  const octets = host.split(/[.,]/).filter(Boolean).map(Number);
  return octets.length === IPV4_OCTET_COUNT ? octets.join('.') : undefined;
}
