import type { Reader, Transaction } from '../database/database';
import type { TableName } from '../database/tables';

/**
 * A queue beside the change queue, such as that of images. It counts towards "Pending" and
 * "Synced" and takes part in a restore and an erase, but never delays the sync of records.
 */
export interface UploadQueue {
  /** The engine counts the pending items again after each commit to this table. */
  table: TableName;
  countPending(reader: Reader): Promise<number>;
  /**
   * Uploads the pending items, and resolves to whether none is left to retry. The engine calls it
   * after each successful sync of records, one call at a time, and retries with backoff.
   */
  uploadPending(signal: AbortSignal): Promise<boolean>;
  /** Makes the retained items pending again, in the transaction that handles a server restore. */
  requeueAfterRestore(transaction: Transaction): Promise<void>;
  /** Erases cached patient data at sign-out, deactivation or revocation. The queue stays. */
  eraseCache(): Promise<void>;
}
