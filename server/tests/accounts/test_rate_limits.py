from unittest.mock import Mock

import pytest
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from tests import factories
from tests.accounts.requests import invite_member, join_practice, sign_in
from tests.fixtures.accounts import create_account
from tests.responses import get_error
from tournelle import rate_limits
from tournelle.config import get_settings

pytestmark = pytest.mark.usefixtures("reset_rate_limits")

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def limit_to_two_calls(monkeypatch):
    return lambda setting_name: monkeypatch.setattr(get_settings(), setting_name, "2/hour")


@pytest.fixture
def locked_account(client, account, limit_to_two_calls):
    limit_to_two_calls("rate_limit_password_failures")
    sign_in(client, account.email, "wrong")
    sign_in(client, account.email, "wrong")
    return account


@pytest.fixture
def unreachable_redis(monkeypatch, closed_address):
    storage = RedisStorage(f"redis://{closed_address}", wrap_exceptions=True)
    monkeypatch.setattr(rate_limits, "get_shared_limiter", lambda: FixedWindowRateLimiter(storage))


def test_wrong_passwords_pause_the_sign_in_of_the_address(client, locked_account):
    response = sign_in(client, locked_account.email)

    assert get_error(response) == RATE_LIMITED
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_wrong_passwords_do_not_affect_a_colleague(client, session, locked_account):
    assert sign_in(client, create_account(session).email).status_code == 200


def test_limit_holds_in_a_process_with_its_own_limiter(client, locked_account):
    rate_limits.get_shared_limiter.cache_clear()

    assert get_error(sign_in(client, locked_account.email)) == RATE_LIMITED


def test_unknown_address_is_limited_like_a_known_one(client, limit_to_two_calls):
    limit_to_two_calls("rate_limit_password_failures")

    statuses = [sign_in(client, "nobody@example.com").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


def test_successful_sign_ins_are_not_counted(client, account, limit_to_two_calls):
    limit_to_two_calls("rate_limit_password_failures")

    assert [sign_in(client, account.email).status_code for _ in range(3)] == [200, 200, 200]


def test_failures_from_one_ip_address_add_up(client, limit_to_two_calls):
    limit_to_two_calls("rate_limit_address_failures")

    statuses = [sign_in(client, f"{name}@example.com").status_code for name in "abc"]

    assert statuses == [401, 401, 429]


def test_unknown_join_codes_are_limited(account_client, limit_to_two_calls):
    limit_to_two_calls("rate_limit_join_attempts")

    statuses = [join_practice(account_client, "00000000").status_code for _ in range(3)]

    assert statuses == [404, 404, 429]


def test_mail_to_one_address_is_limited(client, inbox, limit_to_two_calls):
    limit_to_two_calls("rate_limit_mail_per_recipient")

    for _ in range(3):
        response = client.post("/auth/sign-up", json={"email": "anne@example.com"})

    assert get_error(response) == RATE_LIMITED
    assert len(inbox.messages) == 2


def test_mail_caused_by_one_ip_address_is_limited(client, inbox, limit_to_two_calls):
    limit_to_two_calls("rate_limit_mail_per_sender")

    responses = [
        client.post("/auth/forgot-password", json={"email": f"{name}@example.com"})
        for name in "abc"
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_invitations_of_one_account_are_limited(coordinator_client, inbox, limit_to_two_calls):
    limit_to_two_calls("rate_limit_mail_per_sender")

    responses = [invite_member(coordinator_client, f"{name}@example.com") for name in "abc"]

    assert [response.status_code for response in responses] == [201, 201, 429]


def test_join_requests_are_limited(session, account_client, limit_to_two_calls):
    limit_to_two_calls("rate_limit_join_attempts")
    practices = [factories.create_practice(session) for _ in range(3)]

    responses = [join_practice(account_client, practice.join_code) for practice in practices]

    assert [response.status_code for response in responses] == [403, 403, 429]


def test_refused_sign_in_hashes_no_password(client, locked_account, monkeypatch):
    verify_password = Mock()
    monkeypatch.setattr("tournelle.accounts.service.verify_password", verify_password)

    assert get_error(sign_in(client, locked_account.email)) == RATE_LIMITED
    verify_password.assert_not_called()


def test_sign_in_works_without_redis(unreachable_redis, client, account):
    assert sign_in(client, account.email).status_code == 200


def test_limit_holds_without_redis(unreachable_redis, client, locked_account):
    assert get_error(sign_in(client, locked_account.email)) == RATE_LIMITED
