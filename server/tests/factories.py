"""Each factory commits one synced row. Keyword arguments override its column values."""

import secrets
from datetime import date

from tournelle.clock import get_civil_date, get_current_time
from tournelle.notes.models import Note
from tournelle.patients.models import CarePlanItem, Patient
from tournelle.practices.join_codes import generate_join_code
from tournelle.practices.models import Practice, Practitioner
from tournelle.sync.authorship import Author
from tournelle.sync.writer import get_practice_column, open_writer
from tournelle.visits.models import Visit, VisitStatus


def get_today(time_zone="Europe/Paris"):
    return get_civil_date(get_current_time(), time_zone)


def open_row_writer(session, row):
    return open_writer(session, practice_id=getattr(row, get_practice_column(type(row)).name))


def create_row(session, row):
    with open_row_writer(session, row) as writer:
        writer.create_row(row, author=Author())
    session.commit()
    return row


def update_row(session, row, **values):
    """Return the updated row; `row` itself may keep its old values."""
    with open_row_writer(session, row) as writer:
        updated_row = writer.update_row(row, values, author=Author())
    session.commit()
    return updated_row


def reload_row(session, row):
    """Return the committed state of `row`."""
    with open_row_writer(session, row) as writer:
        current_row = writer.get_row(type(row), row.id)
    session.commit()
    return current_row


def create_practice(session, **values):
    defaults = {"name": "Cabinet des Lilas", "join_code": generate_join_code(), "postcode": "75011"}
    return create_row(session, Practice(**defaults | values))


def create_practitioner(session, practice, **values):
    defaults = {"display_name": "Inès Morel", "email": f"{secrets.token_hex(6)}@example.com"}
    return create_row(session, Practitioner(practice_id=practice.id, **defaults | values))


def create_patient(session, practice, **values):
    defaults = {
        "last_name": "Garnier",
        "first_name": "Hélène",
        "birth_date": date(1940, 3, 14),
        "address": "12 rue Oberkampf, 75011 Paris",
    }
    return create_row(session, Patient(practice_id=practice.id, **defaults | values))


def create_care_plan_item(session, patient, **values):
    defaults = {"patient_id": patient.id, "label": "Pansement", "start_date": get_today()}
    return create_row(session, CarePlanItem(practice_id=patient.practice_id, **defaults | values))


def create_visit(session, patient, practitioner, **values):
    defaults = {
        "patient_id": patient.id,
        "practitioner_id": practitioner.id,
        "date": get_today(),
        "time": "08:00",
        "duration_min": 15,
        "care_items": ["Pansement"],
    }
    return create_row(session, Visit(practice_id=patient.practice_id, **defaults | values))


def create_note(session, patient, author, **values):
    defaults = {
        "patient_id": patient.id,
        "author_id": author.id,
        "text": "Plaie propre.",
        "created_at": get_current_time(),
    }
    return create_row(session, Note(practice_id=patient.practice_id, **defaults | values))


def create_done_visit(session, patient, practitioner, **values):
    care = {"label": "Pansement", "actCode": "AMI 2", "instructions": None, "isPerformed": True}
    defaults = {
        "status": VisitStatus.DONE,
        "started_at": get_current_time(),
        "completed_at": get_current_time(),
        "performed_care": [care],
    }
    return create_visit(session, patient, practitioner, **defaults | values)
