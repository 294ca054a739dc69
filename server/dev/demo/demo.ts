import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Role } from '../../src/api.js';
import { storeFile } from '../../src/modules/files/service.js';
import type { Runtime } from '../../src/runtime.js';
import type { WriteContext } from '../../src/sync/context.js';
import { executeWrite } from '../../src/sync/write-path.js';
import { addToCalendarDate, getCalendarDate } from '../../src/utils/dates.js';

export type DemoUnitName =
  'gebze' | 'production' | 'filling' | 'tankFarm' | 'warehouse' | 'laboratory' | 'maintenance' | 'canteen' | 'izmir';

export interface DemoOrganization {
  runtime: Runtime;
  orgId: string;
  userIds: Record<Role, string>;
}

/** The main demo organization. */
export interface Demo extends DemoOrganization {
  unitIds: Record<DemoUnitName, string>;
  firmIds: Record<'safety' | 'hazmat', string>;
}

export function writeAs<Result>(
  demo: DemoOrganization,
  role: Role,
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return executeWrite(demo.runtime, { orgId: demo.orgId, userId: demo.userIds[role] }, write);
}

/** Creates a record through its service's save function, and resolves to its id. */
export async function createAs<Fields>(
  demo: DemoOrganization,
  role: Role,
  save: (context: WriteContext, id: string, input: Fields & { updatedAt: string }) => Promise<unknown>,
  fields: Fields,
): Promise<string> {
  const id = randomUUID();
  await writeAs(demo, role, (context) => save(context, id, { ...fields, updatedAt: context.now.toISOString() }));
  return id;
}

/** Uploads a file of dev/demo/files, and resolves to its URL. */
export async function uploadAs(demo: Demo, role: Role, name: string): Promise<string> {
  const bytes = await readFile(new URL(`files/${name}`, import.meta.url));
  const file = await storeFile(
    demo.runtime,
    { orgId: demo.orgId, userId: demo.userIds[role] },
    { id: randomUUID(), name, bytes },
  );
  return file.url;
}

export function getRelativeDate(dayOffset: number): string {
  return addToCalendarDate(getCalendarDate(new Date(), 'Europe/Istanbul'), dayOffset, 'day');
}

/** `time` is HH:mm in Istanbul. */
export function getRelativeInstant(dayOffset: number, time: string): string {
  return new Date(`${getRelativeDate(dayOffset)}T${time}:00+03:00`).toISOString();
}
