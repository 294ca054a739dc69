import type { components } from './api.generated';

export type Schemas = components['schemas'];
export type Language = Schemas['Language'];
export type Permission = Schemas['Permission'];
export type ServiceModule = Schemas['ServiceModule'];
export type RecordTypeName = keyof Schemas['FeedRecords'];
export type ApiRecord<Type extends RecordTypeName> = NonNullable<Schemas['FeedRecords'][Type]>[number];

export type SyncState = 'synced' | 'pending' | 'rejected';

/** A record as the phone shows it: the server's copy with its queued writes applied. */
export type LocalRecord<Type extends RecordTypeName> = ApiRecord<Type> & { syncState: SyncState };
