import { expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createClassifiedOrganization, fetchObligations, insertEmployees } from './factories.js';

async function fetchRequirements(
  hazardClass: Schemas['Workplace']['hazardClass'],
  employeeCount: number,
): Promise<Record<string, number>> {
  const admin = await createClassifiedOrganization(hazardClass);
  await insertEmployees(admin, employeeCount);
  return Object.fromEntries(Object.values(await fetchObligations(admin)).map(({ kind, required }) => [kind, required]));
}

it.each([
  ['veryHazardous', 10, 1, 1],
  ['veryHazardous', 11, 1, 2],
  ['veryHazardous', 30, 1, 3],
  ['veryHazardous', 31, 2, 4],
  ['hazardous', 15, 1, 1],
  ['hazardous', 16, 1, 2],
  ['hazardous', 40, 1, 3],
  ['hazardous', 41, 2, 3],
  ['low', 20, 1, 1],
  ['low', 21, 1, 2],
  ['low', 50, 1, 3],
  ['low', 51, 2, 3],
] as const)(
  'requires of a %s workplace with %i employees %i members per team and %i first-aiders',
  async (hazardClass, employeeCount, teamSize, firstAiderCount) => {
    expect(await fetchRequirements(hazardClass, employeeCount)).toMatchObject({
      firefightingTeam: teamSize,
      rescueTeam: teamSize,
      protectionTeam: teamSize,
      firstAidTeam: firstAiderCount,
    });
  },
);

it.each([
  [1, 0],
  [2, 1],
  [50, 1],
  [51, 2],
  [100, 2],
  [101, 3],
  [500, 3],
  [501, 4],
  [1000, 4],
  [1001, 5],
  [2000, 5],
  [2001, 6],
])('requires for %i employees %i representatives', async (employeeCount, expectedCount) => {
  expect((await fetchRequirements('low', employeeCount)).employeeRepresentative ?? 0).toBe(expectedCount);
});

it.each([
  [49, false],
  [50, true],
])('requires a committee for %i employees: %s', async (employeeCount, isRequired) => {
  expect('safetyCommitteeMember' in (await fetchRequirements('low', employeeCount))).toBe(isRequired);
});

it.each([
  ['low', 300, 150],
  ['hazardous', 600, 300],
  ['veryHazardous', 1200, 450],
] as const)(
  'requires of a %s workplace with 30 employees %i specialist and %i physician minutes',
  async (hazardClass, specialistMinutes, physicianMinutes) => {
    expect(await fetchRequirements(hazardClass, 30)).toMatchObject({ specialistMinutes, physicianMinutes });
  },
);

it('requires only an analysis, a plan and a drill without employees', async () => {
  expect(await fetchRequirements('low', 0)).toEqual({ riskAnalysis: 1, emergencyPlan: 1, drill: 1 });
});

it('omits team sizes and minutes without a hazard class', async () => {
  expect(await fetchRequirements(null, 5)).toEqual({
    riskAnalysis: 1,
    emergencyPlan: 1,
    drill: 1,
    basicTraining: 5,
    examination: 5,
    employeeRepresentative: 1,
  });
});
