"""The limits of docs/limits.md that no feature's own tests reach."""

import io
import json
import zipfile

import httpx
import pytest
from pydantic import ValidationError

from tests.changes import build_create, push_change
from tournelle.body_limit import MAX_BODY_BYTES
from tournelle.config import get_settings
from tournelle.connector.readers.rows import MAX_RECORD_COUNT
from tournelle.connector.readers.spreadsheets import MAX_UNCOMPRESSED_BYTES
from tournelle.series.schemas import VisitSeriesFields

CONTACT = {"role": "Fille", "name": "Anne", "phone": None}


@pytest.mark.parametrize(("extra_byte_count", "status_code"), [(0, 422), (1, 413)])
def test_default_body_limit_is_exact(client, extra_byte_count, status_code):
    content = b"{}".ljust(MAX_BODY_BYTES + extra_byte_count)

    assert client.post("/auth/sign-in", content=content).status_code == status_code


@pytest.mark.parametrize(
    ("entity", "field", "unit", "max_count"),
    [
        ("patient", "lastName", "é", 200),
        ("patient", "address", "é", 500),
        ("patient", "alerts", "é", 2000),
        ("patient", "contacts", [CONTACT], 20),
        ("carePlanItem", "instructions", "é", 2000),
        ("note", "text", "é", 2000),
        ("medicalPhoto", "comment", "é", 2000),
        ("visit", "careItems", ["Pansement"], 50),
        ("visitSeries", "times", ["08:00"], 6),
    ],
)
def test_field_limit_is_exact(nurse_client, entity, field, unit, max_count):
    def is_too_long(count):
        result = push_change(nurse_client, build_create(entity, **{field: unit * count}))
        return f"at most {max_count} " in result["message"]

    assert (is_too_long(max_count), is_too_long(max_count + 1)) == (False, True)


def test_validation_of_a_dictionary_stops_at_its_first_invalid_item():
    with pytest.raises(ValidationError) as raised:
        VisitSeriesFields.model_validate({"keptOrders": {f"key {n}": 0 for n in range(1000)}})

    assert raised.value.error_count() == 1


def test_visit_page_over_the_limit_is_refused(nurse_client):
    assert nurse_client.get("/visits", params={"limit": 2001}).status_code == 422


def test_password_over_the_limit_is_refused(client):
    body = {"email": "nora@example.com", "password": "a" * 201}

    assert client.post("/auth/sign-in", json=body).status_code == 422


@pytest.mark.usefixtures("inbox")
def test_mail_caused_by_one_address_is_limited(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "rate_limit_mail_per_sender", "2/hour")

    responses = [
        client.post("/auth/forgot-password", json={"email": f"nurse{index}@example.com"})
        for index in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


def get_import_refusal(client, content):
    return client.post("/connector/imports", content=content).json()["problem"]["code"]


def test_too_many_fhir_resources_are_refused(coordinator_client):
    content = json.dumps([{"resourceType": "Patient"}] * (MAX_RECORD_COUNT + 1))

    assert get_import_refusal(coordinator_client, content) == "too_many_records"


def test_workbook_that_expands_past_the_limit_is_refused(coordinator_client):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/workbook.xml", bytes(MAX_UNCOMPRESSED_BYTES + 1))

    assert get_import_refusal(coordinator_client, output.getvalue()) == "too_many_records"


def test_import_holds_no_database_slot_while_its_file_arrives(app, coordinator_client):
    free_slot_counts = []

    async def stream_file():
        free_slot_counts.append(app.state.session_semaphore.value)
        yield b"[]"

    async def send_import():
        transport = httpx.ASGITransport(app)
        async with httpx.AsyncClient(
            transport=transport, headers=coordinator_client.headers
        ) as api:
            return await api.post("http://testserver/connector/imports", content=stream_file())

    assert coordinator_client.portal.call(send_import).status_code == 200
    assert free_slot_counts == [get_settings().database_pool_size]
