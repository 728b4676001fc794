export const refreshNotificationStrings = {
  channelName: 'Refresh shortcut',
  title: 'Take a 30-second refresh',
  body: 'One key, no score.',
  action: 'Start refresh',
  sectionTitle: 'Notifications',
  settingTitle: 'Refresh shortcut',
  persistentDescription: 'A silent notification that stays in the shade.',
  transientDescription:
    'A silent notification, posted each time you open Thocket.',
  denied:
    'Notifications are off for Thocket. Allow them in your phone’s settings to use the shortcut.',
  failed: 'Couldn’t update the shortcut. Try the switch again.',
  openSettings: 'Open phone settings',
};
