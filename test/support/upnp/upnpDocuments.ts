// These documents do not use the app's `escapeXml`, so that a fault in it cannot cancel out.
export const CONTENT_DIRECTORY_TYPE =
  'urn:schemas-upnp-org:service:ContentDirectory:1';

function escapeText(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&#34;');
}

export function formatDevice({
  deviceUdn = 'uuid:nas',
  friendlyName = 'NAS',
  serviceType = CONTENT_DIRECTORY_TYPE,
  controlUrl = '/control',
  embeddedDevices = '',
} = {}) {
  return `<device>
    <friendlyName>${friendlyName}</friendlyName><UDN>${deviceUdn}</UDN>
    <serviceList><service>
      <serviceType>${serviceType}</serviceType><controlURL>${controlUrl}</controlURL>
    </service></serviceList>
    <deviceList>${embeddedDevices}</deviceList>
  </device>`;
}

export function formatDescription(content = formatDevice()) {
  return `<?xml version="1.0"?><root xmlns="urn:schemas-upnp-org:device-1-0">${content}</root>`;
}

export function formatEnvelope(content) {
  return `<?xml version="1.0"?><s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${content}</s:Body></s:Envelope>`;
}

export function formatFault(errorCode) {
  return formatEnvelope(
    `<s:Fault><detail><UPnPError><errorCode>${errorCode}</errorCode></UPnPError></detail></s:Fault>`,
  );
}

export function formatResource({
  url = 'http://nas.test/1.mp4',
  mimeType = 'video/mp4',
  flags = '*',
  attributes = 'size="100"',
} = {}) {
  return `<res protocolInfo="http-get:*:${mimeType}:${flags}" ${attributes}>${escapeText(url)}</res>`;
}

export function formatItem(title, content = formatResource()) {
  const text = escapeText(title);
  return `<item id="${text}"><dc:title>${text}</dc:title>${content}</item>`;
}

export function formatContainer(id, title = id) {
  return `<container id="${escapeText(id)}"><dc:title>${escapeText(title)}</dc:title></container>`;
}

export function formatDidl(objects) {
  return `<DIDL-Lite xmlns:dc="http://purl.org/dc/elements/1.1/">${objects.join('')}</DIDL-Lite>`;
}

export function formatBrowseResponse(objects, totalMatches = objects.length) {
  return formatEnvelope(
    `<u:BrowseResponse><Result>${escapeText(formatDidl(objects))}</Result><NumberReturned>${objects.length}</NumberReturned><TotalMatches>${totalMatches}</TotalMatches></u:BrowseResponse>`,
  );
}
