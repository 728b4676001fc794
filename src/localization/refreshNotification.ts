export const refreshNotificationStrings = {
  channelName: 'Refresh shortcut',
  title: 'Take a 30-second refresh',
  body: 'One key, no score.',
  action: 'Start refresh',
  sectionTitle: 'Notifications',
  settingTitle: 'Refresh shortcut',
  persistentDescription:
    'Keeps a silent notification in the shade that starts a refresh.',
  transientDescription:
    'Puts a silent notification in Notification Centre. If you clear it, it comes back when you next open Thocket.',
  denied:
    'Notifications are off for Thocket. Allow them in your phone’s settings to use the shortcut.',
  failed: 'Couldn’t update the shortcut. Try the switch again.',
  openSettings: 'Open phone settings',
};
