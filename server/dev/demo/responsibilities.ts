import type { Schemas } from '../../src/api.js';
import { saveResponsibility } from '../../src/modules/safety/responsibilities/service.js';
import { createAs, type Demo, getRelativeDate } from './demo.js';
import { getDemoPersonId } from './workforce/people.js';

const DUTIES: [string, Schemas['Responsibility']['kind'], string][] = [
  ['Ahmet Yılmaz', 'employeeRepresentative', 'Çalışan temsilcisi'],
  ['Ahmet Yılmaz', 'safetyCommitteeMember', 'İSG kurulu üyesi'],
  ['Onur Çelik', 'employerRepresentative', 'İşveren vekili'],
  ['Onur Çelik', 'safetyCommitteeMember', 'İSG kurulu üyesi'],
  ['Selin Yıldız', 'safetyCommitteeMember', 'İSG kurulu üyesi'],
  ['Hasan Korkmaz', 'equipmentOfficer', 'KKD sorumlusu'],
  ['Ali Güler', 'other', 'Sıcak çalışma izni sorumlusu'],
];

export async function seedResponsibilities(demo: Demo): Promise<void> {
  for (const [index, [name, kind, duty]] of DUTIES.entries()) {
    const personId = await getDemoPersonId(demo, name);
    await createAs(demo, 'safety', saveResponsibility, {
      personId,
      kind,
      duty,
      assignedAt: getRelativeDate(-400 + 35 * index),
    });
  }
}
