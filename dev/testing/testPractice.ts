import type {
  CarePlanItem,
  Note,
  Patient,
  Practice,
  Practitioner,
  Visit,
} from '../../src/domain/entities';
import type { Account } from '../memoryServer/accounts';
import { MemoryServer } from '../memoryServer/memoryServer';
import {
  buildCarePlanItem,
  buildNote,
  buildPatient,
  buildPractice,
  buildPractitioner,
  buildVisit,
  TEST_NOW,
} from './factories';
import { ManualClock } from './manualClock';

export interface TestMember extends Practitioner {
  account: Account;
}

/**
 * A practice on an in-memory server, with a coordinator, two nurses and one patient. New records
 * belong to `nurse` and `patient` by default. The server and all devices share `clock`.
 */
export class TestPractice {
  readonly clock = new ManualClock(Date.parse(TEST_NOW));
  readonly record: Practice;
  readonly server: MemoryServer;
  readonly coordinator: TestMember;
  readonly nurse: TestMember;
  readonly colleague: TestMember;
  readonly patient: Patient;

  constructor(fields: Partial<Practice> = {}) {
    this.record = buildPractice(fields);
    this.server = new MemoryServer(this.record, () => this.clock.now());
    this.coordinator = this.addMember({ displayName: 'Camille Robert', canPlan: true });
    this.nurse = this.addMember({ displayName: 'Léa Martin' });
    this.colleague = this.addMember({ displayName: 'Karim Diallo' });
    this.patient = this.addPatient();
  }

  /** With a null `status`, the account has not joined yet. */
  addMember(fields: Partial<Practitioner> = {}, status: Account['status'] = 'active'): TestMember {
    const practitioner = this.server.records.save('practitioner', buildPractitioner(fields));
    const { id: practitionerId, email } = practitioner;
    const password = 'test-password';
    const account = this.server.accounts.add({ email, password, practitionerId, status });
    return { ...practitioner, account };
  }

  addPatient(fields: Partial<Patient> = {}): Patient {
    return this.server.records.save('patient', buildPatient(fields));
  }

  addCarePlanItem(fields: Partial<CarePlanItem> = {}): CarePlanItem {
    const item = buildCarePlanItem({ patientId: this.patient.id, ...fields });
    return this.server.records.save('carePlanItem', item);
  }

  addVisit(fields: Partial<Visit> = {}): Visit {
    const defaults = { patientId: this.patient.id, practitionerId: this.nurse.id };
    return this.server.records.save('visit', buildVisit({ ...defaults, ...fields }));
  }

  /** The author defaults to `colleague`. */
  addNote(fields: Partial<Note> = {}): Note {
    const defaults = { patientId: this.patient.id, authorId: this.colleague.id };
    return this.server.records.save('note', buildNote({ ...defaults, ...fields }));
  }
}
