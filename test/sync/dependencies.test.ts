import { randomUUID } from 'node:crypto';
import { buildAttendanceDeletion, buildAttendanceMarks, getAttendanceId, listAttendees } from '@/models/attendances';
import { findRiskAnalysis } from '@/models/riskAnalyses';
import { buildRiskItemSave } from '@/models/riskItems';
import type { Schemas } from '@/types/api';
import { putPerson, putTraining } from '../models/safetyRecords';
import { type Failure, FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';

const REFUSAL: Failure = { status: 404, code: 'not_found' };

function buildAction(description: string): Schemas['NewAction'] {
  return { id: randomUUID(), description, ownerUserId: randomUUID(), dueAt: '2027-03-16' };
}

describe('two writes that change one attendance row through different paths', () => {
  it.each([
    ['deletion', 'mark'],
    ['mark', 'deletion'],
  ] as const)('keep their order when the %s is refused and the %s follows it', async (first, second) => {
    const server = new FakeServer();
    const training = putTraining(server);
    const personId = putPerson(server).id;
    server.putRecord('attendance', { id: getAttendanceId(training.id, personId), trainingId: training.id, personId });
    const phone = await new TestPhone(server).signIn();
    const [attendee] = await listAttendees(phone.replica, { trainingId: training.id, view: 'all' });
    const requests = {
      deletion: buildAttendanceDeletion(attendee!),
      mark: buildAttendanceMarks(training, { personIds: [personId], present: true }),
    };
    await phone.setOnline(false);
    await phone.queueWrite(requests[first]);
    await phone.queueWrite(requests[second]);
    server.failOnce(/attendance/, REFUSAL);

    await phone.setOnline(true);

    expect(server.writes).toEqual([]);
  });
});

describe('the correction of a refused risk item', () => {
  const itemId = randomUUID();
  const firstAction = buildAction('Fit a guard');
  const secondAction = buildAction('Train the operators');

  /** Saves the item offline once per element of `queuedActions`, has the first save refused, and corrects it. */
  async function correctItem(
    queuedActions: Schemas['RiskItemFields']['action'][],
    correctedAction: Schemas['RiskItemFields']['action'],
  ): Promise<TestPhone> {
    const server = new FakeServer();
    const analysisId = server.putRecord('riskAnalysis', { title: 'Press shop', method: 'matrix', unitId: null }).id;
    const phone = await new TestPhone(server).signIn();
    const analysis = (await findRiskAnalysis(phone.replica, analysisId))!;

    async function saveItem(hazard: string, action: Schemas['RiskItemFields']['action']): Promise<void> {
      const target = { id: itemId, existing: await phone.replica.findRecord('riskItem', itemId) };
      await phone.queueWrite(
        buildRiskItemSave(target, analysis, { analysisId, hazard, likelihood: 1, severity: 1, action }),
      );
    }

    await phone.setOnline(false);
    for (const action of queuedActions) await saveItem('Refused', action);
    server.failOnce(/risk-items/, REFUSAL);
    await phone.setOnline(true);
    await phone.setOnline(false);
    await saveItem('Corrected', correctedAction);
    return phone;
  }

  it("sends a blocked edit's action too, with the corrected values", async () => {
    const phone = await correctItem([firstAction, secondAction], firstAction);

    await phone.setOnline(true);

    expect(phone.server.writes).toMatchObject([
      { body: { hazard: 'Corrected', action: firstAction } },
      { body: { hazard: 'Corrected', action: secondAction } },
    ]);
  });

  it("includes a blocked edit's action if it has none of its own", async () => {
    const phone = await correctItem([undefined, secondAction], undefined);

    await phone.setOnline(true);

    expect(phone.server.writes).toMatchObject([{ body: { hazard: 'Corrected', action: secondAction } }]);
  });

  it('removes the overlay of an action that the user removed', async () => {
    const phone = await correctItem([firstAction], undefined);

    expect(await phone.replica.listRecords('action')).toEqual([]);
  });
});
