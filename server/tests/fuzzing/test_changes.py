"""Pushes generated fields of each entity, then runs everything that reads the stored rows.

The OpenAPI file cannot say which fields go with which entity, so few of the changes that
`test_routes.py` generates get as far as a policy.
"""

import json
from pathlib import Path
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import given

from tests import factories
from tests.changes import build_change, build_create, build_instant, pull_page
from tests.fuzzing.generation import FUZZ_SETTINGS, insert_known_ids
from tournelle.series.tasks import run_generation_job
from tournelle.sync.entities import ENTITIES_BY_NAME
from tournelle.sync.schemas import PullResponse
from tournelle.visits.tasks import run_missed_job

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())

TODAY = factories.get_today()
INSTANT = build_instant("08:00")
# With the known ids, these make a valid create.
REQUIRED_FIELDS = {
    "patient": {"lastName": "Roux", "firstName": "Anne", "birthDate": TODAY, "address": "Paris"},
    "carePlanItem": {"label": "Pansement", "startDate": TODAY},
    "visit": {"date": TODAY, "time": "10:00", "durationMin": 15},
    "visitSeries": {"times": ["10:00"], "durationMin": 15, "intervalDays": 7, "startDate": TODAY},
    "note": {"text": "Absente.", "createdAt": INSTANT},
    "document": {"type": "other", "pages": 1, "createdAt": INSTANT},
    "medicalPhoto": {"bodySite": "Talon", "takenAt": INSTANT},
    "measurement": {"type": "weight", "value": 60, "unit": "kg", "measuredAt": INSTANT},
}


def build_fields_strategy(entity):
    name = ENTITIES_BY_NAME[entity].policy.fields_schema.__name__
    content = {"application/json": {"schema": {"$ref": f"#/components/schemas/{name}"}}}
    operation = {"requestBody": {"required": True, "content": content}, "responses": {}}
    schema = schemathesis.openapi.from_dict(DOCUMENT | {"paths": {"/": {"post": operation}}})
    return schema["/"]["POST"].as_strategy().map(lambda case: case.body)


def push_changes(client, changes):
    # Unlike httpx, `json.dumps` can encode a lone surrogate.
    content = json.dumps({"changes": changes})
    headers = {"Content-Type": "application/json"}
    return client.post("/sync/changes", content=content, headers=headers).json()["results"]


def run_readers(target):
    PullResponse.model_validate(pull_page(target.client))
    run_generation_job()
    run_missed_job()
    target.software.consume_exports()
    period = {"startDate": TODAY, "endDate": TODAY}
    target.client.get("/connector/billing", params=period).raise_for_status()
    target.client.get("/visits", params=period).raise_for_status()


@pytest.mark.parametrize("entity", REQUIRED_FIELDS)
def test_generated_fields_break_neither_the_push_nor_a_reader(entity, target, known_ids):
    known_ids["practitionerId"] = str(target.nurse.id)
    references = {name: known_ids[name] for name in ("patientId", "practitionerId", "visitId")}
    valid_fields = REQUIRED_FIELDS[entity] | references

    @FUZZ_SETTINGS
    @given(build_fields_strategy(entity))
    def push_fields(generated_fields):
        fields = insert_known_ids(generated_fields, known_ids)
        # One invalid field refuses its whole change, so each field is also sent alone.
        field_sets = [fields, *({name: value} for name, value in fields.items())]
        create = build_create(entity, **valid_fields)
        changes = [create]
        for field_set in field_sets:
            changes.append(build_change(entity, create["entityId"], "update", field_set))
            changes.append(build_change(entity, uuid4(), "create", valid_fields | field_set))

        results = push_changes(target.client, changes)

        assert results[0]["statusCode"] == 200
        assert max(result["statusCode"] for result in results) < 500

    push_fields()
    run_readers(target)
