import { screen, userEvent } from '@testing-library/react-native';
import { healthFeature } from '@/app/health/manifest';
import type { Schemas } from '@/types/api';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

const COMPLETE_ACCESS: Schemas['MedicalAccess'] = { colleagues: [], hasOrphanedNotes: false, hasLockedOwnNotes: false };

async function openExamination(access: Schemas['MedicalAccess'] | undefined, isAnonymized = false): Promise<void> {
  const server = new FakeServer({ permissions: ['examination:write', 'medicalNote:read', 'medicalNote:write'] });
  server.responses.set('/medical-access', access);
  const personId = server.putRecord('person', { fullName: 'Ali Güler', status: 'active', isAnonymized }).id;
  const { id } = server.putRecord('examination', {
    personId,
    kind: 'periodic',
    result: 'fit',
    examinedAt: '2026-05-01',
    nextDueAt: '2027-05-01',
  });
  renderScreen(await new TestPhone(server).signIn(), healthFeature, 'ExaminationDetail', { id });
}

it.each([
  ['the member lacks a note', { ...COMPLETE_ACCESS, hasOrphanedNotes: true }],
  ['the access could not be fetched', undefined],
])('does not claim that no notes exist if %s', async (_name, access) => {
  await openExamination(access);

  expect(await screen.findByText('Colleagues’ notes need a handover')).toBeOnTheScreen();
  expect(screen.queryByText('No notes yet')).toBeNull();
});

it.each([
  { isAnonymized: false, expectedCount: 2 },
  { isAnonymized: true, expectedCount: 0 },
])(
  'offers $expectedCount editing controls for a person with isAnonymized $isAnonymized',
  async ({ isAnonymized, expectedCount }) => {
    await openExamination(COMPLETE_ACCESS, isAnonymized);
    await screen.findByText('Ali Güler');
    await screen.findByText('No notes yet');

    expect(screen.queryAllByLabelText(/^(More actions|Add note)/)).toHaveLength(expectedCount);
  },
);

it('tells a returning physician that their earlier notes are locked', async () => {
  await openExamination({ ...COMPLETE_ACCESS, hasOrphanedNotes: true, hasLockedOwnNotes: true });

  expect(await screen.findByText('Your earlier notes are locked')).toBeOnTheScreen();
});

it('offers a redaction only after the physician selects a pending text', async () => {
  const server = new FakeServer({ permissions: ['medicalNote:read', 'medicalNote:write'] });
  const { id } = server.putRecord('medicalNote', {
    notedAt: '2026-05-01',
    text: 'Brought in by Cemal Bulut',
    fileUrls: [],
    pendingRedactions: ['Cemal Bulut'],
  });
  renderScreen(await new TestPhone(server).signIn(), healthFeature, 'MedicalNoteDetail', { id });
  await screen.findByRole('button', { name: 'Keep note unchanged' });

  await userEvent.press(screen.getByRole('checkbox', { name: /Cemal Bulut/ }));

  expect(screen.getByRole('button', { name: 'Remove ticked text' })).toBeOnTheScreen();
});
