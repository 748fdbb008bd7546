import { randomUUID } from 'node:crypto';
import { toMinutesOfDay } from '../../src/domain/civilDates';
import type {
  CarePlanItem,
  Conflict,
  Note,
  Patient,
  Practice,
  Practitioner,
  Visit,
} from '../../src/domain/entities';

/** Tuesday 08:00 in Paris. */
export const TEST_NOW = '2027-01-12T07:00:00.000Z';
export const TEST_TODAY = '2027-01-12';
const TEST_PRACTICE_ID = '00000000-0000-4000-8000-000000000001';

function buildSyncFields(): Pick<Visit, 'id' | 'rev' | 'updatedAt' | 'updatedBy'> {
  return { id: randomUUID(), rev: '1', updatedAt: '2027-01-01T00:00:00.000Z', updatedBy: null };
}

export function buildPractice(fields: Partial<Practice> = {}): Practice {
  return {
    ...buildSyncFields(),
    id: TEST_PRACTICE_ID,
    name: 'Cabinet des Lilas',
    joinCode: 'K7M2X9QA',
    softwareMode: 'hosted',
    timeZone: 'Europe/Paris',
    phoneRegion: 'FR',
    postcode: '44000',
    exportDelayMin: 30,
    needsMemberReview: false,
    ...fields,
  };
}

export function buildPractitioner(fields: Partial<Practitioner> = {}): Practitioner {
  return {
    ...buildSyncFields(),
    practiceId: TEST_PRACTICE_ID,
    displayName: 'Léa Martin',
    profession: 'nurse',
    canPlan: false,
    active: true,
    authSubject: randomUUID(),
    email: `${randomUUID()}@tournelle.test`,
    phone: null,
    accessEndDate: null,
    ...fields,
  };
}

/** By default the address has been looked up in vain, so that no device geocodes it. */
export function buildPatient(fields: Partial<Patient> = {}): Patient {
  const address = fields.address ?? '14 rue des Lilas, 44000 Nantes';
  return {
    ...buildSyncFields(),
    practiceId: TEST_PRACTICE_ID,
    lastName: 'Marchand',
    firstName: 'Odette',
    birthDate: '1942-03-08',
    phone: '+33261910001',
    address,
    lat: null,
    lng: null,
    locationSource: 'notLocated',
    locatedAddress: address,
    accessInfo: '',
    alerts: '',
    contacts: [],
    externalRef: null,
    pauseStartDate: null,
    pauseEndDate: null,
    archivedAt: null,
    ...fields,
  };
}

export function buildCarePlanItem(fields: Partial<CarePlanItem> = {}): CarePlanItem {
  return {
    ...buildSyncFields(),
    patientId: randomUUID(),
    label: 'Insulin injection',
    actCode: 'AMI 1',
    instructions: 'Dose per protocol on the fridge.',
    instructionsChangedAt: null,
    frequency: 'Daily',
    startDate: '2027-01-01',
    endDate: null,
    ...fields,
  };
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
  const time = fields.time ?? '08:15';
  return {
    ...buildSyncFields(),
    practiceId: TEST_PRACTICE_ID,
    patientId: randomUUID(),
    practitionerId: randomUUID(),
    date: TEST_TODAY,
    time,
    durationMin: 15,
    order: toMinutesOfDay(time) * 1024,
    careItems: ['Blood glucose'],
    carePlanItemIds: [],
    status: 'planned',
    origin: 'planned',
    startedAt: null,
    completedAt: null,
    performedCare: null,
    isLateEntry: false,
    seriesId: null,
    externalRef: null,
    comment: null,
    exportState: 'pending',
    ...fields,
  };
}

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    ...buildSyncFields(),
    patientId: randomUUID(),
    visitId: null,
    authorId: randomUUID(),
    text: 'Ate well. Daughter visits on Friday.',
    forNextVisit: false,
    createdAt: '2027-01-11T18:20:00.000Z',
    acknowledgedByVisitId: null,
    exportState: 'pending',
    ...fields,
  };
}

/** An edit of a visit made at 06:52 in Paris, which lost to one made at 07:05. */
export function buildConflict(fields: Partial<Conflict> = {}): Conflict {
  return {
    id: randomUUID(),
    rev: '1',
    updatedAt: TEST_NOW,
    updatedBy: null,
    type: 'edit',
    entity: 'visit',
    entityId: randomUUID(),
    recipientId: randomUUID(),
    losingValues: {},
    losingAuthorId: null,
    losingUpdatedAt: '2027-01-12T05:52:00.000Z',
    winningValues: {},
    winningAuthorId: null,
    winningUpdatedAt: '2027-01-12T06:05:00.000Z',
    separateVisitId: null,
    createdAt: TEST_NOW,
    dismissedAt: null,
    ...fields,
  };
}
