import type { patientForm as english } from '../en/patientForm';

export const patientForm: typeof english = {
  patient: 'Patient',
  choosePatient: 'Choisir un patient',
  searchByName: 'Rechercher par nom',
  noMatch: 'Aucun patient ne correspond à « {{text}} ».',
  noPatients: 'Aucun patient pour le moment.',
  createHint: 'Créez sa fiche maintenant, même hors ligne.',
  moreResults: 'Saisissez un nom pour voir les autres patients.',
  newPatient: 'Nouveau patient',
  savePatient: 'Enregistrer le patient',
  lastName: 'Nom',
  firstName: 'Prénom',
  birthDate: 'Date de naissance',
  datePlaceholder: 'JJ/MM/AAAA',
  address: 'Adresse',
  addressPlaceholder: 'Numéro, rue, code postal et commune',
  phone: 'Téléphone (facultatif)',
  accessInfo: 'Accès au domicile (facultatif)',
  accessInfoPlaceholder: 'Digicode, étage, boîte à clés…',
  duplicate: '{{name}} a déjà une fiche avec cette date de naissance.',
  useDuplicate: 'L’utiliser',
};
