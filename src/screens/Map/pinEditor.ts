import type { Patient } from '../../domain/entities';
import type { Position } from '../../domain/patientLocation';

/** A less accurate fix, such as the system's approximate location, could be another house. */
export const MAX_FIX_ERROR_METERS = 100;

export interface PinEditorProps {
  patient: Patient;
  isSaving: boolean;
  onSave(position: Position): void;
}
