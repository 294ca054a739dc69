import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildInspectionReport } from '@/app/compliance/inspection/inspectionReport';
import { complianceFeature } from '@/app/compliance/manifest';
import { dashboardFeature } from '@/app/dashboard/manifest';
import { emergencyFeature } from '@/app/safety/emergency/manifest';
import { buildDeletion } from '@/models/writes';
import { PORTFOLIO_PATH } from '@/services/database/portfolio';
import { findResponse, storeResponse } from '@/services/database/responses';
import { buildHtml } from '@/services/reports/html';
import type { Permission, Schemas } from '@/types/api';
import { FakeServer } from '../support/fakeServer';
import { renderScreen } from '../support/renderScreen';
import { TestPhone } from '../support/testPhone';

describe('an obligation line', () => {
  async function openObligations(permissions: Permission[]): Promise<void> {
    const server = new FakeServer({ permissions });
    const { id } = server.putRecord('unit', { name: 'İzmir', type: 'branch', parentId: null });
    server.responses.set('/obligations', {
      calculatedAt: new Date().toISOString(),
      workplaces: [
        {
          branchId: id,
          name: 'İzmir',
          hazardClass: 'veryHazardous',
          sgkNo: null,
          unitIds: [id],
          isPartial: false,
          employeeCount: 31,
          obligations: [{ kind: 'firstAidTeam', status: 'missing', required: 4, actual: 0 }],
        },
      ],
    } satisfies Schemas['ObligationReport']);
    const feature = {
      ...complianceFeature,
      detailScreens: emergencyFeature.listScreens,
      formScreens: emergencyFeature.formScreens,
    };
    renderScreen(await new TestPhone(server).signIn(), feature, 'Obligations', {});
  }

  it('names its rule with the figure of the hazard class', async () => {
    await openObligations([]);

    expect(await screen.findByText('One per 10 employees First Aid Regulation')).toBeOnTheScreen();
  });

  it('opens the form with its team kind and branch', async () => {
    await openObligations(['emergency:write']);

    fireEvent.press(await screen.findByText('0 appointed, 4 required'));

    expect(await screen.findByLabelText('Team: First-aid team')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Unit: İzmir')).toBeOnTheScreen();
  });

  it('opens the list for a member who may not write', async () => {
    await openObligations(['emergency:read']);

    fireEvent.press(await screen.findByText('First-aiders'));

    expect(await screen.findByText('No teams yet')).toBeOnTheScreen();
  });
});

describe("the dashboard's obligations", () => {
  let phone: TestPhone;

  function setEmployeeCount(employeeCount: number): void {
    const obligations: Schemas['Obligation'][] = [{ kind: 'drill', status: 'missing', required: 1, actual: 0 }];
    phone.server.responses.set('/obligations', { workplaces: [{ branchId: null, employeeCount, obligations }] });
  }

  beforeEach(async () => {
    jest.useFakeTimers({ advanceTimers: true });
    phone = new TestPhone(new FakeServer({ permissions: ['obligation:read'] }));
    setEmployeeCount(30);
    renderScreen(
      await phone.signIn(),
      { ...dashboardFeature, dashboardCards: complianceFeature.dashboardCards },
      'Dashboard',
    );
    await screen.findByText('30 employees');
    setEmployeeCount(31);
  });

  afterEach(() => jest.useRealTimers());

  it("follow another member's write after a minute, and no earlier", async () => {
    phone.server.putRecord('person', {});
    await act(() => phone.syncAll());

    await expect(screen.findByText('31 employees', {}, { timeout: 5000 })).rejects.toThrow('Unable to find');
    await act(() => jest.advanceTimersByTimeAsync(55_000));

    expect(await screen.findByText('31 employees')).toBeOnTheScreen();
  });

  it("follow the user's own write at once", async () => {
    await act(() => phone.queueWrite(buildDeletion({ type: 'task', path: '/tasks' }, randomUUID(), 'Task')));

    expect(await screen.findByText('31 employees')).toBeOnTheScreen();
  });

  it('are fetched at once after a feed reset has deleted the stored result', async () => {
    phone.server.resetFeedWithout(randomUUID());
    await act(() => phone.syncAll());

    expect(await screen.findByText('31 employees')).toBeOnTheScreen();
  });
});

it('deletes the stored portfolio entry of an ended membership', async () => {
  const phone = await new TestPhone().signIn();
  const { database } = phone.workspace;
  const keptEntry = { orgId: phone.server.orgId };
  await storeResponse(database, PORTFOLIO_PATH, { entries: [{ orgId: randomUUID() }, keptEntry] }, new Date());

  await phone.syncAll();

  expect((await findResponse(database, PORTFOLIO_PATH))?.body).toEqual({ entries: [keptEntry] });
});

describe('the inspection file', () => {
  async function renderFile(server: FakeServer, branchId: string | null = null): Promise<string> {
    const { replica } = await new TestPhone(server).signIn();
    const options = { scope: { branchId, periodYears: 1 }, scopeName: '', obligationReport: undefined };
    return buildHtml`${(await buildInspectionReport(replica, options)).body}`.markup;
  }

  it('lists only the employees in and below the branch', async () => {
    const server = new FakeServer();
    const branch = server.putRecord('unit', { name: 'İzmir', type: 'branch', parentId: null });
    const department = server.putRecord('unit', { name: 'Depo', type: 'department', parentId: branch.id });
    server.putRecord('trainingTopic', { name: 'Basic', isRequiredForAll: true });
    server.putRecord('person', { fullName: 'Ali Güler', status: 'active', unitId: department.id });
    server.putRecord('person', { fullName: 'Esra Yalçın', status: 'active', unitId: null });

    const markup = await renderFile(server, branch.id);

    expect(markup).toContain('Ali Güler');
    expect(markup).not.toContain('Esra Yalçın');
  });

  it("prints the certificate number of an employee's latest training", async () => {
    const server = new FakeServer();
    const topicId = server.putRecord('trainingTopic', { name: 'Basic' }).id;
    const personId = server.putRecord('person', { fullName: 'Ali Güler', status: 'active' }).id;
    for (const year of [2026, 2025]) {
      server.putRecord('attendance', {
        personId,
        topicId,
        present: true,
        plannedAt: `${year}-03-01T06:00:00.000Z`,
        certificateNo: `${year}-0007`,
      });
    }

    expect((await renderFile(server)).match(/\d{4}-0007/g)).toEqual(['2026-0007']);
  });

  it('states that obligations which were never fetched are absent', async () => {
    expect(await renderFile(new FakeServer())).toContain('could not be loaded');
  });
});
