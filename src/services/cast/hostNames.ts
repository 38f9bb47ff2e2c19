const LOOPBACK_HOST_PATTERNS = [
  /(^|\.)localhost$/,
  /^127(\.\d+){3}$/,
  /^0\.0\.0\.0$/,
  /^::1?$/,
  // An IPv4-mapped address in 127.0.0.0/8, as `URL` serializes it.
  /^::ffff:7f[\da-f]{2}:[\da-f]+$/,
];

/** The domains of mDNS and of home routers, which public DNS does not resolve to the LAN. */
const LAN_DOMAINS = [
  'local',
  'localdomain',
  'lan',
  'home',
  'home.arpa',
  'internal',
  'intranet',
  'private',
  'corp',
  'fritz.box',
  'speedport.ip',
  'attlocal.net',
];

export function isLoopbackHost(host: string): boolean {
  const normalizedHost = normalizeHost(host);
  return LOOPBACK_HOST_PATTERNS.some(pattern => pattern.test(normalizedHost));
}

export function isLanOnlyHostName(host: string): boolean {
  const normalizedHost = normalizeHost(host);
  const isSingleLabel = !/[.:]/.test(normalizedHost);
  return (
    isSingleLabel ||
    LAN_DOMAINS.some(domain => `.${normalizedHost}`.endsWith(`.${domain}`))
  );
}

/** Removes the brackets of an IPv6 address and the trailing dot of an absolute name. */
function normalizeHost(host: string): string {
  return host.toLowerCase().replace(/^\[|\]$|\.$/g, '');
}
