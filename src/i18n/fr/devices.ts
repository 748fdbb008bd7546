import type { devices as english } from '../en/devices';

export const devices: typeof english = {
  title: 'Appareils',
  memberTitle: 'Appareils · {{name}}',
  description: 'Dernière synchro, téléphone perdu',
  unnamed: 'Appareil sans nom',
  lastSync: 'Dernière synchro {{time}}',
  neverSynced: 'Jamais synchronisé',
  signedOut: 'Déconnecté',
  revoked: 'Révoqué',
  revoke: 'Révoquer',
  revokeNamed: 'Révoquer {{name}}',
  confirmTitle: 'Révoquer {{name}} ?',
  confirmMessage:
    'Il perd l’accès immédiatement et efface ses données patients dès qu’il a du réseau. S’y reconnecter avec le mot de passe envoie ses modifications en attente.',
  confirm: 'Révoquer l’accès',
  revocationDone: '{{name}} a été révoqué.',
  lostTitle: 'Téléphone perdu ou volé ?',
  lostMessage: 'Révoquez-le ici. Si le mot de passe y était enregistré, il faut aussi le changer.',
  emptyTitle: 'Aucun appareil',
  emptyMessage: 'Un appareil apparaît ici après sa première connexion.',
};
