"""Stores geocoding outcomes on patients.

They are generated values, so a manual pin that a device pushes later replaces them without a
conflict, whichever came first.
"""

from uuid import UUID

from sqlmodel import Session, col, select

from tournelle.geocoding.positions import Position
from tournelle.patients.models import LocationSource, Patient
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer


def store_patient_location(
    session: Session,
    *,
    practice_id: UUID,
    patient_id: UUID,
    address: str,
    position: Position | None,
) -> None:
    """Store the outcome for `address`, unless the patient has a manual pin or another address."""
    with open_writer(session, practice_id=practice_id) as writer:
        patient = writer.get_row(Patient, patient_id)
        if (
            patient is None
            or patient.address != address
            or patient.location_source is LocationSource.MANUAL
        ):
            return
        values = {
            "lat": position.lat if position else None,
            "lng": position.lng if position else None,
            "location_source": LocationSource.GEOCODED if position else LocationSource.NOT_LOCATED,
            "located_address": address,
        }
        writer.update_row(patient, values, author=Author(is_generated=True))


def reset_unlocated_patients(session: Session) -> int:
    """Make devices geocode again the patients that were not located, and return their count."""
    is_unlocated = col(Patient.location_source) == LocationSource.NOT_LOCATED
    practice_ids = session.exec(select(Patient.practice_id).where(is_unlocated).distinct()).all()
    patient_count = 0
    for practice_id in practice_ids:
        with open_writer(session, practice_id=practice_id) as writer:
            for patient in writer.find_rows(Patient, is_unlocated):
                values = {"location_source": None, "located_address": None}
                writer.update_row(patient, values, author=Author(is_generated=True))
                patient_count += 1
        session.commit()
    return patient_count
