export const appLock = {
  lockedTitle: 'Tournelle is locked',
  lockedMessage: 'Unlock it to see your round, even offline.',
  unlock: 'Unlock',
  prompt: 'Unlock Tournelle',
  usePassword: 'Sign in with my password',
  signOutTitle: 'Sign out to use your password?',
  signOutMessage:
    'You need a network to sign in again. Changes that are not sent yet stay on this device until then.',
  signOut: 'Sign out',
  setting: 'App lock',
  afterMinutes_one: 'After {{count}} minute away',
  afterMinutes_other: 'After {{count}} minutes away',
  off: 'Off',
  unavailable: 'Set up a screen lock on this device to protect your patients’ records.',
};
