import { randomUUID } from 'node:crypto';
import { createTask, TASK_FIELDS } from '../../tasks/factories.js';
import { type AccessCases, ALL_ROLES, type OperationCase } from '../matrix.js';

function buildTaskCase(operationId: string, method: 'post' | 'delete', suffix = ''): OperationCase {
  return {
    operationId,
    allowedRoles: ALL_ROLES,
    isUnitScoped: true,
    prepareRequest: async ({ owner, unitId }) => ({
      method,
      path: `/tasks/${(await createTask(owner, { unitId })).id}${suffix}`,
    }),
  };
}

export default {
  operations: [
    {
      operationId: 'saveTask',
      allowedRoles: ALL_ROLES,
      isUnitScoped: true,
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'put',
        path: `/tasks/${randomUUID()}`,
        body: {
          ...TASK_FIELDS,
          unitId,
          assigneeId: owner.userId,
          linkType: 'task',
          linkId: (await createTask(owner)).id,
        },
      }),
    },
    buildTaskCase('deleteTask', 'delete'),
    buildTaskCase('completeTask', 'post', '/complete'),
    buildTaskCase('reopenTask', 'post', '/reopen'),
  ],
  feed: [
    {
      recordType: 'task',
      readerRoles: ['admin', 'safety', 'ops'],
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createTask(owner, { unitId }),
    },
  ],
} satisfies AccessCases;
