import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Votre tournée, avec ou sans réseau.',
  email: 'Adresse e-mail',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  passwordHint: 'Au moins {{count}} caractères. Quelques mots suffisent.',
  showCharacters: 'Afficher les caractères',
  hideCharacters: 'Masquer les caractères',
  name: 'Prénom et nom',
  nameHint: 'Vos collègues le voient sur les passages et les transmissions.',
  signIn: 'Se connecter',
  forgotPassword: 'Mot de passe oublié ?',
  newUser: 'Vous découvrez Tournelle ?',
  signOutReasons: {
    accountDeleted: 'Votre compte a été supprimé.',
    expired:
      'Votre session a pris fin. Reconnectez-vous : vos modifications non envoyées sont conservées.',
    revoked: 'L’accès de cet appareil a été révoqué et ses données patients ont été effacées.',
  },
  emailStep: 'Quelle est votre adresse e-mail ?',
  sendCode: 'Recevoir le code',
  codeStep: 'Consultez vos e-mails',
  code: 'Code à 6 chiffres',
  resendCode: 'Recevoir un nouveau code',
  resendHint: 'Rien après 30 secondes ? Vérifiez vos courriers indésirables.',
  codeResent: 'Un nouveau code est en route.',
  signUp: {
    title: 'Créer un compte',
    emailMessage:
      'Nous vous envoyons un code pour la vérifier. Si vous avez reçu une invitation, utilisez la même adresse.',
    codeMessage: 'Nous avons écrit à {{email}}. Le code est valable 15 minutes.',
    submit: 'Créer mon compte',
  },
  passwordReset: {
    title: 'Mot de passe oublié',
    emailMessage: 'Nous vous envoyons un code pour choisir un nouveau mot de passe.',
    codeMessage: 'Si {{email}} a un compte, nous y avons envoyé un code valable 15 minutes.',
    submit: 'Enregistrer le mot de passe',
  },
  join: {
    title: 'Rejoignez votre cabinet',
    code: 'Code du cabinet',
    codeHint: '8 caractères, dans votre invitation ou auprès du cabinet.',
    submit: 'Rejoindre',
    another: 'Rejoindre un autre cabinet',
    noCode: 'Votre cabinet n’utilise pas encore Tournelle ?',
  },
  createPractice: {
    title: 'Créer un cabinet',
    message: 'Vous en assurerez la coordination, et pourrez ensuite inviter vos collègues.',
    submit: 'Créer le cabinet',
  },
  membership: {
    check: 'Vérifier à nouveau',
    unchanged: 'Pas de changement pour l’instant.',
    pending_one: '{{count}} modification de cet appareil n’a pas encore été envoyée.',
    pending_other: '{{count}} modifications de cet appareil n’ont pas encore été envoyées.',
    awaitingApproval: {
      title: 'En attente de l’accord du cabinet',
      message:
        'Vous avez demandé à rejoindre « {{practiceName}} ». Votre tournée s’ouvrira dès que la demande sera acceptée.',
    },
    inactive: {
      title: 'Votre compte est inactif',
      message:
        'Vous n’avez pas accès à « {{practiceName}} ». La personne qui le coordonne peut vous l’ouvrir.',
    },
    accessEnded: {
      title: 'Votre accès a pris fin',
      message:
        'Votre remplacement à « {{practiceName}} » est terminé. La personne qui le coordonne peut le prolonger.',
    },
  },
};
