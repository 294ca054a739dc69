import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { XMLBuilder, XMLParser } from 'fast-xml-parser';

type Fields = Record<string, string>;

interface Parameters {
  seferId?: string;
  yukId?: string;
  plaka?: string;
  seferBaslangicTarihi?: string;
  seferBilgileriInput: Fields;
  yukBilgileriInput: Fields;
  yukBilgileriInputList: Fields[];
}

/** `timeout` applies the request and sends no response. The others do not apply it. */
type Failure = 'timeout' | { refusal: string } | { fault: string } | { httpStatus: number };

export const UNKNOWN_UN_ID = '999999';

const SUCCESS = { sonucKodu: 0, sonucMesaji: 'İŞLEM BAŞARILI' };
const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name) => name === 'yukBilgileriInputList',
});
const builder = new XMLBuilder({ ignoreAttributes: false });

function buildEnvelope(body: object): string {
  return builder.build({ 'S:Envelope': { '@_xmlns:S': 'http://schemas.xmlsoap.org/soap/envelope/', 'S:Body': body } });
}

/** A loopback SOAP server. It stores whatever it is sent, duplicates included. */
export class UetdsMock {
  readonly requests: { operation: string; headers: http.IncomingHttpHeaders; body: string }[] = [];
  readonly trips: Fields[] = [];
  readonly loads: Fields[] = [];
  private readonly failures = new Map<string, Failure>();
  private readonly server = http.createServer((request, response) => this.handleRequest(request, response));

  /** Resolves to the URL. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  close(): void {
    this.server.close().closeAllConnections();
  }

  failOnce(operation: string, failure: Failure): void {
    this.failures.set(operation, failure);
  }

  private async handleRequest(request: http.IncomingMessage, response: http.ServerResponse): Promise<void> {
    const body = await text(request);
    const [operation, parameters] = Object.entries<Parameters>(parser.parse(body, true).Envelope.Body)[0]!;
    this.requests.push({ operation, headers: request.headers, body });
    const failure = this.failures.get(operation);
    this.failures.delete(operation);

    const sendResult = (result: object) => {
      const element = { '@_xmlns:ns0': 'http://uetds.unetws.udhb.gov.tr/', return: result };
      response.end(buildEnvelope({ [`ns0:${operation}Response`]: element }));
    };
    if (!failure) sendResult({ ...SUCCESS, ...this.applyOperation(operation, parameters) });
    else if (failure === 'timeout') this.applyOperation(operation, parameters);
    else if ('refusal' in failure) sendResult({ sonucKodu: 34, sonucMesaji: failure.refusal });
    else if ('httpStatus' in failure) response.writeHead(failure.httpStatus).end('<html>Error</html>');
    else
      response.writeHead(500).end(buildEnvelope({ 'S:Fault': { faultcode: 'S:Server', faultstring: failure.fault } }));
  }

  private applyOperation(operation: string, parameters: Parameters): object {
    const trip = this.trips.find(({ seferId }) => seferId === parameters.seferId);
    const load = this.loads.find(({ yukId }) => yukId === parameters.yukId);
    switch (operation) {
      case 'seferListesiV3':
        return {
          seferListesi: this.trips.filter(
            ({ plaka1, baslangicTarihi }) =>
              plaka1 === parameters.plaka && baslangicTarihi === parameters.seferBaslangicTarihi,
          ),
        };
      case 'seferDetayiV3':
        return { seferDetayi: trip, yukListesi: this.loads.filter(({ seferId }) => seferId === parameters.seferId) };
      case 'yeniSeferEkleV3': {
        // Above Number.MAX_SAFE_INTEGER, as an xs:long can be.
        const seferId = `9007199254740993${this.trips.length + 1}`;
        this.trips.push({ ...parameters.seferBilgileriInput, seferId, durum: 'GEÇERLİ' });
        return { seferId };
      }
      case 'sefereYukEkleV3':
        return { uetdsEsyaSonuc: parameters.yukBilgileriInputList.map((input) => this.addLoad(trip!.seferId!, input)) };
      case 'iptalTurleri':
        return {
          iptalTuruListesi: [
            { kodu: 1, aciklama: 'ARAÇ ARIZASI' },
            { kodu: 99, aciklama: 'DİĞER' },
          ],
        };
      case 'seferDuzenleV3':
        Object.assign(trip!, parameters.seferBilgileriInput);
        return {};
      case 'yukDuzenleV3':
        Object.assign(load!, parameters.yukBilgileriInput);
        return {};
      case 'yukIptalEtV3':
        load!.durum = 'İPTAL';
        return {};
      default:
        throw new Error(`The mock does not implement operation ${operation}.`);
    }
  }

  private addLoad(seferId: string, input: Fields): object {
    if (input.unId === UNKNOWN_UN_ID) return { sonucKodu: 61, sonucMesaji: 'UN ID geçersiz.' };
    const yukId = String(this.loads.length + 1);
    this.loads.push({ ...input, seferId, yukId, durum: 'GEÇERLİ' });
    return { ...SUCCESS, yukId };
  }
}
