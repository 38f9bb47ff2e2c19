import { getFailure, ServiceError } from '@/domain/failure';
import { assertSuccessStatus } from '../http/assertSuccessStatus';
import type { HttpClient, HttpRequest, HttpResponse } from '../http/types';
import type { UpnpService } from './types';
import {
  escapeXml,
  findChild,
  getChildText,
  getLocalName,
  getText,
  listChildren,
  parseXml,
  type XmlElement,
} from './xml';

const MAX_ATTEMPT_COUNT = 6;

/** Devices require the arguments in the order of the service's specification. */
export type ActionArguments = Record<string, string | number>;

/** The output arguments by name, unescaped once. */
export type ActionResult = Record<string, string | undefined>;

class UpnpFaultError extends ServiceError {
  readonly errorCode: number;

  constructor(actionName: string, errorCode: number) {
    super(
      { kind: 'serverError' },
      `UPnP action failed: actionName=${actionName}, errorCode=${errorCode}`,
    );
    this.errorCode = errorCode;
  }
}

/** Returns the UPnP errorCode if `error` is a SOAP fault (0 if the fault has none). */
export function getFaultCode(error: unknown): number | undefined {
  return error instanceof UpnpFaultError ? error.errorCode : undefined;
}

/** Calls an idempotent action of `service`. A SOAP fault rejects with `serverError`; see `getFaultCode`. */
export async function invokeAction(
  httpClient: HttpClient,
  { serviceType, controlUrl }: UpnpService,
  actionName: string,
  actionArguments: ActionArguments,
  options: Pick<HttpRequest, 'timeoutMs' | 'signal' | 'limitName'>,
): Promise<ActionResult> {
  const response = await requestWithRetries(httpClient, {
    ...options,
    url: controlUrl,
    method: 'POST',
    headers: {
      'Content-Type': 'text/xml; charset="utf-8"',
      SOAPACTION: `"${serviceType}#${actionName}"`,
      // libupnp closes the connection without saying so, and a POST that reuses it fails.
      Connection: 'close',
    },
    body: formatEnvelope(serviceType, actionName, actionArguments),
  });
  return parseActionResponse(response, actionName);
}

/**
 * Some HTTP stacks reuse a connection despite `Connection: close`, and each of
 * several concurrent calls can leave a closed one. All attempts share `timeoutMs`.
 */
async function requestWithRetries(
  httpClient: HttpClient,
  request: HttpRequest,
): Promise<HttpResponse<string>> {
  const deadline = Date.now() + request.timeoutMs;
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      const timeoutMs = Math.max(0, deadline - Date.now());
      return await httpClient.requestText({ ...request, timeoutMs });
    } catch (error) {
      const isRetryable = getFailure(error).kind === 'unreachable';
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

function formatEnvelope(
  serviceType: string,
  actionName: string,
  actionArguments: ActionArguments,
): string {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">',
    `<s:Body><u:${actionName} xmlns:u="${escapeXml(serviceType)}">`,
    ...Object.entries(actionArguments).map(
      ([name, value]) => `<${name}>${escapeXml(String(value))}</${name}>`,
    ),
    `</u:${actionName}></s:Body></s:Envelope>`,
  ].join('');
}

function parseActionResponse(
  response: HttpResponse<string>,
  actionName: string,
): ActionResult {
  const body = parseEnvelopeBody(response);
  const fault = findChild(body, 'Fault');
  if (fault) {
    const upnpError = findChild(findChild(fault, 'detail'), 'UPnPError');
    const errorCode = Number(getChildText(upnpError, 'errorCode')) || 0;
    throw new UpnpFaultError(actionName, errorCode);
  }

  assertSuccessStatus(response);
  const result = findChild(body, `${actionName}Response`);
  if (!result) {
    throw new ServiceError(
      { kind: 'invalidResponse' },
      `The SOAP body has no response element: actionName=${actionName}`,
    );
  }
  return Object.fromEntries(
    listChildren(result).map(element => [
      getLocalName(element),
      getText(element),
    ]),
  );
}

function parseEnvelopeBody(
  response: HttpResponse<string>,
): XmlElement | undefined {
  try {
    return findChild(parseXml(response.body, 'Envelope'), 'Body');
  } catch (error) {
    // For an HTML error page, the status is the more specific cause.
    assertSuccessStatus(response);
    throw error;
  }
}
