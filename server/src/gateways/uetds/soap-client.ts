import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import type { TransportCredentials, TransportRefusal } from '../transport.js';

const SOAP_NAMESPACE = 'http://schemas.xmlsoap.org/soap/envelope/';
const SERVICE_NAMESPACE = 'http://uetds.unetws.udhb.gov.tr/';
const LIST_ELEMENTS = ['seferListesi', 'yukListesi', 'uetdsEsyaSonuc', 'iptalTuruListesi'];
// XML 1.0 cannot represent most control characters, even escaped.
const CONTROL_CHARACTERS = /[\p{Cc}\uFFFE\uFFFF]/gu;

export interface ResultStatus {
  sonucKodu: string;
  sonucMesaji?: string;
}

export interface RemoteLoad {
  yukId: string;
  firmaYukNo?: string;
  durum?: string;
}

/** The `return` element of a response, with the children that the adapter reads from any operation. */
export interface SoapResult extends ResultStatus {
  seferId?: string;
  seferListesi?: { seferId: string; firmaSeferNo?: string; durum?: string }[];
  seferDetayi?: Record<string, string | undefined>;
  yukListesi?: RemoteLoad[];
  uetdsEsyaSonuc?: ResultStatus[];
  iptalTuruListesi?: { kodu: string; aciklama?: string }[];
}

export interface SoapClient {
  /** `parameters` are serialized in insertion order, which must be the schema's. Undefined values are omitted. */
  callOperation(operation: string, parameters: object): Promise<SoapResult>;
}

export interface SoapEndpoint {
  url: string;
  timeoutMs: number;
}

/** The service answered, and did not accept the request. */
export class RefusalError extends Error {
  constructor(readonly refusal: TransportRefusal) {
    super('U-ETDS refused the request.');
  }
}

const builder = new XMLBuilder({ ignoreAttributes: false });
// Values stay text: ids are 64-bit, and codes can have leading zeros.
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => LIST_ELEMENTS.includes(name),
});

function buildEnvelope(operation: string, { username, password }: TransportCredentials, parameters: object): string {
  const request = {
    '@_xmlns:uetds': SERVICE_NAMESPACE,
    wsuser: { kullaniciAdi: username, sifre: password },
    ...parameters,
  };
  const envelope: string = builder.build({
    'soap:Envelope': { '@_xmlns:soap': SOAP_NAMESPACE, 'soap:Body': { [`uetds:${operation}`]: request } },
  });
  return envelope.replace(CONTROL_CHARACTERS, ' ');
}

function parseResponse(operation: string, httpStatus: number, text: string): SoapResult {
  if (httpStatus === 401 || httpStatus === 403) {
    throw new RefusalError({ error: `U-ETDS answered HTTP ${httpStatus}.`, failureReason: 'credentialsRefused' });
  }
  const body = parser.parse(text).Envelope?.Body;
  if (body?.Fault) throw new RefusalError({ error: String(body.Fault.faultstring || body.Fault.faultcode) });

  const result: SoapResult | undefined = body?.[`${operation}Response`]?.return;
  if (!result?.sonucKodu) throw new Error(`The HTTP ${httpStatus} response to ${operation} has no sonucKodu.`);
  return result;
}

export function createSoapClient({ url, timeoutMs }: SoapEndpoint, credentials: TransportCredentials): SoapClient {
  const basicToken = Buffer.from(`${credentials.username}:${credentials.password}`).toString('base64');
  return {
    async callOperation(operation, parameters) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          Authorization: `Basic ${basicToken}`,
          'Content-Type': 'text/xml; charset=utf-8',
          SOAPAction: `"${SERVICE_NAMESPACE}uetdsesya/${operation}"`,
        },
        body: buildEnvelope(operation, credentials, parameters),
        // The body holds the password, so it is sent to `url` only.
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return parseResponse(operation, response.status, await response.text());
    },
  };
}

/** Throws a RefusalError with the messages of all `statuses` whose sonucKodu is not 0. */
export function requireSuccess(...statuses: ResultStatus[]): void {
  const messages = statuses
    .filter(({ sonucKodu }) => sonucKodu !== '0')
    .map(({ sonucKodu, sonucMesaji }) => sonucMesaji || `U-ETDS ${sonucKodu}`);
  if (messages.length > 0) throw new RefusalError({ error: [...new Set(messages)].join('\n') });
}
