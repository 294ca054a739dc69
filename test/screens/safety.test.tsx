import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { measurementsFeature } from '@/app/safety/measurements/manifest';
import { responsibilitiesFeature } from '@/app/safety/responsibilities/manifest';
import { trainingsFeature } from '@/app/safety/trainings/manifest';
import type { Schemas } from '@/types/api';
import { createId } from '@/utils/ids';
import { putAttendance, putPerson, putTraining } from '../models/safetyRecords';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

describe('the measurement form', () => {
  async function openForm(kindLabel: string, expectedUnit: string): Promise<FakeServer> {
    const phone = await new TestPhone(new FakeServer({ permissions: ['measurement:write'] })).signIn();
    renderScreen(phone, measurementsFeature, 'MeasurementForm', {});
    fireEvent.press(await screen.findByLabelText('Kind: Choose'));
    fireEvent.press(await screen.findByText(kindLabel));
    await screen.findByDisplayValue(expectedUnit);
    return phone.server;
  }

  it('reads 85,5 as 85.5', async () => {
    const server = await openForm('Noise', 'dB(A)');

    fireEvent.changeText(screen.getByLabelText('Value'), '85,5');
    fireEvent.press(screen.getByText('Save'));

    await waitFor(() => expect(server.writes).toMatchObject([{ body: { kind: 'noise', value: 85.5 } }]));
  });

  it('shows lighting under its limit as a breach', async () => {
    await openForm('Lighting', 'lx');

    fireEvent.changeText(screen.getByLabelText('Value'), '160');
    fireEvent.changeText(screen.getByLabelText('Limit'), '200');

    expect(await screen.findByText('Below limit')).toBeOnTheScreen();
  });
});

it("prefills a training's hours and validity from the hazard class", async () => {
  const server = new FakeServer({ permissions: ['training:write'] });
  server.putRecord('organization', { id: server.orgId, hazardClass: 'hazardous' });
  server.putRecord('trainingTopic', { name: 'Basic safety training', statutoryKind: 'basic' });

  renderScreen(await new TestPhone(server).signIn(), trainingsFeature, 'TrainingForm', {});

  expect(await screen.findByLabelText('Duration')).toHaveDisplayValue('12');
  expect(screen.getByLabelText('Valid for')).toHaveDisplayValue('24');
});

it('resumes an interrupted certificate batch after a restart', async () => {
  const server = new FakeServer({ permissions: ['training:write'] });
  const training = putTraining(server, { status: 'certified' });
  const expectedPaths = ['Ali', 'Banu', 'Cem'].map((fullName, index) => {
    const { id } = putAttendance(server, training, putPerson(server, { fullName }).id, {
      certificateNo: `2027-0000${index}`,
    });
    return `/attendances/${id}/attach-certificate`;
  });
  const phone = await new TestPhone(server).signIn();
  await phone.setOnline(false);
  jest
    .mocked(phone.device.documents.printToPdf)
    .mockResolvedValueOnce('file:///cache/1.pdf')
    .mockRejectedValueOnce(new Error('Out of memory.'));
  renderScreen(phone, trainingsFeature, 'TrainingDetail', { id: training.id });
  fireEvent.press(await screen.findByText('Create certificates (3)'));
  await screen.findByText('Certificates ready: 1 of 3');
  screen.unmount();

  await phone.restartApp();
  renderScreen(phone, trainingsFeature, 'TrainingDetail', { id: training.id });
  fireEvent.press(await screen.findByText('Create certificates (2)'));

  await screen.findByText('2 certificates are ready');
  expect((await phone.listUnsentWrites()).map(({ request }) => request.path)).toEqual(expectedPaths);
});

it('sends a certificate with the number and the training that its PDF shows', async () => {
  const server = new FakeServer({ permissions: ['training:write'] });
  const shownFields: Schemas['CertifiedTraining'] = {
    topicId: createId(),
    plannedAt: '2027-01-04T06:00:00.000Z',
    durationHours: 8,
    delivery: 'remote',
    trainer: 'Elif Demir',
    provider: null,
    validUntil: '2028-01-04',
  };
  const training = putTraining(server, { ...shownFields, status: 'certified' });
  putAttendance(server, training, putPerson(server).id, { certificateNo: '2027-00001' });
  const phone = await new TestPhone(server).signIn();
  await phone.setOnline(false);
  renderScreen(phone, trainingsFeature, 'TrainingDetail', { id: training.id });

  fireEvent.press(await screen.findByText('Create certificates (1)'));

  await screen.findByText('1 certificate is ready');
  expect((await phone.listUnsentWrites()).map(({ request }) => request.body)).toEqual([
    { certificateUrl: expect.any(String), certificateNo: '2027-00001', training: shownFields },
  ]);
});

it('lists an ended duty only until its holder is rehired', async () => {
  const server = new FakeServer({ permissions: ['responsibility:read'] });
  const fields = { kind: 'other', endedAt: '2026-12-31' } as const;
  server.putRecord('responsibility', { ...fields, duty: 'Hot work', personId: putPerson(server).id });
  const leaver = putPerson(server, { status: 'terminated' });
  server.putRecord('responsibility', { ...fields, duty: 'Ladders', personId: leaver.id });

  renderScreen(await new TestPhone(server).signIn(), responsibilitiesFeature, 'ResponsibilityList');

  await screen.findByText('Ladders');
  expect(screen.queryByText('Hot work')).toBeNull();
});
