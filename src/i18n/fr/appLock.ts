import type { appLock as english } from '../en/appLock';

export const appLock: typeof english = {
  lockedTitle: 'Tournelle est verrouillée',
  lockedMessage: 'Déverrouillez pour retrouver votre tournée, même sans réseau.',
  unlock: 'Déverrouiller',
  prompt: 'Déverrouiller Tournelle',
  usePassword: 'Utiliser mon mot de passe',
  signOutTitle: 'Se déconnecter pour saisir le mot de passe ?',
  signOutMessage:
    'Il faut du réseau pour se reconnecter. Les modifications non envoyées restent sur cet appareil d’ici là.',
  signOut: 'Se déconnecter',
  setting: 'Verrouillage de l’application',
  afterMinutes_one: 'Après {{count}} minute d’absence',
  afterMinutes_other: 'Après {{count}} minutes d’absence',
  off: 'Désactivé',
  unavailable:
    'Activez le verrouillage de l’écran de cet appareil pour protéger les dossiers de vos patients.',
};
