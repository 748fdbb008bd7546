import type { components } from '../services/api/schema';

export type Schemas = components['schemas'];

export type Practice = Schemas['PracticeRecord'];
export type Practitioner = Schemas['PractitionerRecord'];
export type Patient = Schemas['PatientRecord'];
export type CarePlanItem = Schemas['CarePlanItemRecord'];
export type Visit = Schemas['VisitRecord'];
export type VisitSeries = Schemas['VisitSeriesRecord'];
export type Note = Schemas['NoteRecord'];
export type Document = Schemas['DocumentRecord'];
export type MedicalPhoto = Schemas['MedicalPhotoRecord'];
export type Measurement = Schemas['MeasurementRecord'];
export type Conflict = Schemas['ConflictRecord'];

export type VisitStatus = Schemas['VisitStatus'];
export type CareItem = Schemas['PerformedCareItem'];

/** The `rev` of a record that was created on this device and that the server has not sent yet. */
export const UNSENT_REV = '0';

/** The record of each synced entity. */
export interface Entities {
  practice: Practice;
  practitioner: Practitioner;
  patient: Patient;
  carePlanItem: CarePlanItem;
  visit: Visit;
  visitSeries: VisitSeries;
  note: Note;
  document: Document;
  medicalPhoto: MedicalPhoto;
  measurement: Measurement;
  conflict: Conflict;
}

export type EntityName = Schemas['EntityName'];

/** The fields that a device may write, for each entity that it may write. */
export interface EntityFields {
  patient: Schemas['PatientFields'];
  carePlanItem: Schemas['CarePlanItemFields'];
  visit: Schemas['VisitFields'];
  visitSeries: Schemas['VisitSeriesFields'];
  note: Schemas['NoteFields'];
  document: Schemas['DocumentFields'];
  medicalPhoto: Schemas['MedicalPhotoFields'];
  measurement: Schemas['MeasurementFields'];
  conflict: Schemas['ConflictFields'];
}

/** The signed-in practitioner and her practice. */
export interface Member {
  practice: Practice;
  practitioner: Practitioner;
}

export function getPatientName(patient: Pick<Patient, 'firstName' | 'lastName'>): string {
  return `${patient.firstName} ${patient.lastName}`;
}
