import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

export const TASK_FIELDS = { title: 'Inspect the eyewash stations', dueAt: '2027-03-15T11:00:00.000Z' };

export function createTask(client: TestClient, fields: Partial<Schemas['TaskInput']> = {}): Promise<Schemas['Task']> {
  return client.createRecord('tasks', { ...TASK_FIELDS, assigneeId: client.userId, ...fields });
}

/** Saves `changes` on top of `task` as `client` last saw it. */
export async function editTask(
  client: TestClient,
  task: Schemas['Task'],
  changes: Partial<Schemas['TaskInput']>,
): Promise<void> {
  const { id, title, assigneeId, dueAt, unitId, linkType, linkId, version } = task;
  const fields = { title, assigneeId, dueAt, unitId, linkType, linkId, baseVersion: version };
  await client.put(`/tasks/${id}`, { ...fields, ...changes }).expect(200);
}
