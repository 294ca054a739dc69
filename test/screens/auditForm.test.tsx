import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { auditsFeature } from '@/app/audits/manifest';
import { listAuditDrafts } from '@/models/audits';
import { buildChecklistSave } from '@/models/checklists';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

const CHECKLIST_ID = '7d9f1c52-3b1e-4c6a-9a55-0f2b8e4d6c01';

async function saveChecklist(phone: TestPhone, text: string): Promise<void> {
  const target = { id: CHECKLIST_ID, existing: await phone.replica.findRecord('checklist', CHECKLIST_ID) };
  const sections = [{ title: 'Exits', questions: [{ text }] }];
  await phone.queueWrite(buildChecklistSave(target, { module: 'safety', name: 'Fire safety', sections }));
}

/** Offline, on the only question of a new audit. */
async function openQuestion(): Promise<TestPhone> {
  const phone = await new TestPhone(new FakeServer({ permissions: ['safetyAudit:write'] })).signIn();
  await phone.setOnline(false);
  await saveChecklist(phone, 'Are all exits clear?');
  renderScreen(phone, auditsFeature, 'AuditForm', { module: 'safety', checklistId: CHECKLIST_ID });
  fireEvent.press(await screen.findByRole('button', { name: 'Go to questions' }));
  return phone;
}

it('disables finishing while a question is unanswered', async () => {
  await openQuestion();

  fireEvent.press(await screen.findByRole('button', { name: 'Review' }));

  expect(await screen.findByRole('button', { name: 'Finish audit' })).toBeDisabled();
});

it('resumes a draft with its own questions after the checklist was edited', async () => {
  const phone = await openQuestion();
  fireEvent.press(await screen.findByRole('radio', { name: 'Fail' }));
  screen.unmount();
  await waitFor(async () => expect(await listAuditDrafts(phone.replica)).toHaveLength(1));
  await saveChecklist(phone, 'Is the alarm panel on?');
  const [draft] = await listAuditDrafts(phone.replica);

  renderScreen(phone, auditsFeature, 'AuditForm', { draftKey: draft?.draftKey });

  expect(await screen.findByText('1. Are all exits clear?')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Fail' })).toBeChecked();
});
