import type { components } from './api.generated.js';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorCode'];
export type Language = Schemas['Language'];
export type ModuleName = Schemas['ModuleName'];
export type Permission = Schemas['Permission'];
export type Role = Schemas['Role'];
export type RecordTypeName = keyof Schemas['FeedRecords'];
export type ApiRecord = Schemas['RecordMetadata'];
