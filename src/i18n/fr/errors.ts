import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unknown: 'Cela n’a pas fonctionné et rien n’a été modifié. Veuillez réessayer.',
  planning_right_required: 'Droit de planification requis',
  required: 'Renseignez ce champ.',
  storage_full: 'Le stockage de cet appareil est plein. Libérez de l’espace, puis réessayez.',
  time_out_of_range: 'Choisissez une heure entre 05:00 et 23:00.',

  // Documents and photos
  body_site_required: 'Choisissez la localisation.',
  camera_unavailable:
    'L’appareil photo ne répond pas. Fermez les autres applications et réessayez.',
  file_missing: 'L’image n’est plus sur cet appareil. Supprimez cet élément et reprenez-la.',
  image_not_jpeg: 'L’image est endommagée. Supprimez cet élément et reprenez-la.',
  image_too_large: 'L’image est trop lourde pour être envoyée. Reprenez-la.',
  image_truncated: 'L’image est endommagée. Supprimez cet élément et reprenez-la.',
  media_storage_full: 'Le serveur est plein. L’image reste ici en attendant.',
  too_many_pages:
    'Un document compte 10 pages au plus. Scannez les autres dans un second document.',
};
