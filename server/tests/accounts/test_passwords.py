import pytest

from tests.accounts.requests import build_headers, sign_in
from tests.fixtures.accounts import PASSWORD
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("inbox")

NEW_PASSWORD = "un tout autre secret"


def request_reset(client, email):
    return client.post("/auth/forgot-password", json={"email": email, "language": "en"})


def reset_password(client, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/change-password", json=body)


@pytest.fixture
def code(client, inbox, account):
    request_reset(client, account.email)
    return inbox.read_code(account.email)


def test_reset_replaces_the_password(client, account, code):
    reset_password(client, account.email, code)

    assert sign_in(client, account.email).status_code == 401
    assert sign_in(client, account.email, NEW_PASSWORD).status_code == 200


def test_reset_leaves_only_the_resetting_device_signed_in(client, account, account_client, code):
    tokens = reset_password(client, account.email, code).json()

    assert client.get("/auth/me", headers=build_headers(tokens)).status_code == 200
    assert account_client.get("/auth/me").status_code == 401


def test_reset_code_works_once(client, account, code):
    reset_password(client, account.email, code)

    assert get_error(reset_password(client, account.email, code)) == (422, "invalid_code")


def test_reset_request_for_an_unknown_address_succeeds_and_mails_nothing(client, inbox):
    assert request_reset(client, "nobody@example.com").status_code == 204
    assert inbox.messages == []


def test_wrong_code_gets_the_same_answer_for_an_unknown_address(client, account, code):
    wrong_code = "000000" if code != "000000" else "000001"

    known_address = reset_password(client, account.email, wrong_code)
    unknown_address = reset_password(client, "nobody@example.com", wrong_code)

    assert unknown_address.json() == known_address.json()


def test_change_replaces_the_password(client, account, account_client):
    change_password(account_client)

    assert sign_in(client, account.email, NEW_PASSWORD).status_code == 200


def test_change_needs_the_current_password(account_client):
    assert get_error(change_password(account_client, "wrong")) == (403, "wrong_password")


def test_change_signs_out_only_the_other_devices(sign_in_as, account, account_client):
    other_client = sign_in_as(account)

    change_password(account_client)

    assert account_client.get("/auth/me").status_code == 200
    assert other_client.get("/auth/me").status_code == 401


def test_owner_is_told_of_a_change(inbox, account, account_client):
    change_password(account_client)

    assert inbox.read_subject(account.email) == "Your Tournelle password has changed"
