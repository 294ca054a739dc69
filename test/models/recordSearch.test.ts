import { listIncidents } from '@/models/incidents';
import { listRiskAnalyses } from '@/models/riskAnalyses';
import { FakeServer } from '../support/fakeServer';
import { TestPhone } from '../support/testPhone';

const PAGE = { limit: 10, offset: 0 };

it("finds an incident by one word of its text and one of its unit's name", async () => {
  const server = new FakeServer();
  const unit = server.putRecord('unit', { name: 'Tank sahası' });
  const { id } = server.putRecord('incident', { description: 'A hose leaked.', unitId: unit.id });
  server.putRecord('incident', { description: 'A hose burst.', unitId: null });
  const { replica } = await new TestPhone(server).signIn();

  expect(await listIncidents(replica, { view: 'all', search: 'sahasi hose' }, PAGE)).toMatchObject([{ id }]);
});

it('finds a risk analysis by one word of its title and one of a hazard', async () => {
  const server = new FakeServer();
  const { id } = server.putRecord('riskAnalysis', { title: 'Paint shop', isSuperseded: false });
  server.putRecord('riskItem', { analysisId: id, hazard: 'Solvent vapour' });
  server.putRecord('riskAnalysis', { title: 'Paint store', isSuperseded: false });
  const { replica } = await new TestPhone(server).signIn();

  expect(await listRiskAnalyses(replica, { view: 'current', search: 'solvent paint' }, PAGE)).toMatchObject([{ id }]);
});
