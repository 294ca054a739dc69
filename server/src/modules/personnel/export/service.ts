import { hasPermission } from '../../../access/permissions.js';
import type { Language } from '../../../api.js';
import { toDateValue, type Workbook, type WorkbookColumn } from '../../../spreadsheets/write.js';
import type { ReadContext } from '../../../sync/context.js';
import { foldText } from '../../../utils/text.js';
import { COLUMN_TITLES, SHEET_NAMES, STATUS_LABELS } from '../columns.js';
import { listVisibleUnits } from '../people/queries.js';
import { UnitDirectory } from '../unit-directory.js';
import { type ExportedPerson, listExportedPeople, type PersonFilter } from './queries.js';

const TEXTS = {
  en: { status: 'Status', terminationDate: 'Last working day' },
  tr: { status: 'Durum', terminationDate: 'İşten çıkış tarihi' },
};

/** The search of the app's list: the first digits of a national ID, or terms of the name and job title. */
function filterBySearch(people: ExportedPerson[], search: string): ExportedPerson[] {
  const terms = foldText(search).split(' ');
  const digits = terms.join('');
  if (/^\d{4,}$/.test(digits)) return people.filter((person) => person.nationalId?.startsWith(digits));
  return people.filter(({ fullName, jobTitle }) => {
    const text = foldText(`${fullName} ${jobTitle ?? ''}`);
    return terms.every((term) => text.includes(term));
  });
}

export async function buildPeopleWorkbook(
  context: ReadContext,
  filter: PersonFilter,
  language: Language,
): Promise<Workbook<ExportedPerson>> {
  const texts = TEXTS[language];
  const units = new UnitDirectory(await listVisibleUnits(context));
  const people = await listExportedPeople(context, filter);
  const jobColumns: WorkbookColumn<ExportedPerson>[] = [
    { title: COLUMN_TITLES.fullName[language], width: 28, getValue: (person) => person.fullName },
    { title: COLUMN_TITLES.jobTitle[language], width: 28, getValue: (person) => person.jobTitle },
    { title: COLUMN_TITLES.unit[language], width: 24, getValue: (person) => units.findLabel(person.unitId) },
    { title: COLUMN_TITLES.hireDate[language], getValue: (person) => toDateValue(person.hireDate) },
    { title: texts.status, width: 12, getValue: (person) => STATUS_LABELS[language][person.status] },
    { title: texts.terminationDate, getValue: (person) => toDateValue(person.terminationDate) },
  ];
  const identityColumns: WorkbookColumn<ExportedPerson>[] = [
    { title: COLUMN_TITLES.nationalId[language], getValue: (person) => person.nationalId ?? null },
    { title: COLUMN_TITLES.birthDate[language], getValue: (person) => toDateValue(person.birthDate) },
    { title: COLUMN_TITLES.phone[language], getValue: (person) => person.phone ?? null },
    { title: COLUMN_TITLES.email[language], width: 30, getValue: (person) => person.email ?? null },
  ];
  return {
    sheetName: SHEET_NAMES[language],
    columns: hasPermission(context.member, 'personIdentity:read') ? [...jobColumns, ...identityColumns] : jobColumns,
    rows: filter.search ? filterBySearch(people, filter.search) : people,
  };
}
