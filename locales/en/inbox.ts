export const inbox = {
  records: {
    notification: { name: 'Notification' },
    notificationSetting: { name: 'Notification setting' },
    deadline: { name: 'Deadline' },
  },
};
