import type { practiceForm as english } from '../en/practiceForm';

export const practiceForm: typeof english = {
  name: 'Nom du cabinet',
  postcode: 'Code postal (facultatif)',
  postcodeHint: 'Aide à situer les adresses de vos patients sur la carte.',
  territory: 'Territoire',
  territoryHint: 'Détermine l’heure des passages et l’indicatif des numéros de téléphone.',
  territories: {
    FR: 'France métropolitaine',
    GP: 'Guadeloupe',
    MQ: 'Martinique',
    GF: 'Guyane',
    RE: 'La Réunion',
    YT: 'Mayotte',
    PM: 'Saint-Pierre-et-Miquelon',
    BL: 'Saint-Barthélemy',
    MF: 'Saint-Martin',
    PF: 'Polynésie française (Tahiti)',
    NC: 'Nouvelle-Calédonie',
  },
};
