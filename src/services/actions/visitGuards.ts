import type { Practitioner, Visit } from '../../domain/entities';
import { AppError } from '../../domain/errors';
import { getVisitPermissionError, type VisitAction } from '../../domain/visitPermissions';
import { getRecord } from '../database/repositories/records';
import type { ActionContext } from './action';

export function assertVisitPermission(
  { member, today }: ActionContext,
  action: VisitAction,
  visit: Pick<Visit, 'completedAt' | 'practitionerId' | 'status'>,
): void {
  const errorCode = getVisitPermissionError(action, visit, member, today);
  if (errorCode) {
    throw new AppError(errorCode, `Action "${action}" is not permitted: ${errorCode}.`);
  }
}

export async function getPermittedVisit(
  context: ActionContext,
  action: VisitAction,
  visitId: string,
): Promise<Visit> {
  const visit = await getRecord(context.transaction, 'visit', visitId);
  assertVisitPermission(context, action, visit);
  return visit;
}

export async function assertActivePractitioner(
  context: ActionContext,
  practitionerId: string,
): Promise<void> {
  const { active } = await getPractitioner(context, practitionerId);
  if (!active) {
    throw new AppError('practitioner_inactive', `Practitioner ${practitionerId} is inactive.`);
  }
}

/** A locum would never see a visit that is dated after her access ends. */
export async function assertAccessOnDate(
  context: ActionContext,
  { practitionerId, date }: Pick<Visit, 'date' | 'practitionerId'>,
): Promise<void> {
  const { accessEndDate } = await getPractitioner(context, practitionerId);
  if (accessEndDate && accessEndDate < date) {
    const message = `The access of practitioner ${practitionerId} ends before ${date}.`;
    throw new AppError('practitioner_access_ends', message);
  }
}

/** The database lacks the user's own record until the first sync delivers it. */
async function getPractitioner(
  { member, transaction }: ActionContext,
  practitionerId: string,
): Promise<Practitioner> {
  return practitionerId === member.practitioner.id
    ? member.practitioner
    : getRecord(transaction, 'practitioner', practitionerId);
}
