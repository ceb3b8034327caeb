export const settings = {
  title: 'Settings',
  editProfile: 'Edit profile',
  profileSaved: 'Profile saved',
  sections: { preferences: 'Preferences', data: 'Your journal', about: 'About' },
  language: { title: 'Language', system: 'Same as phone', en: 'English', ja: '日本語' },
  theme: { title: 'Theme', system: 'Same as phone', light: 'Light', dark: 'Dark' },
  mapsApp: { title: 'Maps app', automatic: 'Automatic' },
  syncStatus: 'Sync status',
  synced: 'Up to date',
  unsyncedCount: '{{count, number}} waiting',
  import: 'Import a spreadsheet',
  export: 'Export',
  blockedUsers: 'Blocked users',
  version: 'Version',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You’ll need a connection to sign in again.',
  signOutPending_one:
    '{{count, number}} change hasn’t synced yet. It stays on this phone and syncs when you next sign in here.',
  signOutPending_other:
    '{{count, number}} changes haven’t synced yet. They stay on this phone and sync when you next sign in here.',
  signOutFailed: 'Couldn’t sign out. Please try again.',
};
