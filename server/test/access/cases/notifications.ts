import { createTask } from '../../tasks/factories.js';
import { type AccessCases, ALL_ROLES } from '../matrix.js';

const CATEGORY_PATH = '/notification-settings/set-category';
const MUTED_CATEGORY = { category: 'incident', isEnabled: false };

export default {
  operations: [
    {
      operationId: 'markNotificationRead',
      allowedRoles: ALL_ROLES,
      isUnitScoped: true,
      async prepareRequest({ clients, owner, unitId }) {
        await createTask(owner === clients.admin ? clients.ops : clients.admin, { unitId, assigneeId: owner.userId });
        const [notification] = await owner.listRecords('notification');
        return { method: 'post', path: `/notifications/${notification!.id}/mark-read` };
      },
    },
    {
      operationId: 'markAllNotificationsRead',
      allowedRoles: ALL_ROLES,
      isUnitScoped: false,
      prepareRequest: async () => ({
        method: 'post',
        path: '/notifications/mark-all-read',
        body: { createdThrough: new Date().toISOString() },
      }),
    },
    {
      operationId: 'setNotificationCategory',
      allowedRoles: ALL_ROLES,
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'post', path: CATEGORY_PATH, body: MUTED_CATEGORY }),
    },
  ],
  feed: [
    {
      recordType: 'notificationSetting',
      readerRoles: [],
      isUnitScoped: false,
      async createRecord({ owner }) {
        await owner.post(CATEGORY_PATH, MUTED_CATEGORY).expect(204);
        return { id: owner.userId };
      },
    },
    {
      recordType: 'deadline',
      variant: 'of a task',
      readerRoles: ['admin', 'safety', 'ops'],
      isUnitScoped: true,
      async createRecord({ owner, unitId }) {
        await createTask(owner, { unitId });
        return (await owner.listRecords('deadline'))[0]!;
      },
    },
  ],
} satisfies AccessCases;
