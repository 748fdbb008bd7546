from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
import time_machine

from tests.accounts.requests import build_headers, sign_in
from tests.responses import get_error
from tournelle.accounts.service import create_account
from tournelle.clock import get_current_time

pytestmark = pytest.mark.usefixtures("reset_rate_limits")


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_identity(client, tokens):
    return client.get("/auth/me", headers=build_headers(tokens))


@pytest.fixture
def tokens(client, account):
    return sign_in(client, account.email).json()


def test_email_and_password_are_enough_to_sign_in(client, account, tokens):
    assert get_identity(client, tokens).json()["account"]["email"] == account.email


def test_sign_in_ignores_case_and_spaces_around_the_email(client, account):
    assert sign_in(client, f" {account.email.upper()} ").status_code == 200


def test_password_matches_in_either_unicode_form(client, session):
    create_account(
        session, email="a@example.com", password="tourn\u00e9e du soir", display_name="A"
    )
    session.commit()

    assert sign_in(client, "a@example.com", "tourne\u0301e du soir").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_answer(client, account):
    wrong_password = sign_in(client, account.email, "wrong")
    unknown_email = sign_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_installation_keeps_its_device_across_sign_ins(client, account):
    installation_id = str(uuid4())
    first_tokens = sign_in(client, account.email, deviceId=installation_id).json()
    first_device_id = get_identity(client, first_tokens).json()["deviceId"]

    second_tokens = sign_in(client, account.email, deviceId=installation_id).json()

    assert get_identity(client, second_tokens).json()["deviceId"] == first_device_id


def test_sign_in_ends_the_previous_session_of_the_installation(client, account):
    installation_id = str(uuid4())
    first_tokens = sign_in(client, account.email, deviceId=installation_id).json()

    sign_in(client, account.email, deviceId=installation_id)

    assert get_error(refresh_tokens(client, first_tokens)) == (401, "invalid_refresh_token")


def test_sign_in_sets_the_language_of_the_account(client, account):
    tokens = sign_in(client, account.email, language="fr").json()

    assert get_identity(client, tokens).json()["account"]["language"] == "fr"


def test_access_token_expires_after_15_minutes(client, tokens):
    with time_machine.travel(get_current_time() + timedelta(minutes=15, seconds=1)):
        assert get_error(get_identity(client, tokens)) == (401, "invalid_token")


def test_refresh_renews_an_expired_access_token(client, tokens):
    with time_machine.travel(get_current_time() + timedelta(days=30)):
        assert get_identity(client, refresh_tokens(client, tokens).json()).status_code == 200


def test_refresh_token_expires_after_90_days(client, tokens):
    with time_machine.travel(get_current_time() + timedelta(days=90, seconds=1)):
        assert get_error(refresh_tokens(client, tokens)) == (401, "invalid_refresh_token")


def test_refresh_token_is_redeemable_again_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    retried_tokens = refresh_tokens(client, tokens).json()

    assert refresh_tokens(client, retried_tokens).status_code == 200


def test_refresh_token_is_refused_once_its_successor_is_used(client, tokens):
    refresh_tokens(client, refresh_tokens(client, tokens).json())

    assert get_error(refresh_tokens(client, tokens)) == (401, "invalid_refresh_token")


def test_refresh_token_is_not_an_access_token(client, tokens):
    response = get_identity(client, {"accessToken": tokens["refreshToken"]})

    assert get_error(response) == (401, "invalid_token")


def test_token_signed_with_another_key_is_refused(client, tokens):
    payload = jwt.decode(tokens["accessToken"], options={"verify_signature": False})

    response = get_identity(
        client, {"accessToken": jwt.encode(payload, jwt.Key.load("k" * 32, "HS256"), "HS256")}
    )

    assert get_error(response) == (401, "invalid_token")


def test_sign_out_invalidates_both_tokens(client, tokens):
    client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert get_error(get_identity(client, tokens)) == (401, "invalid_token")
    assert get_error(refresh_tokens(client, tokens)) == (401, "invalid_refresh_token")


def test_sign_out_leaves_other_devices_signed_in(client, tokens, account_client):
    client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert account_client.get("/auth/me").status_code == 200
