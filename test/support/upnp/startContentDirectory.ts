import { text as readText } from 'node:stream/consumers';
import { XMLParser } from 'fast-xml-parser';
import { createDlnaClient } from '@/services/dlna/createDlnaClient';
import { axiosHttpClient } from '@/services/http/axiosHttpClient';
import { startHttpServer } from '../startHttpServer';
import { createFakeUdpNetwork } from './fakeUdpNetwork';
import { CONTENT_DIRECTORY_TYPE } from './upnpDocuments';

const requestParser = new XMLParser({
  htmlEntities: true,
  parseTagValue: false,
  removeNSPrefix: true,
  trimValues: false,
});

/**
 * Serves Browse on loopback, and returns the real client with that server.
 * `handleBrowse` returns the response body, or writes to `response` itself.
 */
export async function startContentDirectory(handleBrowse) {
  const browseRequests = [];
  const controlUrl = await startHttpServer(async (request, response) => {
    const { Envelope } = requestParser.parse(await readText(request));
    const { ObjectID, StartingIndex, RequestedCount } = Envelope.Body.Browse;
    const browseRequest = {
      containerId: ObjectID,
      startingIndex: Number(StartingIndex),
      requestedCount: Number(RequestedCount),
    };
    browseRequests.push(browseRequest);
    const body = handleBrowse(browseRequest, response);
    if (body !== undefined) response.end(body);
  });

  const client = createDlnaClient({
    httpClient: axiosHttpClient,
    createUdpSocket: createFakeUdpNetwork().createUdpSocket,
  });
  const contentDirectory = { serviceType: CONTENT_DIRECTORY_TYPE, controlUrl };
  return { client, server: { contentDirectory }, browseRequests };
}
