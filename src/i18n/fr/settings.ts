import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  addPhone: 'Ajouter votre numéro de téléphone',
  noSelection: 'Choisissez un réglage pour l’afficher ici.',
  practice: 'Cabinet',
  exportDelay: {
    label: 'Délai avant export',
    hint: 'Le temps de corriger ou de supprimer un élément avant son envoi au logiciel du cabinet.',
    none: 'Aucun',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
    hours_one: '{{count}} heure',
    hours_other: '{{count}} heures',
  },
  practiceSaved: 'Cabinet enregistré.',
  membersDescription: 'Invitations, droits et code du cabinet',
  thisDevice: 'Cet appareil',
  keepScreenOn: 'Garder l’écran allumé',
  keepScreenOnDescription: 'Tant que l’application est ouverte. Consomme plus de batterie.',
  account: 'Compte',
  currentPassword: 'Mot de passe actuel',
  profile: {
    title: 'Mon profil',
    profession: 'Profession',
    phone: 'Téléphone (facultatif)',
    phoneHint: 'Seuls vos collègues le voient.',
    saved: 'Profil enregistré.',
  },
  changePassword: {
    title: 'Changer de mot de passe',
    message:
      'Vos autres appareils demanderont le nouveau mot de passe. Leurs modifications non envoyées sont conservées.',
    saved: 'Mot de passe modifié.',
  },
  deleteAccount: {
    title: 'Supprimer mon compte',
    heading: 'Cette action est définitive',
    access: 'Vous perdez l’accès à votre cabinet et à ses patients.',
    devices:
      'Vos appareils effacent leurs données patients. Synchronisez d’abord les autres : ce qu’ils n’ont pas envoyé sera perdu.',
    records: 'Vos passages et vos transmissions restent dans les dossiers, à votre nom.',
    submit: 'Supprimer définitivement',
  },
  signOut: {
    action: 'Se déconnecter',
    pendingTitle_one: '{{count}} modification n’a pas été envoyée',
    pendingTitle_other: '{{count}} modifications n’ont pas été envoyées',
    pendingMessage:
      'Si vous vous déconnectez, vos collègues ne verront pas ce travail. Il reste sur cet appareil et sera envoyé à votre prochaine connexion ici.',
    offlineTitle: 'Vous êtes hors ligne',
    offlineMessage:
      'La déconnexion efface votre tournée de cet appareil, et il vous faudra du réseau pour vous reconnecter.',
    confirm: 'Me déconnecter quand même',
    cancel: 'Annuler',
  },
};
