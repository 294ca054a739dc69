import { randomUUID } from 'node:crypto';
import {
  createDeclaration,
  createMaterial,
  createWorkPlanItem,
  CREDENTIALS,
  DECLARATION_FIELDS,
  MATERIAL_FIELDS,
  runSendJob,
  WORK_PLAN_ITEM_FIELDS,
} from '../../hazmat/factories.js';
import type { HttpMethod } from '../../support/client.js';
import type { AccessCases, OperationCase } from '../matrix.js';

type Access = Pick<OperationCase, 'allowedRoles' | 'module' | 'isUnitScoped'>;

const RECORD_WRITE: Access = { allowedRoles: ['admin', 'hazmat'], module: 'hazmat', isUnitScoped: true };
const CREDENTIALS_WRITE: Access = { allowedRoles: ['admin'], module: 'hazmat', isUnitScoped: false };
const SUMMARY_READ: Access = { allowedRoles: ['admin', 'hazmat', 'ops'], module: 'hazmat', isUnitScoped: false };
const FACTORIES = {
  'work-plan-items': createWorkPlanItem,
  materials: createMaterial,
  'transport-declarations': createDeclaration,
};

const CLASSIFICATION = {
  ...MATERIAL_FIELDS,
  subsidiaryClasses: ['6.1'],
  packingGroup: 'II',
  transportCategory: 2,
  tunnelCode: 'D/E',
  physicalState: 'liquid',
  uetdsUnId: '512',
};
const LOAD = { ...CLASSIFICATION, quantityKg: 300, quantityLitres: 400, packageCount: 2, packageType: 'Drum' };
const TRIP = {
  ...DECLARATION_FIELDS,
  trailerPlate: '41 DR 90',
  transportMode: 'packages',
  arriveAt: '2027-01-12T08:00:00.000Z',
  driverName: 'Kemal Uçar',
  driverNationalId: '10000000146',
  consignorName: 'Test Kimya',
  consignorTaxNo: '1234567890',
  originAddress: 'Sanayi Caddesi 12',
  originDistrict: 'Gebze',
  originProvinceCode: 41,
  consigneeName: 'Test Boya',
  consigneeTaxNo: '1234567890',
  destinationAddress: 'Sanayi Caddesi 48',
  destinationDistrict: 'Nilüfer',
  destinationProvinceCode: 16,
};

/** An operation without a body on an existing record. */
function buildRecordCase(
  operationId: string,
  method: HttpMethod,
  collection: keyof typeof FACTORIES,
  suffix = '',
): OperationCase {
  return {
    ...RECORD_WRITE,
    operationId,
    prepareRequest: async ({ owner, unitId }) => ({
      method,
      path: `/${collection}/${(await FACTORIES[collection](owner, { unitId })).id}${suffix}`,
    }),
  };
}

export default {
  operations: [
    {
      ...RECORD_WRITE,
      operationId: 'saveWorkPlanItem',
      prepareRequest: async ({ unitId }) => ({
        method: 'put',
        path: `/work-plan-items/${randomUUID()}`,
        body: { ...WORK_PLAN_ITEM_FIELDS, unitId, notes: 'Both tankers.' },
      }),
    },
    buildRecordCase('deleteWorkPlanItem', 'delete', 'work-plan-items'),
    buildRecordCase('completeWorkPlanItem', 'post', 'work-plan-items', '/complete'),
    buildRecordCase('reopenWorkPlanItem', 'post', 'work-plan-items', '/reopen'),
    {
      ...RECORD_WRITE,
      operationId: 'saveMaterial',
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'put',
        path: `/materials/${randomUUID()}`,
        body: {
          ...CLASSIFICATION,
          tradeName: 'Unleaded 95',
          storageLocation: 'Bay 2',
          storedQuantity: 600,
          storedQuantityUnit: 'L',
          safetyDataSheetReviewAt: '2028-01-01',
          unitId,
          safetyDataSheetUrl: await owner.uploadFile(),
        },
      }),
    },
    buildRecordCase('deleteMaterial', 'delete', 'materials'),
    {
      ...RECORD_WRITE,
      operationId: 'saveTransportDeclaration',
      prepareRequest: async ({ unitId }) => ({
        method: 'put',
        path: `/transport-declarations/${randomUUID()}`,
        body: { ...TRIP, ...LOAD, additionalLoads: [LOAD], unitId },
      }),
    },
    buildRecordCase('deleteTransportDeclaration', 'delete', 'transport-declarations'),
    buildRecordCase('sendTransportDeclaration', 'post', 'transport-declarations', '/send'),
    buildRecordCase('markCarrierDeclared', 'post', 'transport-declarations', '/mark-carrier-declared'),
    buildRecordCase('unmarkCarrierDeclared', 'post', 'transport-declarations', '/unmark-carrier-declared'),
    {
      ...RECORD_WRITE,
      operationId: 'markDeclarationCancelled',
      prepareRequest: async ({ owner, unitId }) => {
        const { id } = await createDeclaration(owner, { unitId });
        await owner.post(`/transport-declarations/${id}/send`).expect(200);
        await runSendJob(owner, id);
        return { method: 'post', path: `/transport-declarations/${id}/mark-cancelled` };
      },
    },
    buildRecordCase('unmarkDeclarationCancelled', 'post', 'transport-declarations', '/unmark-cancelled'),
    {
      ...RECORD_WRITE,
      isUnitScoped: false,
      operationId: 'getTransportSetup',
      prepareRequest: async () => ({ method: 'get', path: '/transport-setup' }),
    },
    {
      ...CREDENTIALS_WRITE,
      operationId: 'saveTransportCredentials',
      prepareRequest: async () => ({ method: 'put', path: '/transport-credentials', body: CREDENTIALS }),
    },
    {
      ...CREDENTIALS_WRITE,
      operationId: 'deleteTransportCredentials',
      prepareRequest: async () => ({ method: 'delete', path: '/transport-credentials' }),
    },
    {
      ...SUMMARY_READ,
      operationId: 'getTransportSummary',
      prepareRequest: async () => ({ method: 'get', path: '/transport-summaries/2027' }),
    },
    {
      ...SUMMARY_READ,
      operationId: 'exportTransportSummary',
      prepareRequest: async () => ({ method: 'get', path: '/transport-summaries/2027/export' }),
    },
  ],
  feed: [
    {
      recordType: 'workPlanItem',
      readerRoles: ['admin', 'hazmat', 'ops'],
      module: 'hazmat',
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createWorkPlanItem(owner, { unitId }),
    },
    {
      recordType: 'material',
      readerRoles: ['admin', 'hazmat', 'ops', 'field'],
      module: 'hazmat',
      isUnitScoped: true,
      createRecord: async ({ owner, unitId }) =>
        createMaterial(owner, { unitId, safetyDataSheetUrl: await owner.uploadFile() }),
    },
    {
      recordType: 'transportDeclaration',
      readerRoles: ['admin', 'hazmat', 'ops'],
      module: 'hazmat',
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createDeclaration(owner, { unitId }),
    },
  ],
} satisfies AccessCases;
