import { hasPermission, requirePermission } from '../../access/permissions.js';
import type { Language } from '../../api.js';
import { toDateValue, type Workbook } from '../../spreadsheets/write.js';
import type { ReadContext } from '../../sync/context.js';
import { listRegisterRows, type RegisterRow } from './queries.js';

const LABELS = {
  sheetName: { en: 'Incidents', tr: 'Olaylar' },
  date: { en: 'Date', tr: 'Tarih' },
  time: { en: 'Time', tr: 'Saat' },
  type: { en: 'Type', tr: 'Tür' },
  unit: { en: 'Unit', tr: 'Birim' },
  description: { en: 'Description', tr: 'Olayın oluş şekli' },
  person: { en: 'Injured person', tr: 'Kazazede' },
  injury: { en: 'Injury', tr: 'Yaralanma' },
  lostDays: { en: 'Lost days', tr: 'Kayıp iş günü' },
  incapacityDegree: { en: 'Permanent incapacity (%)', tr: 'Sürekli iş göremezlik (%)' },
  isFatal: { en: 'Fatal', tr: 'Ölümlü' },
  witnesses: { en: 'Witnesses', tr: 'Tanıklar' },
  reporter: { en: 'Reported by', tr: 'Bildiren' },
  status: { en: 'Status', tr: 'Durum' },
  rootCauseCategory: { en: 'Kind of cause', tr: 'Neden türü' },
  rootCause: { en: 'Root cause', tr: 'Kök neden' },
  sgkDueAt: { en: 'SGK deadline', tr: 'SGK için son gün' },
  sgkReportedAt: { en: 'SGK notified on', tr: 'SGK bildirim tarihi' },
  sgkReference: { en: 'SGK reference', tr: 'SGK referans no' },

  yes: { en: 'Yes', tr: 'Evet' },
  nearMiss: { en: 'Near miss', tr: 'Ramak kala' },
  accident: { en: 'Accident', tr: 'İş kazası' },
  open: { en: 'Open', tr: 'Açık' },
  investigated: { en: 'Investigated', tr: 'İncelendi' },
  closed: { en: 'Closed', tr: 'Kapatıldı' },
  equipment: { en: 'Machine or equipment', tr: 'Makine veya ekipman' },
  environment: { en: 'Work environment', tr: 'Çalışma ortamı' },
  procedure: { en: 'Method or instruction', tr: 'Yöntem veya talimat' },
  training: { en: 'Training or competence', tr: 'Eğitim veya yetkinlik' },
  behavior: { en: 'Unsafe act', tr: 'Güvensiz davranış' },
  management: { en: 'Planning or supervision', tr: 'Planlama veya gözetim' },
};

/** Every incident that the member may read, the newest first. */
export async function buildIncidentRegister(context: ReadContext, language: Language): Promise<Workbook<RegisterRow>> {
  if (!hasPermission(context.member, 'incident:readAccidents')) requirePermission(context.member, 'incident:read');
  const getLabel = (key: keyof typeof LABELS): string => LABELS[key][language];
  return {
    sheetName: getLabel('sheetName'),
    rows: await listRegisterRows(context),
    columns: [
      { title: getLabel('date'), width: 12, getValue: (row) => toDateValue(row.localDate) },
      { title: getLabel('time'), width: 8, getValue: (row) => row.localTime },
      { title: getLabel('type'), width: 12, getValue: (row) => getLabel(row.type) },
      { title: getLabel('unit'), getValue: (row) => row.unitName },
      { title: getLabel('description'), width: 60, getValue: (row) => row.description },
      { title: getLabel('person'), getValue: (row) => row.personName },
      { title: getLabel('injury'), width: 30, getValue: (row) => row.injury },
      { title: getLabel('lostDays'), width: 14, getValue: (row) => row.lostDays },
      { title: getLabel('incapacityDegree'), getValue: (row) => row.incapacityDegree },
      { title: getLabel('isFatal'), width: 10, getValue: (row) => (row.isFatal ? getLabel('yes') : null) },
      { title: getLabel('witnesses'), width: 30, getValue: (row) => row.witnesses },
      { title: getLabel('reporter'), getValue: (row) => row.reporterName },
      { title: getLabel('status'), width: 14, getValue: (row) => getLabel(row.status) },
      {
        title: getLabel('rootCauseCategory'),
        getValue: (row) => row.rootCauseCategory && getLabel(row.rootCauseCategory),
      },
      { title: getLabel('rootCause'), width: 60, getValue: (row) => row.rootCause },
      { title: getLabel('sgkDueAt'), getValue: (row) => toDateValue(row.sgkDueAt) },
      { title: getLabel('sgkReportedAt'), getValue: (row) => toDateValue(row.sgkReportedAt) },
      { title: getLabel('sgkReference'), getValue: (row) => row.sgkReference },
    ],
  };
}
