import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unknown: 'Cela n’a pas fonctionné et rien n’a été modifié. Veuillez réessayer.',
  planning_right_required: 'Droit de planification requis',
  required: 'Renseignez ce champ.',
  storage_full: 'Le stockage de cet appareil est plein. Libérez de l’espace, puis réessayez.',
  time_out_of_range: 'Choisissez une heure entre 05:00 et 23:00.',
};
