import type { syncPill as english } from '../en/syncPill';

export const syncPill: typeof english = {
  hint: 'Ouvre l’état de la synchronisation',
  synced: 'Synchronisé',
  syncing: 'Synchronisation…',
  pending_one: '{{count}} envoi en attente',
  pending_other: '{{count}} envois en attente',
  offline: 'Hors ligne depuis {{time}}',
  error: 'Erreur',
  pendingSuffix: '{{count}}\u00a0en\u00a0attente',
};
