import { addCivilDays, type CivilDate, type CivilTime } from '../../src/domain/civilDates';
import type { Entities, EntityName, Visit, VisitStatus } from '../../src/domain/entities';
import { AppError } from '../../src/domain/errors';
import type { Action } from '../../src/services/actions/action';
import type { SimulatedDevice } from './device';
import type { World } from './world';

/** Makes one user's random choices among what her device shows. */
export class User {
  readonly practitionerId: string;

  constructor(
    readonly world: World,
    readonly device: SimulatedDevice,
  ) {
    this.practitionerId = device.member.practitionerId;
  }

  runAction<Input, Result>(action: Action<Input, Result>, input: Input): Promise<Result> {
    return this.device.workspace.runAction(action, input);
  }

  /** Rejects with `not_found` if the device shows no record that matches `predicate`. */
  async pickRecord<Entity extends EntityName>(
    entity: Entity,
    predicate: (record: Entities[Entity]) => boolean = () => true,
  ): Promise<Entities[Entity]> {
    const records = (await this.device.listRecords(entity)).filter(predicate);
    // Ids differ between two runs of a seed, so they must not decide the choice.
    records.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
    const record = this.world.random.findItem(records);
    if (!record) {
      throw new AppError('not_found', `No ${entity} is eligible.`);
    }
    return record;
  }

  pickOwnVisit(...statuses: VisitStatus[]): Promise<Visit> {
    return this.pickVisit(statuses, visit => visit.practitionerId === this.practitionerId);
  }

  pickPlannableVisit(...statuses: VisitStatus[]): Promise<Visit> {
    return this.canPlan() ? this.pickVisit(statuses) : this.pickOwnVisit(...statuses);
  }

  /** Picks among the visits up to tomorrow, so that users often edit the same ones. */
  pickVisit(
    statuses: readonly VisitStatus[],
    predicate: (visit: Visit) => boolean = () => true,
  ): Promise<Visit> {
    const lastDate = addCivilDays(this.world.getToday(), 1);
    return this.pickRecord(
      'visit',
      visit => statuses.includes(visit.status) && visit.date <= lastDate && predicate(visit),
    );
  }

  /** Favours the nurses, since nobody else may edit the coordinator's visits. */
  pickPractitionerId(): string {
    const { devices, random } = this.world;
    const nurseDevices = devices.slice(1);
    return random.pickItem([...devices, ...nurseDevices, ...nurseDevices]).member.practitionerId;
  }

  /** Returns a practitioner for whom this user may plan. */
  pickAssigneeId(): string {
    return this.canPlan() ? this.pickPractitionerId() : this.practitionerId;
  }

  pickDate(maxDayCount = 1): CivilDate {
    return addCivilDays(this.world.getToday(), this.world.random.drawInteger(0, maxDayCount));
  }

  /** Returns a time from 05:00 that no other action of the run uses. */
  createUniqueTime(): CivilTime {
    return new Date(Date.UTC(2000, 0, 1, 5, this.world.takeSerialNumber()))
      .toISOString()
      .slice(11, 16);
  }

  createUniqueText(prefix: string): string {
    return `${prefix} ${this.world.takeSerialNumber()}`;
  }

  private canPlan(): boolean {
    return this.practitionerId === this.world.practice.coordinator.practitionerId;
  }
}

function getSortKey(record: Entities[EntityName]): string {
  const name = 'lastName' in record ? record.lastName : '';
  const schedule = 'time' in record ? `${record.date} ${record.time}` : '';
  return `${name} ${schedule} ${record.updatedAt} ${record.rev.padStart(9, '0')}`;
}
