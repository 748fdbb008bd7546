import pytest

from tests.accounts.requests import get_membership
from tests.responses import get_error


def test_creator_of_a_practice_is_its_coordinator(account_client):
    account_client.post("/practices", json={"name": "Cabinet du Port"})

    membership = get_membership(account_client)

    assert membership["practiceName"] == "Cabinet du Port"
    assert membership["practitioner"]["canPlan"]


@pytest.mark.parametrize(
    "fields", [{"timeZone": "Paris"}, {"phoneRegion": "ZZ"}, {"postcode": "75"}, {"name": " "}]
)
def test_invalid_practice_is_refused(account_client, fields):
    response = account_client.post("/practices", json={"name": "Cabinet"} | fields)

    assert get_error(response) == (422, "invalid_input")


def test_active_member_cannot_create_a_second_practice(nurse_client):
    response = nurse_client.post("/practices", json={"name": "Cabinet"})

    assert get_error(response) == (409, "already_member")
