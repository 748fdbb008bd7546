import type { newAppointment as english } from '../en/newAppointment';

export const newAppointment: typeof english = {
  title: 'Nouveau passage',
  practitioner: 'Soignant',
  ownRoundOnly: 'Le droit de planification est requis pour ajouter un passage à un collègue.',
  date: 'Date',
  time: 'Heure',
  pastDate: 'Cette journée est terminée. Le passage sera noté manqué jusqu’à sa saisie tardive.',
  duration: 'Durée (min)',
  durationInMinutes: 'Durée en minutes',
  care: 'Soins',
  otherCare: 'Autre soin',
  carePlaceholder: 'Pansement, injection, prise de sang…',
  addCare: 'Ajouter ce soin',
  note: 'Transmission',
  notePlaceholder: 'Ce que l’équipe doit savoir',
  submit: 'Ajouter à la tournée',
  checkFields: 'Vérifiez les champs signalés ci-dessus.',
  added: 'Passage ajouté : {{date}}, {{time}}',
  addedForColleague: 'Passage ajouté pour {{name}} : {{date}}, {{time}}',
};
