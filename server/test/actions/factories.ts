import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';

const PLAN = { description: 'Fit a guard on the conveyor drive', dueAt: '2099-01-20' };

export function buildActionFields(
  ownerUserId: string,
  fields: Partial<Schemas['ActionInput']> = {},
): Schemas['ActionFields'] {
  return { ...PLAN, module: 'safety', ownerUserId, ...fields };
}

export function buildNewAction(ownerUserId: string, fields: Partial<Schemas['NewAction']> = {}): Schemas['NewAction'] {
  return { ...PLAN, id: randomUUID(), ownerUserId, ...fields };
}

/** By default `client` owns the action. */
export function createAction(
  client: TestClient,
  fields: Partial<Schemas['ActionInput']> = {},
): Promise<Schemas['Action']> {
  return client.createRecord('actions', buildActionFields(client.userId, fields));
}

export function createActionComment(
  client: TestClient,
  actionId: string,
  fields: Schemas['ActionCommentContent'] = {},
): Promise<Schemas['ActionComment']> {
  return client.createRecord('action-comments', { actionId, text: 'The guard is ordered.', ...fields });
}
