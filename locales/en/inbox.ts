export const inbox = {
  title: 'Inbox',
  tab: 'Inbox',
  notifications: 'Notifications',
  unread: 'Unread',
  unreadBadge: 'New',
  unreadCount: '{{count}} unread',
  markAllRead: 'Mark all read',
  showOlder: 'Show older',
  emptyTitle: 'No new notifications',
  emptyMessage: 'Assignments, reminders and reports from the field appear here.',
  settingsHint:
    'These choices apply to {{name}}, on all your phones. What you switch off also stays out of your inbox.',
  channelName: 'Reminders and updates',
  summaryTitle: '{{count}} new notifications',
  summaryBody: 'Open your inbox to read them.',
  reminderBody_one: '{{due}} (tomorrow)',
  reminderBody_other: '{{due}} (in {{count}} days)',
  permission: {
    request: 'Turn on notifications',
    undetermined: {
      title: 'Never miss a deadline',
      message: 'Baret reminds you 7 days and 1 day before, and tells you about new assignments and incidents.',
    },
    denied: {
      title: 'Notifications are off on this phone',
      message: 'Reminders reach only your inbox. Allow notifications to see them while Baret is closed.',
    },
  },
  replaced: {
    title: 'Replaced edit',
    advice: 'If your values are still right, open the record and enter them again.',
    yours: 'Your edit',
    kept: 'Replaced by',
    empty: 'Left empty',
    openRecord: 'Open the record',
  },
  notificationCategories: {
    reminder: 'Deadline reminders',
    assignment: 'Work assigned to me',
    incident: 'New incidents',
    overwrittenEdit: 'Replaced edits',
  },
  records: {
    notification: { name: 'Notification' },
    notificationSetting: { name: 'Notification setting' },
    deadline: { name: 'Deadline' },
  },
};
