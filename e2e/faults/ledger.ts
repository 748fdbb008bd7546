import type { Note, Visit } from '../../src/domain/entities';

/** What the nurses of one practice recorded, kept apart from the devices and the server. */
export interface Ledger {
  completions: Visit[];
  notes: Note[];
  /** The pages of each document and photo, by its id. */
  images: Map<string, Buffer[]>;
}
