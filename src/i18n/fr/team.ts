import type { team as english } from '../en/team';

export const team: typeof english = {
  title: 'Planning',
  previousWeek: 'Semaine précédente',
  nextWeek: 'Semaine suivante',
  todayColumn: 'Auj.',
  off: 'Repos',
  visitsAfterAccess: 'Accès jusqu’au {{date}} inclus. Confiez les passages suivants.',
  inactive: 'Compte inactif',
  progress: 'Faits : {{doneCount}} sur {{count}}',
  visitCount_one: '{{count}} passage',
  visitCount_other: '{{count}} passages',
  noVisits: 'Aucun passage',
  timeRange: 'de {{startTime}} à {{endTime}}',
  showMore: '+ {{count}}',
  showLess: 'Réduire',
  emptyDay: 'Aucun passage prévu ce jour.',
  dragHint: 'Maintenez un passage et glissez-le vers un autre jour ou un collègue.',
  dropHint: 'Déposez-le sur la journée d’un collègue.',
  unavailable: 'Cette semaine n’est pas sur cet appareil',
  missingRepeatingVisits:
    'Semaine incomplète : vos nouveaux passages récurrents apparaîtront après la synchronisation.',
  noColleagues: {
    title: 'Vous partagez vos tournées ?',
    message: 'Collègues et remplaçants voient les mêmes patients, transmissions et planning.',
  },
  move: {
    title: 'Déplacer le passage',
    button: 'Déplacer {{name}}',
    practitioner: 'Soignant',
    pastDate: 'Choisissez aujourd’hui ou un jour à venir.',
    done: '{{patient}} : avec {{name}}, {{day}}.',
  },
};
