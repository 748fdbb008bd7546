import { getChangedFields } from '../../domain/changedFields';
import type { Patient } from '../../domain/entities';
import { createPatientSchema, parseInput, type PatientInput } from '../../domain/inputSchemas';
import type { ActionContext } from './action';
import { createRecord, updateRecord } from './edits';

export async function createPatient(context: ActionContext, input: PatientInput): Promise<Patient> {
  return createRecord(context, 'patient', {
    ...parsePatientInput(context, input),
    practiceId: context.member.practice.id,
    lat: null,
    lng: null,
    locationSource: null,
    locatedAddress: null,
    externalRef: null,
    pauseStartDate: null,
    pauseEndDate: null,
    archivedAt: null,
  });
}

/** Saves the fields of `input` that differ from `patient`, the record that the form showed. */
export async function updatePatient(
  context: ActionContext,
  { patient, input }: { patient: Patient; input: PatientInput },
): Promise<void> {
  const changedFields = getChangedFields(patient, parsePatientInput(context, input));
  if (Object.keys(changedFields).length > 0) {
    await updateRecord(context, 'patient', patient.id, changedFields);
  }
}

function parsePatientInput(
  { member, today }: ActionContext,
  input: PatientInput,
): Pick<Patient, keyof PatientInput> {
  const schema = createPatientSchema(member.practice.phoneRegion, today);
  const { phone, alerts = '', contacts = [], ...fields } = parseInput(schema, input);
  return {
    ...fields,
    alerts,
    phone: phone || null,
    contacts: contacts.map(contact => ({ ...contact, phone: contact.phone || null })),
  };
}
