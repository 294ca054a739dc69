import { type AuditEvent, listChangeLines } from '@/models/auditEvents';
import type { Schemas } from '@/types/api';

const UNIT_ID = '11111111-1111-1111-1111-111111111111';

function buildEdit(
  recordType: string,
  change: Schemas['AuditFieldChange'],
): Pick<AuditEvent, 'recordType' | 'action' | 'changes' | 'namesById'> {
  return { recordType, action: 'update', changes: [change], namesById: { [UNIT_ID]: 'Depo' } };
}

it.each([
  ['an enum value by its label', 'member', { field: 'role', from: 'field', to: 'hr' }, 'Role: Field user → HR officer'],
  ['an id by its name', 'unit', { field: 'parentId', from: null, to: UNIT_ID }, 'Part of: Depo'],
  ['withheld values as a change', 'member', { field: 'phone' }, 'Phone: changed'],
  [
    'a list by its difference',
    'organization',
    { field: 'modules', from: ['safety', 'hr'], to: ['safety', 'hazmat'] },
    'Modules: Hazardous goods added; Human resources removed',
  ],
])('prints %s', (_name, recordType, change, expectedLine) => {
  expect(listChangeLines(buildEdit(recordType, change))).toEqual([expectedLine]);
});

it('leaves out a field that has no label', () => {
  expect(listChangeLines(buildEdit('unit', { field: 'pathIds', from: [], to: [UNIT_ID] }))).toEqual([]);
});
