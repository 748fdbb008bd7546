import type { Patient } from '../../domain/entities';
import { createPatientSchema, parseInput, type PatientInput } from '../../domain/inputSchemas';
import type { ActionContext } from './action';
import { createRecord } from './edits';

export async function createPatient(context: ActionContext, input: PatientInput): Promise<Patient> {
  const { practice } = context.member;
  const fields = parseInput(createPatientSchema(practice.phoneRegion, context.today), input);
  return createRecord(context, 'patient', {
    ...fields,
    practiceId: practice.id,
    phone: fields.phone || null,
    lat: null,
    lng: null,
    locationSource: null,
    locatedAddress: null,
    alerts: '',
    contacts: [],
    externalRef: null,
    pauseStartDate: null,
    pauseEndDate: null,
    archivedAt: null,
  });
}
