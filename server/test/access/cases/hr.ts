import { randomUUID } from 'node:crypto';
import {
  approveRequest,
  createApplication,
  createCandidate,
  createOffer,
  createOfferRequest,
  createOpenPosting,
  OFFER_FIELDS,
} from '../../hr/factories.js';
import { createNationalId } from '../../personnel/factories.js';
import type { AccessCases, OperationCase, Scenario } from '../matrix.js';

function buildCase(operationId: string, prepareRequest: OperationCase['prepareRequest']): OperationCase {
  return { operationId, allowedRoles: ['admin', 'hr'], module: 'hr', isUnitScoped: true, prepareRequest };
}

type PathFactory = (scenario: Scenario) => Promise<string>;

function buildCommandCase(operationId: string, createPath: PathFactory, command: string, body?: object): OperationCase {
  return buildCase(operationId, async (scenario) => ({
    method: 'post',
    path: `${await createPath(scenario)}/${command}`,
    body,
  }));
}

function buildDeletionCase(operationId: string, createPath: PathFactory): OperationCase {
  return buildCase(operationId, async (scenario) => ({ method: 'delete', path: await createPath(scenario) }));
}

const createPostingPath: PathFactory = async ({ owner, unitId }) =>
  `/postings/${(await createOpenPosting(owner, { unitId })).id}`;
const createCandidatePath: PathFactory = async ({ owner, unitId }) =>
  `/candidates/${(await createCandidate(owner, { unitId })).id}`;
const createApplicationPath: PathFactory = async ({ owner, unitId }) =>
  `/applications/${(await createApplication(owner, { unitId })).id}`;
const createDraftOfferPath: PathFactory = async ({ owner, unitId }) =>
  `/offers/${(await createOffer(owner, { unitId })).id}`;
const createSentOfferPath: PathFactory = async ({ clients, owner, unitId }) => {
  const request = await createOfferRequest(owner, unitId);
  await approveRequest(clients.admin, request).expect(200);
  return `/offers/${request.subjectId}`;
};

export default {
  operations: [
    buildCase('savePosting', async ({ unitId }) => ({
      method: 'put',
      path: `/postings/${randomUUID()}`,
      body: { title: 'Welder', unitId, openingCount: 2, description: 'Day shift' },
    })),
    buildCommandCase('openPosting', createPostingPath, 'open'),
    buildCommandCase('closePosting', createPostingPath, 'close'),
    buildDeletionCase('deletePosting', createPostingPath),

    buildCase('saveCandidate', async ({ owner, unitId }) => ({
      method: 'put',
      path: `/candidates/${randomUUID()}`,
      body: {
        fullName: 'Zeynep Arslan',
        email: 'zeynep@example.com',
        phone: '0555 000 01 01',
        notes: 'Referred',
        cvUrl: await owner.uploadFile(),
        unitId,
      },
    })),
    buildDeletionCase('deleteCandidate', createCandidatePath),

    buildCase('saveApplication', async ({ owner, unitId }) => ({
      method: 'put',
      path: `/applications/${randomUUID()}`,
      body: {
        postingId: (await createOpenPosting(owner, { unitId })).id,
        candidateId: (await createCandidate(owner)).id,
      },
    })),
    buildCommandCase('moveApplication', createApplicationPath, 'move', { stage: 'screening' }),
    buildCommandCase('scheduleInterview', createApplicationPath, 'schedule-interview', {
      interviewAt: '2031-01-14T11:00:00.000Z',
    }),
    buildCommandCase('rejectApplication', createApplicationPath, 'reject', { reason: 'Position filled' }),
    buildDeletionCase('deleteApplication', createApplicationPath),
    buildCase('requestHire', async ({ owner, unitId }) => ({
      method: 'post',
      path: `/applications/${(await createOffer(owner, { unitId })).applicationId}/request-hire`,
      body: {
        nationalId: createNationalId(),
        birthDate: '1995-04-12',
        hireDate: '2031-02-03',
        jobTitle: 'Welder',
        unitId,
      },
    })),

    buildCase('saveOffer', async ({ owner, unitId }) => ({
      method: 'put',
      path: `/offers/${randomUUID()}`,
      body: {
        ...OFFER_FIELDS,
        applicationId: (await createApplication(owner, { unitId })).id,
        salaryBasis: 'net',
        terms: 'Meals',
      },
    })),
    buildCommandCase('submitOffer', createDraftOfferPath, 'submit'),
    buildCommandCase('acceptOffer', createSentOfferPath, 'accept'),
    buildCommandCase('declineOffer', createSentOfferPath, 'decline'),
    buildCommandCase('reviseOffer', createSentOfferPath, 'revise'),
    buildDeletionCase('deleteOffer', createDraftOfferPath),
  ],
  feed: [
    {
      recordType: 'posting',
      readerRoles: ['admin', 'hr', 'ops'],
      module: 'hr',
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createOpenPosting(owner, { unitId }),
    },
    {
      recordType: 'candidate',
      readerRoles: ['admin', 'hr'],
      module: 'hr',
      isUnitScoped: true,
      createRecord: async ({ owner, unitId }) => createCandidate(owner, { unitId, cvUrl: await owner.uploadFile() }),
    },
    {
      recordType: 'application',
      readerRoles: ['admin', 'hr'],
      module: 'hr',
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createApplication(owner, { unitId }),
    },
    {
      recordType: 'offer',
      readerRoles: ['admin', 'hr'],
      module: 'hr',
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createOffer(owner, { unitId }),
    },
  ],
} satisfies AccessCases;
