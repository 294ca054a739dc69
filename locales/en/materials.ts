import { hazmat } from './hazmat';

const fields = {
  tradeName: 'Trade name',
  unitId: 'Unit',
  storageLocation: 'Storage location',
  storedQuantity: 'Quantity in stock',
  storedQuantityUnit: 'Measured in',
  safetyDataSheetUrl: 'Safety data sheet',
  safetyDataSheetReviewAt: 'Next review',
};

export const materials = {
  title: 'Materials',
  detailTitle: 'Material',
  add: 'Add material',
  edit: 'Edit material',
  declare: 'Declare a shipment',
  search: 'Search by name or UN number',
  count_one: '{{count}} material',
  count_other: '{{count, number}} materials',
  storage: 'Storage',
  transport: 'Transport',
  sheetDue: 'SDS due',
  sheetDueCount: '{{count}} SDS due',
  sheetMissing: 'No safety data sheet',
  sheetMissingMessage: 'This material has no safety data sheet.',
  sheetOverdue: 'SDS review overdue',
  sheetOffline: 'On this phone, readable offline',
  sheetNotDownloaded: 'Not on this phone yet. It downloads when you reconnect.',
  emptyTitle: 'No materials yet',
  emptyMessage: 'The inventory holds each hazardous material with its safety data sheet, and fills in declarations.',
  fields,
  records: { material: { name: 'Material', fields: { ...hazmat.fields, ...fields }, values: hazmat.physicalStates } },
};
