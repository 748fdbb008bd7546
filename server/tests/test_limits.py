"""The limits of docs/limits.md that no feature's own tests reach."""

import pytest
from pydantic import ValidationError

from tests.changes import PERFORMED_CARE, build_create, push_change
from tournelle.body_limit import MAX_BODY_BYTES
from tournelle.series.schemas import VisitSeriesFields

CONTACT = {"role": "Fille", "name": "Anne", "phone": None}
ROW_ID = "5e21e500-0000-4000-8000-000000000001"
RULE = {
    "startDate": "2027-01-12",
    "practitionerId": ROW_ID,
    "careItems": [],
    "carePlanItemIds": [],
    "times": ["08:00"],
    "durationMin": 15,
    "intervalDays": 1,
    "weekdays": None,
}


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
        ("patient", "accessInfo", "é", 2000),
        ("patient", "contacts", [CONTACT], 20),
        ("carePlanItem", "label", "é", 200),
        ("carePlanItem", "actCode", "é", 200),
        ("carePlanItem", "frequency", "é", 200),
        ("carePlanItem", "instructions", "é", 2000),
        ("note", "text", "é", 2000),
        ("medicalPhoto", "comment", "é", 2000),
        ("medicalPhoto", "bodySite", "é", 200),
        ("measurement", "unit", "é", 20),
        ("visit", "careItems", ["Pansement"], 50),
        ("visit", "carePlanItemIds", [ROW_ID], 50),
        ("visit", "performedCare", PERFORMED_CARE, 100),
        ("visitSeries", "earlierRules", [RULE], 120),
        ("visitSeries", "times", ["08:00"], 6),
    ],
)
def test_field_limit_is_exact(nurse_client, entity, field, unit, max_count):
    def is_too_long(count):
        result = push_change(nurse_client, build_create(entity, **{field: unit * count}))
        return f"at most {max_count} " in result["message"]

    assert (is_too_long(max_count), is_too_long(max_count + 1)) == (False, True)


@pytest.mark.parametrize(
    ("entity", "field", "last_valid_value", "first_invalid_value"),
    [
        ("measurement", "value", 0, -0.1),
        ("measurement", "value", 10_000, 10_000.1),
        ("visit", "careItems", ["é" * 2000], ["é" * 2001]),
        ("visit", "date", "1880-01-01", "1879-12-31"),
        ("visit", "date", "2200-01-01", "2200-01-02"),
        ("note", "createdAt", "1880-01-01T00:00:00Z", "1879-12-31T23:59:59Z"),
        ("note", "createdAt", "9000-01-01T00:00:00Z", "9000-01-01T00:00:01Z"),
        ("visitSeries", "intervalDays", 1, 0),
        ("visitSeries", "intervalDays", 365, 366),
    ],
    ids=lambda value: str(value)[:20],
)
def test_field_range_is_exact(nurse_client, entity, field, last_valid_value, first_invalid_value):
    def is_invalid(value):
        result = push_change(nurse_client, build_create(entity, **{field: value}))
        return not result["message"].startswith("Missing fields")

    assert (is_invalid(last_valid_value), is_invalid(first_invalid_value)) == (False, True)


def test_validation_of_a_dictionary_stops_at_its_first_invalid_item():
    with pytest.raises(ValidationError) as raised:
        VisitSeriesFields.model_validate({"keptOrders": {f"key {n}": 0 for n in range(1000)}})

    assert raised.value.error_count() == 1


def test_visit_page_over_the_limit_is_refused(nurse_client):
    assert nurse_client.get("/visits", params={"limit": 2001}).status_code == 422


@pytest.mark.usefixtures("reset_rate_limits")
@pytest.mark.parametrize(
    ("path", "field", "max_length"),
    [
        ("/auth/sign-in", "password", 200),
        ("/auth/sign-in", "deviceName", 200),
        ("/auth/refresh", "refreshToken", 2000),
        ("/practices/join", "joinCode", 200),
    ],
)
def test_account_field_limit_is_exact(account_client, path, field, max_length):
    def is_too_long(length):
        body = {"email": "nora@example.com", "password": "wrong", field: "a" * length}
        return account_client.post(path, json=body).status_code == 422

    assert (is_too_long(max_length), is_too_long(max_length + 1)) == (False, True)


def test_email_address_over_the_limit_is_refused(client):
    email = "nora@" + ("a" * 60 + ".") * 4 + "tes.fr"
    body = {"email": email, "password": "wrong"}

    assert (len(email), client.post("/auth/sign-in", json=body).status_code) == (255, 422)
