import type { round as english } from '../en/round';

export const round: typeof english = {
  title: 'Ma tournée',
  chooseDate: 'Choisir une date',
  backToToday: 'Aujourd’hui',
  newAppointment: 'Nouveau passage',
  summary: { done: 'Faits', toDo: 'À faire', missed: 'Manqués', newNotes: 'À lire' },
  periods: { morning: 'Matin · {{count}}', evening: 'Soir · {{count}}' },
  finishedVisits_one: '{{count}} passage terminé',
  finishedVisits_other: '{{count}} passages terminés',
  allFinished: 'Plus rien à faire dans cette tournée.',
  next: 'Suivant · {{time}}',
  now: 'Maintenant · {{time}}',
  reorder: {
    start: 'Réordonner',
    finish: 'Valider l’ordre',
    hint: 'Faites glisser un passage ou utilisez les flèches. Les horaires ne changent pas.',
    moveUp: 'Monter {{name}}',
    moveDown: 'Descendre {{name}}',
  },
  empty: {
    title: 'Aucun passage prévu ce jour.',
    nextRound: 'Votre prochaine tournée : {{day}} à {{time}}.',
    noNextRound: 'Touchez + pour ajouter un passage.',
  },
  firstSync: 'Téléchargement des passages du cabinet…',
  unavailable: {
    title: 'Ce jour n’est pas sur cet appareil',
    message: 'Connectez-vous à Internet pour charger ses passages.',
    firstSyncMessage:
      'Le premier téléchargement n’est pas terminé. Connectez-vous à Internet pour le reprendre.',
  },
  noSelection: 'Choisissez un passage pour en voir le détail.',
  alerts: {
    review: 'Vérifier',
    open: 'Ouvrir',
    doubleCareTitle: 'Soin peut-être fait en double',
    doubleCare: 'Le même passage chez {{name}} a été noté fait deux fois.',
    unfinishedTitle: 'Démarré et jamais terminé',
    changesToReview_one: '{{count}} de vos modifications n’a pas été appliquée.',
    changesToReview_other: '{{count}} de vos modifications n’ont pas été appliquées.',
    wrongClock: 'La date ou l’heure de cet appareil est fausse. Corrigez-la dans ses réglages.',
  },
};
