import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unknown: 'Cela n’a pas fonctionné et rien n’a été modifié. Veuillez réessayer.',
  already_exported:
    'Cet élément a été exporté vers le logiciel du cabinet et ne peut plus être supprimé.',
  date_in_future: 'Cette date est dans le futur.',
  dependency_rejected: 'Elle dépend d’une modification qui a été refusée.',
  duration_out_of_range: 'Choisissez une durée entre 5 et 240 minutes.',
  invalid_date: 'Saisissez une date valide.',
  invalid_phone: 'Saisissez un numéro de téléphone valide.',
  invalid_time: 'Saisissez une heure valide.',
  invalid_transition: 'L’état de ce passage a changé entre-temps.',
  keychain_unavailable: 'Déverrouillez cet appareil, puis réessayez.',
  maps_app_unavailable: 'Cet appareil n’a pas d’application de navigation.',
  network_error: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  not_assigned: 'Seul le soignant du passage peut le faire.',
  not_author: 'Seule la personne qui l’a créé peut le supprimer.',
  not_found: 'Cet élément n’existe plus.',
  phone_app_unavailable: 'Cet appareil ne peut pas passer d’appel.',
  practitioner_access_ends: 'L’accès de ce soignant se termine avant ce jour.',
  practitioner_inactive: 'Ce soignant n’est plus actif dans le cabinet.',
  reopen_expired: 'Un passage ne peut être rouvert que le jour où il a été terminé.',
  server_error: 'Le serveur rencontre un problème. Réessayez dans un instant.',
  time_in_future: 'Cette heure est dans le futur.',
  timeout: 'Le serveur met trop de temps à répondre. Veuillez réessayer.',
  too_long: 'Ce texte est trop long. Raccourcissez-le.',
  too_many_care_items: 'Un passage compte au plus 50 soins.',
  visit_in_future:
    'Ce passage est prévu un autre jour. Déplacez-le à aujourd’hui pour le démarrer.',
  visit_not_movable: 'Un passage fait ou annulé ne peut pas être déplacé.',
  planning_right_required: 'Droit de planification requis',
  required: 'Renseignez ce champ.',
  storage_full: 'Le stockage de cet appareil est plein. Libérez de l’espace, puis réessayez.',
  time_out_of_range: 'Choisissez une heure entre 05:00 et 23:00.',

  // Care plans and repeating visits
  care_in_use:
    'Des passages à venir comportent ce soin. Retirez-le d’abord, ou fixez son dernier jour.',
  duplicate_time: 'Cette heure figure deux fois.',
  end_before_start: 'Le dernier jour précède le premier.',
  interval_out_of_range: 'Saisissez un nombre de jours entre 1 et 365.',
  not_in_series: 'Ce passage ne suit plus sa récurrence. Modifiez-le seul.',
  too_many_times: 'Une récurrence compte 6 passages par jour au plus.',
  weekday_required: 'Choisissez au moins un jour.',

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

  // Accounts and practices
  access_ended: 'Votre accès à ce cabinet a pris fin.',
  already_member: 'Ce compte figure déjà dans un cabinet. Voyez la liste des membres.',
  changes_pending: 'Une partie de votre travail n’a pas été envoyée. Synchronisez-la d’abord.',
  end_date_in_past: 'Choisissez aujourd’hui ou une date ultérieure.',
  incomplete_code: 'Saisissez les 6 chiffres de l’e-mail.',
  incomplete_join_code: 'Le code du cabinet compte 8 caractères.',
  invalid_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
  invalid_credentials: 'Adresse e-mail ou mot de passe incorrect.',
  invalid_email: 'Saisissez une adresse e-mail valide.',
  invalid_input: 'Cette saisie n’a pas été acceptée. Vérifiez-la.',
  invalid_postcode: 'Un code postal compte 5 chiffres.',
  last_coordinator:
    'Le cabinet doit garder une personne à sa coordination. Donnez d’abord le droit de planification à un(e) collègue.',
  member_inactive:
    'Votre compte est inactif dans ce cabinet. Contactez la personne qui le coordonne.',
  password_too_short: 'Utilisez au moins 12 caractères.',
  rate_limited: 'Trop de tentatives. Patientez un moment, puis réessayez.',
  service_unavailable: 'Le service est indisponible. Réessayez dans un instant.',
  unknown_join_code: 'Code inconnu. Vérifiez-le auprès de votre cabinet.',
  wrong_password: 'Mot de passe incorrect.',

  // Refused changes
  cancellation_note_required: 'L’annulation d’un passage demande un motif.',
  missing_reference: 'Elle concerne un patient ou un passage que le serveur n’a jamais reçu.',
  operation_not_allowed: 'Cette modification n’est pas autorisée.',
  record_deleted: 'Cet élément a été supprimé entre-temps.',
};
