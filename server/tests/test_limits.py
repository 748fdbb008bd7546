"""The limits of docs/limits.md that no feature's own tests reach."""

import pytest
from pydantic import ValidationError

from tests.changes import build_create, push_change
from tournelle.body_limit import MAX_BODY_BYTES
from tournelle.config import get_settings
from tournelle.visits.schemas import VisitSeriesFields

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
