export const syncPill = {
  hint: 'Opens Sync status',
  synced: 'Synced',
  syncing: 'Syncing…',
  pending_one: 'Pending {{count}} change',
  pending_other: 'Pending {{count}} changes',
  offline: 'Offline since {{time}}',
  error: 'Error',
  pendingSuffix: '{{count}}\u00a0pending',
};
