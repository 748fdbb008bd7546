import initSqlJs from 'sql.js';
import { ManualClock } from '../../dev/testing/manualClock';
import type { Change } from '../../src/domain/changes';
import { type CivilDate, toCivilDate, toInstant } from '../../src/domain/civilDates';
import type { TestPractice } from '../support/practice';
import { SimulatedDevice } from './device';
import { SimulatedNetwork } from './network';
import { Random } from './random';
import type { SimulationServer } from './server';

const TIME_ZONES = ['Europe/Paris', 'America/Guadeloupe', 'Indian/Reunion'] as const;
/** An ordinary day, the last day of a year, and the eves of both DST changes. */
const START_DATES = ['2027-01-12', '2027-12-31', '2027-03-27', '2027-10-30'] as const;

/** A change as its device queued it. */
export interface QueuedChange extends Change {
  device: SimulatedDevice;
}

/** The state of one seed's run: a practice, its devices, and a record of what their users did. */
export class World {
  readonly network: SimulatedNetwork;
  readonly devices: SimulatedDevice[] = [];
  readonly logLines: string[] = [];
  /** Every change that an action queued, by device name and sequence. */
  readonly queuedChanges = new Map<string, QueuedChange>();
  /** The captured pages, by the id of their document or photo. */
  readonly capturedPages = new Map<string, Blob[]>();
  /** The label of the completion that a reopen undoes, by the id of the reopen's change. */
  readonly undoneLabels = new Map<string, string>();
  private serialNumber = 0;

  private constructor(
    readonly server: SimulationServer,
    readonly random: Random,
    readonly clock: ManualClock,
    readonly practice: TestPractice,
  ) {
    this.network = new SimulatedNetwork({ clock, random, server, log: line => this.log(line) });
  }

  static async create(server: SimulationServer, seed: number): Promise<World> {
    const random = new Random(seed);
    const timeZone = random.pickItem(TIME_ZONES);
    const startInstant = toInstant(random.pickItem(START_DATES), '07:00', timeZone);
    await server.deleteAllData();
    const practice = await server.createPractice(timeZone, startInstant);
    const world = new World(server, random, new ManualClock(Date.parse(startInstant)), practice);

    const { clock, network } = world;
    const options = { apiUrl: server.url, clock, network, sqlJs: await initSqlJs() };
    const [lea, karim] = practice.practitioners;
    world.devices.push(
      new SimulatedDevice('coordinator', practice.coordinator, options),
      new SimulatedDevice('lea-phone', lea, options),
      random.drawBoolean(0.6)
        ? new SimulatedDevice('karim', karim, options)
        : new SimulatedDevice('lea-tablet', lea, options),
    );
    world.log(`The practice is in ${timeZone}.`);
    return world;
  }

  getInstant(): string {
    return new Date(this.clock.now()).toISOString();
  }

  getToday(): CivilDate {
    return toCivilDate(this.clock.now(), this.practice.timeZone);
  }

  /** Returns a new number at each call, which makes a value traceable to its action. */
  takeSerialNumber(): number {
    this.serialNumber += 1;
    return this.serialNumber;
  }

  /** Moves the time on at once, as for suspended apps, then runs the timers that are due. */
  async skipTime(durationMs: number): Promise<void> {
    this.clock.setTime(new Date(this.clock.now() + durationMs).toISOString());
    await this.clock.advance(0);
  }

  log(message: string): void {
    this.logLines.push(`${this.getInstant()} ${message}`);
  }

  /** Records and returns the changes that `device` has queued since the last call. */
  async recordQueuedChanges(device: SimulatedDevice): Promise<QueuedChange[]> {
    const newChanges: QueuedChange[] = [];
    for (const change of await device.listChanges('pending')) {
      const key = `${device.name} ${change.sequence}`;
      if (this.queuedChanges.get(key)?.id !== change.id) {
        const queuedChange = { ...change, device };
        this.queuedChanges.set(key, queuedChange);
        newChanges.push(queuedChange);
        this.log(`  queues ${describeChange(queuedChange)}`);
      }
    }
    return newChanges;
  }
}

export function describeChange(change: QueuedChange): string {
  const { changedFields, device, entity, entityId, op, queuedAt, rev, sequence } = change;
  const fields = op === 'create' && entity !== 'visit' ? '' : JSON.stringify(changedFields);
  return `${device.name}#${sequence} ${op} ${entity} ${entityId} at ${queuedAt} rev=${rev} ${fields}`;
}
