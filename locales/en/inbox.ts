export const inbox = { records: { notification: { name: 'Notification' } } };
