import { randomUUID } from 'node:crypto';
import type { RecordTypeName, Role } from '../../../src/api.js';
import { createPerson } from '../../personnel/factories.js';
import {
  ANALYSIS_FIELDS,
  attachCertificate,
  createCertifiedAttendance,
  createHeldTraining,
  createTraining,
  DRILL_FIELDS,
  MEASUREMENT_FIELDS,
  PLAN_FIELDS,
  TRAINING_FIELDS,
} from '../../safety/factories.js';
import type { AccessCases, OperationCase, Scenario } from '../matrix.js';

interface Access {
  module: 'safety';
  readerRoles: Role[];
  allowedRoles: Role[];
  isUnitScoped: boolean;
}

interface Resource extends Access {
  recordType: RecordTypeName;
  collection: string;
  buildFields(scenario: Scenario): Promise<object>;
}

const SAFETY_ACCESS: Access = {
  module: 'safety',
  readerRoles: ['admin', 'safety', 'ops', 'physician'],
  allowedRoles: ['admin', 'safety'],
  isUnitScoped: true,
};
const EMERGENCY_ACCESS: Access = { ...SAFETY_ACCESS, readerRoles: [...SAFETY_ACCESS.readerRoles, 'field'] };
const TRAINING_ACCESS: Access = {
  ...SAFETY_ACCESS,
  readerRoles: [...SAFETY_ACCESS.readerRoles, 'hr'],
  allowedRoles: ['admin', 'safety', 'physician'],
};

async function createPersonId({ clients, unitId }: Scenario): Promise<string> {
  return (await createPerson(clients.admin, { unitId })).id;
}

async function createAttendanceId(scenario: Scenario): Promise<string> {
  return (await createCertifiedAttendance(scenario.owner, { id: await createPersonId(scenario) })).id;
}

const RESOURCES: Resource[] = [
  {
    ...SAFETY_ACCESS,
    recordType: 'measurement',
    collection: 'measurements',
    buildFields: async ({ owner, unitId }) => ({
      ...MEASUREMENT_FIELDS,
      unitId,
      limitType: 'maximum',
      notes: 'Line 2',
      reportUrl: await owner.uploadFile(),
    }),
  },
  {
    ...SAFETY_ACCESS,
    recordType: 'workplaceAnalysis',
    collection: 'workplace-analyses',
    buildFields: async ({ owner, unitId }) => ({
      ...ANALYSIS_FIELDS,
      unitId,
      laboratory: 'Körfez',
      findings: 'None',
      reportUrl: await owner.uploadFile(),
    }),
  },
  {
    ...SAFETY_ACCESS,
    recordType: 'drill',
    collection: 'drills',
    buildFields: async ({ owner, unitId }) => ({
      ...DRILL_FIELDS,
      unitId,
      participantCount: 12,
      durationMinutes: 4.5,
      findings: 'None',
      reportUrl: await owner.uploadFile(),
    }),
  },
  {
    ...SAFETY_ACCESS,
    recordType: 'responsibility',
    collection: 'responsibilities',
    buildFields: async (scenario) => ({
      personId: await createPersonId(scenario),
      kind: 'supportStaff',
      duty: 'Support staff',
      assignedAt: '2025-03-10',
      notes: 'Night shift',
      letterUrl: await scenario.owner.uploadFile(),
    }),
  },
  {
    ...EMERGENCY_ACCESS,
    recordType: 'emergencyPlan',
    collection: 'emergency-plans',
    buildFields: async ({ owner, unitId }) => ({
      ...PLAN_FIELDS,
      unitId,
      assemblyPoint: 'Main gate',
      instructions: 'Call 112.',
      fileUrl: await owner.uploadFile(),
    }),
  },
  {
    ...EMERGENCY_ACCESS,
    recordType: 'emergencyTeam',
    collection: 'emergency-teams',
    buildFields: async (scenario) => ({
      kind: 'rescue',
      unitId: scenario.unitId,
      memberIds: [await createPersonId(scenario)],
      leaderId: await createPersonId(scenario),
      planUrl: await scenario.owner.uploadFile(),
    }),
  },
  {
    ...TRAINING_ACCESS,
    recordType: 'trainingTopic',
    collection: 'training-topics',
    isUnitScoped: false,
    buildFields: async () => ({
      name: `Topic ${randomUUID()}`,
      isRequiredForAll: true,
      durationHours: 2,
      validMonths: 12,
      contents: 'Ladders',
    }),
  },
  {
    ...TRAINING_ACCESS,
    recordType: 'training',
    collection: 'trainings',
    buildFields: async ({ owner, unitId }) => ({
      ...TRAINING_FIELDS,
      unitId,
      topicId: (await owner.listRecords('trainingTopic'))[0]!.id,
      assigneeId: owner.userId,
      delivery: 'remote',
      provider: 'Körfez OSGB',
      location: 'Room 2',
    }),
  },
];

async function createResource({ collection, buildFields }: Resource, scenario: Scenario): Promise<{ id: string }> {
  return scenario.owner.createRecord(collection, await buildFields(scenario));
}

function listWriteCases(resource: Resource): OperationCase[] {
  const { recordType, collection, buildFields } = resource;
  const schemaName = recordType.replace(/^./, (letter) => letter.toUpperCase());
  return [
    {
      ...resource,
      operationId: `save${schemaName}`,
      prepareRequest: async (scenario) => ({
        method: 'put',
        path: `/${collection}/${randomUUID()}`,
        body: await buildFields(scenario),
      }),
    },
    {
      ...resource,
      operationId: `delete${schemaName}`,
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/${collection}/${(await createResource(resource, scenario)).id}`,
      }),
    },
  ];
}

export default {
  operations: [
    ...RESOURCES.flatMap(listWriteCases),
    {
      ...TRAINING_ACCESS,
      operationId: 'addAttendees',
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/trainings/${(await createTraining(scenario.owner)).id}/add-attendees`,
        body: { personIds: [await createPersonId(scenario)] },
      }),
    },
    {
      ...TRAINING_ACCESS,
      operationId: 'markAttendance',
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/trainings/${(await createTraining(scenario.owner)).id}/mark-attendance`,
        body: { personIds: [await createPersonId(scenario)], present: true, markedAt: TRAINING_FIELDS.plannedAt },
      }),
    },
    {
      ...TRAINING_ACCESS,
      operationId: 'issueCertificates',
      async prepareRequest(scenario) {
        const people = [{ id: await createPersonId(scenario) }];
        const training = await createHeldTraining(scenario.owner, people, { unitId: scenario.unitId });
        return { method: 'post', path: `/trainings/${training.id}/issue-certificates` };
      },
    },
    {
      ...TRAINING_ACCESS,
      operationId: 'attachCertificate',
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/attendances/${await createAttendanceId(scenario)}/attach-certificate`,
        body: { certificateUrl: await scenario.owner.uploadFile() },
      }),
    },
    {
      ...TRAINING_ACCESS,
      operationId: 'deleteAttendance',
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/attendances/${await createAttendanceId(scenario)}`,
      }),
    },
  ],
  feed: [
    ...RESOURCES.map((resource) => ({
      ...resource,
      createRecord: (scenario: Scenario) => createResource(resource, scenario),
    })),
    {
      ...TRAINING_ACCESS,
      recordType: 'attendance',
      createRecord: async (scenario) => attachCertificate(scenario.owner, { id: await createAttendanceId(scenario) }),
    },
  ],
} satisfies AccessCases;
