from datetime import timedelta

import pytest
import time_machine
from sqlmodel import select

from tests.accounts.requests import build_headers, sign_in
from tests.fixtures.accounts import PASSWORD
from tests.responses import get_error
from tournelle.accounts.models import EmailCode
from tournelle.accounts.tasks import purge_codes
from tournelle.clock import get_current_time

EMAIL = "anne@example.com"
INVALID_CODE = (422, "invalid_code")


def sign_up(client, email=EMAIL, language="en"):
    return client.post("/auth/sign-up", json={"email": email, "language": language})


def verify_email(client, code, **fields):
    defaults = {"email": EMAIL, "code": code, "password": PASSWORD, "displayName": "Anne Le Gall"}
    return client.post("/auth/verify-email", json=defaults | fields)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(client, inbox):
    sign_up(client)
    return inbox.read_code(EMAIL)


def test_mailed_code_creates_a_signed_in_account(client, code):
    tokens = verify_email(client, code).json()

    account = client.get("/auth/me", headers=build_headers(tokens)).json()["account"]

    assert (account["email"], account["displayName"]) == (EMAIL, "Anne Le Gall")


def test_verified_account_signs_in_with_its_password(client, code):
    verify_email(client, code)

    assert sign_in(client, EMAIL).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "Your Tournelle verification code"), ("fr", "Votre code de vérification Tournelle")],
)
def test_mail_is_in_the_requested_language(client, inbox, language, expected_subject):
    sign_up(client, language=language)

    assert inbox.read_subject(EMAIL) == expected_subject


def test_wrong_code_creates_no_account(client, code):
    assert get_error(verify_email(client, get_wrong_code(code))) == INVALID_CODE
    assert sign_in(client, EMAIL).status_code == 401


def test_code_does_not_verify_another_address(client, code):
    assert get_error(verify_email(client, code, email="yann@example.com")) == INVALID_CODE


def test_code_expires_after_15_minutes(client, code):
    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        assert get_error(verify_email(client, code)) == INVALID_CODE


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 422)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_email(client, get_wrong_code(code))

    assert verify_email(client, code).status_code == expected_status


def test_new_code_restores_the_attempts(client, inbox, code):
    for _ in range(5):
        verify_email(client, get_wrong_code(code))

    sign_up(client)

    assert verify_email(client, inbox.read_code(EMAIL)).status_code == 201


def test_short_password_does_not_use_up_the_code(client, code):
    assert get_error(verify_email(client, code, password="x" * 11)) == (422, "invalid_input")
    assert verify_email(client, code, password="x" * 12).status_code == 201


def test_sign_up_answers_the_same_for_an_address_with_an_account(client, inbox, account):
    responses = [sign_up(client, EMAIL), sign_up(client, account.email)]

    assert {(response.status_code, response.content) for response in responses} == {(204, b"")}


def test_address_with_an_account_gets_a_reminder_instead_of_a_code(client, inbox, account):
    sign_up(client, account.email)

    assert inbox.read_subject(account.email) == "You already have a Tournelle account"
    assert not any(character.isdigit() for character in inbox.read_body(account.email))


def test_purge_deletes_expired_codes(session, code):
    with time_machine.travel(get_current_time() + timedelta(minutes=16)):
        purge_codes()

    assert session.exec(select(EmailCode)).all() == []
