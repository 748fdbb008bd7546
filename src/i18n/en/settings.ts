export const settings = {
  addPhone: 'Add your phone number',
  noSelection: 'Choose a setting to see it here.',
  practice: 'Practice',
  exportDelay: {
    label: 'Delay before export',
    hint: 'The time left to correct or delete an item before your practice software gets it.',
    none: 'None',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
  },
  practiceSaved: 'Practice saved.',
  membersDescription: 'Invitations, rights and join code',
  thisDevice: 'This device',
  keepScreenOn: 'Keep screen on',
  keepScreenOnDescription: 'While Tournelle is open. Uses more battery.',
  account: 'Account',
  currentPassword: 'Current password',
  profile: {
    title: 'My profile',
    profession: 'Profession',
    phone: 'Phone (optional)',
    phoneHint: 'Only your colleagues see it.',
    saved: 'Profile saved.',
  },
  changePassword: {
    title: 'Change password',
    message: 'Your other devices will ask for the new password. Their unsent changes are kept.',
    saved: 'Password changed.',
  },
  deleteAccount: {
    title: 'Delete my account',
    heading: 'This cannot be undone',
    access: 'You lose access to your practice and its patients.',
    devices:
      'Your devices erase their patient data. Sync the others first: what they have not sent is lost.',
    records: 'Your visits and notes stay in the patients’ records, under your name.',
    submit: 'Delete permanently',
  },
  signOut: {
    action: 'Sign out',
    pendingTitle_one: '{{count}} change has not been sent',
    pendingTitle_other: '{{count}} changes have not been sent',
    pendingMessage:
      'If you sign out now, your colleagues will not see this work. It stays on this device, and is sent when you sign in here again.',
    offlineTitle: 'You are offline',
    offlineMessage:
      'Signing out erases your round from this device, and you need a connection to sign in again.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
};
