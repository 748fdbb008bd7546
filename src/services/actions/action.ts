import type { CivilDate, Instant } from '../../domain/civilDates';
import type { Member } from '../../domain/entities';
import type { Transaction } from '../database/database';

export interface ActionContext {
  transaction: Transaction;
  member: Member;
  /** The time of the action, on the server's clock. */
  now: Instant;
  today: CivilDate;
}

/**
 * Something that the user does. It touches only the database, in one transaction: all of its edits
 * are saved or none. To combine actions, call them with the same context. An action that breaks a
 * rule rejects with an AppError.
 */
export type Action<Input, Result = void> = (
  context: ActionContext,
  input: Input,
) => Promise<Result>;
