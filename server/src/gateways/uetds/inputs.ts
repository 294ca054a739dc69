// The keys of each input are in the element order of the U-ETDS schema.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Schemas } from '../../api.js';
import type { OutgoingDeclaration, TripCheckpoint } from '../transport.js';

dayjs.extend(utc);

const TURKISH_UTC_OFFSET_HOURS = 3;
const COUNTRY_CODE = 'TR';
const DANGEROUS_GOODS_CODE = '1';
const TRANSPORT_MODE_CODES = { packages: '1', tank: '2', bulk: '3' };
const EXEMPTION_CODES = { none: '1', points: '1136' };

const REQUIRED_TRIP_FIELDS: (keyof Schemas['TransportTrip'])[] = [
  'driverNationalId',
  'consignorName',
  'originProvinceCode',
  'consigneeName',
  'destinationProvinceCode',
  'arriveAt',
];

export type SoapInput = Record<string, string | undefined>;
export type TripKey = Pick<TripCheckpoint, 'vehiclePlate' | 'departAt'>;

function formatTurkishTime(instant: string | null | undefined): { date?: string; time?: string } {
  if (!instant) return {};
  const localTime = dayjs.utc(instant).add(TURKISH_UTC_OFFSET_HOURS, 'hour');
  return { date: localTime.format('DD/MM/YYYY'), time: localTime.format('HH:mm') };
}

function compactPlate(plate: string | null | undefined): string | undefined {
  return plate?.replace(/[ -]/g, '');
}

/** The fields that a draft may leave empty and U-ETDS requires, as dotted paths in the declaration's PUT body. */
export function listMissingFields({ trip, loads }: OutgoingDeclaration): string[] {
  const loadFields = loads.flatMap((load, index) => {
    if (load.uetdsUnId) return [];
    return index === 0 ? 'uetdsUnId' : `additionalLoads.${index - 1}.uetdsUnId`;
  });
  return [...loadFields, ...REQUIRED_TRIP_FIELDS.filter((field) => !trip[field])];
}

export function buildTripQuery({ vehiclePlate, departAt }: TripKey): SoapInput {
  return { seferBaslangicTarihi: formatTurkishTime(departAt).date, plaka: compactPlate(vehiclePlate) };
}

export function buildTripInput({ id, trip }: OutgoingDeclaration): SoapInput {
  const departure = formatTurkishTime(trip.departAt);
  const arrival = formatTurkishTime(trip.arriveAt);
  return {
    plaka1: compactPlate(trip.vehiclePlate),
    plaka2: compactPlate(trip.trailerPlate),
    sofor1TCNo: trip.driverNationalId ?? undefined,
    baslangicTarihi: departure.date,
    baslangicSaati: departure.time,
    bitisTarihi: arrival.date,
    bitisSaati: arrival.time,
    firmaSeferNo: id,
  };
}

export function buildLoadInputs({ id, trip, loads, isExempt }: OutgoingDeclaration): SoapInput[] {
  const departure = formatTurkishTime(trip.departAt);
  const arrival = formatTurkishTime(trip.arriveAt);
  return loads.map((load, index) => ({
    tasimaTuruKodu: DANGEROUS_GOODS_CODE,
    yuklemeUlkeKodu: COUNTRY_CODE,
    yuklemeIlMernisKodu: trip.originProvinceCode?.toString(),
    bosaltmaUlkeKodu: COUNTRY_CODE,
    bosaltmaIlMernisKodu: trip.destinationProvinceCode?.toString(),
    yuklemeTarihi: departure.date,
    yuklemeSaati: departure.time,
    bosaltmaTarihi: arrival.date,
    bosaltmaSaati: arrival.time,
    tehlikeliMaddeTasimaSekli: TRANSPORT_MODE_CODES[trip.transportMode ?? 'packages'],
    muafiyetTuru: isExempt ? EXEMPTION_CODES.points : EXEMPTION_CODES.none,
    unId: load.uetdsUnId ?? undefined,
    yukMiktari: String(load.quantityLitres ?? load.quantityKg),
    yukMiktariBirimi: load.quantityLitres ? 'L' : 'KG',
    gonderenUnvan: trip.consignorName ?? undefined,
    gonderenVergiNo: trip.consignorTaxNo ?? undefined,
    aliciUnvan: trip.consigneeName ?? undefined,
    aliciVergiNo: trip.consigneeTaxNo ?? undefined,
    firmaYukNo: `${id}-${index + 1}`,
  }));
}
