import type { notesFeed as english } from '../en/notesFeed';

export const notesFeed: typeof english = {
  title: 'Transmissions',
  all: 'Toutes',
  new: 'À lire · {{count}}',
  newTag: 'À lire',
  markAllRead: 'Tout marquer comme lu',
  openPatient: 'Toutes les transmissions pour {{name}}',
  empty: {
    title: 'Aucune transmission',
    message: 'Les transmissions ajoutées par l’équipe pendant les passages s’affichent ici.',
  },
};
