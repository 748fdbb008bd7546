import type { Patient } from '../../domain/entities';
import { getErrorCode } from '../../domain/errors';
import { getLocationStatus } from '../../domain/patientLocation';
import type { ApiClient } from '../api/apiClient';
import type { Clock } from '../clock';
import type { Database, Reader } from '../database/database';
import { parseRecords } from '../database/json';
import { RetryingTask } from '../sync/retryingTask';
import type { SyncEngine } from '../sync/syncEngine';

/** A pull between batches shows the pins, and skips those that a colleague's device has located. */
const BATCH_SIZE = 25;
/** Answers that a retry would not change. */
const FINAL_ERROR_CODES = ['address_not_located', 'invalid_input'];

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  database: Database;
  engine: SyncEngine;
}

/**
 * Has the server geocode each new or edited address, after the sync that delivered it.
 *
 * The server stores the outcome and the next pull brings it, so the device queues nothing: there is
 * no change that could conflict, or overwrite a pin that a colleague set in the meantime.
 */
export class PatientGeocoder {
  private readonly task: RetryingTask;
  private hasPatientChanges = true;

  constructor(private readonly dependencies: Dependencies) {
    const { clock, database, engine } = dependencies;
    this.task = new RetryingTask(signal => this.geocodeBatch(signal), clock);
    database.commits.subscribe(tables => {
      this.hasPatientChanges ||= tables.has('patients');
    });
    engine.states.subscribe(({ isSyncing }) => {
      if (!isSyncing && this.hasPatientChanges && this.isServerReachable()) {
        this.hasPatientChanges = false;
        void this.task.request();
      }
    });
  }

  stop(): Promise<void> {
    return this.task.stop();
  }

  private isServerReachable(): boolean {
    const { errorCode, isCaughtUp, offlineSince } = this.dependencies.engine.state;
    return isCaughtUp && !errorCode && !offlineSince;
  }

  private async geocodeBatch(signal: AbortSignal): Promise<boolean> {
    const { database, engine } = this.dependencies;
    if (!this.isServerReachable()) {
      this.hasPatientChanges = true;
      return true;
    }
    const patients = (await database.read(listPendingPatients)).slice(0, BATCH_SIZE);
    for (const patient of patients) {
      await this.geocodePatient(patient, signal);
    }
    if (patients.length > 0) {
      await engine.sync();
    }
    return true;
  }

  private async geocodePatient({ address, id }: Patient, signal: AbortSignal): Promise<void> {
    const data = { address, patientId: id };
    try {
      await this.dependencies.api.request({ method: 'POST', url: '/geocode', data, signal });
    } catch (error) {
      if (!FINAL_ERROR_CODES.includes(getErrorCode(error))) {
        throw error;
      }
    }
  }
}

/** Leaves out patients with unsent changes, whose address the server may not have yet. */
async function listPendingPatients({ query }: Reader): Promise<Patient[]> {
  const rows = await query
    .selectFrom('patients')
    .select('record')
    .where('localRecord', 'is', null)
    .where('archivedAt', 'is', null)
    .execute();
  return parseRecords(rows).filter(patient => getLocationStatus(patient) === 'pending');
}
