import type { importProblems as english } from '../en/importProblems';

export const importProblems: typeof english = {
  row: 'Ligne {{rowNumber}}',
  sheetRow: '{{sheet}}, ligne {{rowNumber}}',
  fields: {
    reference: 'Référence',
    patient: 'Référence patient',
    lastName: 'Nom',
    firstName: 'Prénom',
    birthDate: 'Date de naissance',
    deathDate: 'Date de décès',
    phone: 'Téléphone',
    mobilePhone: 'Portable',
    address: 'Adresse',
    postcode: 'Code postal',
    city: 'Ville',
    accessInfo: 'Accès',
    alerts: 'Alertes',
    status: 'Statut',
    isActive: 'Actif',
    isClosed: 'Archivé ou annulé',
    practitioner: 'Soignant',
    date: 'Date',
    time: 'Heure',
    endTime: 'Heure de fin',
    duration: 'Durée',
    care: 'Soins',
    actCode: 'Cotation',
    instructions: 'Consignes',
    frequency: 'Fréquence',
    startDate: 'Date de début',
    endDate: 'Date de fin',
    other: 'Informations',
  },
  causes: {
    unreadable_file:
      'Le fichier est abîmé, ou un guillemet n’est pas refermé. Exportez-le à nouveau.',
    unsupported_format:
      'Ce format n’est pas lisible. Enregistrez le fichier en .xlsx ou en CSV, sans mot de passe.',
    too_many_records: 'Le fichier dépasse {{value}} lignes. Découpez-le en plusieurs fichiers.',
    too_many_cells:
      'Le classeur est trop grand, ou une cellule isolée est loin du tableau. Copiez le tableau dans un nouveau classeur.',
    header_not_found:
      'Aucune ligne de titres n’a été reconnue. Nommez les colonnes comme ci-dessous.',
    missing_column: 'Il manque la colonne « {{field}} ».',
    duplicate_column:
      'Deux colonnes s’appellent « {{value}} ». Renommez ou supprimez l’une d’elles.',
    month_first_dates:
      '« {{value}} » place le mois avant le jour. Écrivez toutes les dates comme 31/01/2027.',
    invalid_resource: 'L’élément « {{value}} » n’est pas conforme à FHIR R4.',
    extra_cells: 'Cette ligne a plus de cellules que de titres de colonnes.',
    missing_value: '« {{field}} » n’est pas renseigné.',
    invalid_value: '{{field}} : « {{value}} » n’est pas une valeur valide.',
    ambiguous_year: '{{field}} : écrivez l’année de « {{value}} » avec 4 chiffres.',
    time_out_of_range: '{{value}} n’est pas entre 05:00 et 23:00.',
    duration_out_of_range: 'La durée, {{value}} min, n’est pas entre 5 et 240 min.',
    contradictory_rows: '« {{value}} » apparaît plusieurs fois, avec des informations différentes.',
    unknown_patient: 'Aucun patient n’a la référence « {{value}} ». Importez d’abord les patients.',
    inactive_patient:
      'Le patient « {{value}} » est décédé ou archivé, ou ses soins sont suspendus à cette date.',
    different_patient: 'Cette référence concerne déjà un autre patient. Vérifiez « {{value}} ».',
    unknown_practitioner:
      '« {{value}} » ne fait pas partie de l’équipe. Indiquez le nom complet ou l’adresse e-mail.',
    ambiguous_practitioner:
      'Plusieurs soignants s’appellent « {{value}} ». Indiquez l’adresse e-mail.',
    unconfirmed_visit: 'Ce passage n’est pas confirmé dans votre logiciel.',
    phone_ignored: '« {{value}} » n’est pas un numéro valide : il n’est pas repris.',
    partial_date_ignored: '{{field}} : « {{value}} » est incomplète et n’est pas reprise.',
    app_edit_kept: '{{field}} : la modification faite dans l’application est conservée.',
    started_visit_kept: 'Ce passage est déjà démarré ou terminé : il n’est pas déplacé.',
    possible_duplicate_patient:
      'Un autre patient nommé {{value}} a les mêmes prénom et date de naissance. Une seconde fiche est créée.',
    possible_duplicate_visit:
      'Ce patient a déjà un passage à {{value}} ce jour-là. Annulez-le si celui-ci le remplace.',
    practitioner_name_only:
      'Ces passages sont confiés au membre nommé {{value}}, dont l’adresse e-mail n’est pas dans le fichier.',
    inactive_practitioner:
      '{{value}} n’a pas accès à l’application. Donnez-lui accès, ou confiez ces passages à un collègue.',
  },
};
