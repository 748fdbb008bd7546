"""Builds the changes that a device queues, and sends them."""

from datetime import datetime, time, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from fastapi.encoders import jsonable_encoder

from tests.factories import get_today
from tournelle.clock import format_instant

# Offline edits are dated yesterday, so that none is ahead of the server's clock.
ROUND_DATE = get_today() - timedelta(days=1)
NEXT_DATE = ROUND_DATE + timedelta(days=1)
PERFORMED_CARE = [
    {"label": "Pansement", "actCode": "AMI 2", "instructions": "", "isPerformed": True}
]


def build_instant(civil_time, date=ROUND_DATE):
    local_time = time.fromisoformat(civil_time)
    return format_instant(datetime.combine(date, local_time, ZoneInfo("Europe/Paris")))


def build_change(entity, entity_id, op, fields, *, rev=None, at="08:00"):
    """`at` is a time of ROUND_DATE, or a full instant."""
    return jsonable_encoder(
        {
            "id": uuid4(),
            "entity": entity,
            "entityId": entity_id,
            "op": op,
            "rev": None if rev is None else str(rev),
            "updatedAt": at if "T" in at else build_instant(at),
            "changedFields": fields,
        }
    )


def build_create(entity, **fields):
    return build_change(entity, uuid4(), "create", fields)


def build_update(row, at="08:00", **fields):
    return build_change(row.entity_name, row.id, "update", fields, rev=row.rev, at=at)


def build_delete(row, at="08:00"):
    return build_change(row.entity_name, row.id, "delete", {}, rev=row.rev, at=at)


def build_visit_create(patient, practitioner, **fields):
    defaults = {
        "patientId": patient.id,
        "practitionerId": practitioner.id,
        "date": ROUND_DATE,
        "time": "10:00",
        "durationMin": 15,
        "origin": "unplanned",
    }
    return build_create("visit", **defaults | fields)


def build_note_create(patient, **fields):
    defaults = {"patientId": patient.id, "text": "Absente.", "createdAt": build_instant("08:00")}
    return build_create("note", **defaults | fields)


def build_start(visit, at="08:00"):
    return build_update(visit, at, status="inProgress", startedAt=build_instant(at))


def build_completion(visit, at="08:15", **fields):
    defaults = {
        "status": "done",
        "startedAt": build_instant("08:00"),
        "completedAt": at if "T" in at else build_instant(at),
        "performedCare": PERFORMED_CARE,
        "isLateEntry": False,
        "practitionerId": visit.practitioner_id,
        "date": visit.date,
        "time": visit.time,
    }
    return build_update(visit, at, **defaults | fields)


def build_reopen(visit, completion, at="08:20"):
    return build_update(
        visit,
        at,
        status="inProgress",
        completedAt=None,
        performedCare=None,
        isLateEntry=False,
        undoneCompletedAt=completion["changedFields"]["completedAt"],
    )


def build_cancellation(visit, at="08:00"):
    """Return the reason note and the status change."""
    note_fields = {
        "patientId": visit.patient_id,
        "visitId": visit.id,
        "text": "Hospitalisée.",
        "createdAt": build_instant(at),
    }
    return [build_create("note", **note_fields), build_update(visit, at, status="cancelled")]


def push_changes(client, *changes):
    return client.post("/sync/changes", json={"changes": changes}).json()["results"]


def push_change(client, change):
    return push_changes(client, change)[0]


def get_outcome(result):
    return result["statusCode"], result["errorCode"]


def pull_page(client, since=0, **parameters):
    response = client.get("/sync", params={"since": since, **parameters})
    assert response.status_code == 200, response.text
    return response.json()


def pull_record(client, collection_name, row):
    records = pull_page(client)[collection_name]
    return next((record for record in records if record["id"] == str(row.id)), None)


def list_done_visits(client):
    return [record for record in pull_page(client)["visits"] if record["status"] == "done"]
