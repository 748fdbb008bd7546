import pytest
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from tests.accounts.requests import join_practice, sign_in
from tests.fixtures.accounts import create_account
from tests.fixtures.mail import find_free_port
from tests.responses import get_error
from tournelle import rate_limits
from tournelle.config import get_settings

pytestmark = pytest.mark.usefixtures("reset_rate_limits")

RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def allow_twice(monkeypatch):
    return lambda setting_name: monkeypatch.setattr(get_settings(), setting_name, "2/hour")


@pytest.fixture
def locked_account(client, account, allow_twice):
    allow_twice("rate_limit_password_failures")
    sign_in(client, account.email, "wrong")
    sign_in(client, account.email, "wrong")
    return account


@pytest.fixture
def unreachable_redis(monkeypatch):
    storage = RedisStorage(f"redis://127.0.0.1:{find_free_port()}", wrap_exceptions=True)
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


def test_unknown_address_is_limited_like_a_known_one(client, allow_twice):
    allow_twice("rate_limit_password_failures")

    statuses = [sign_in(client, "nobody@example.com").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


def test_successful_sign_ins_are_not_counted(client, account, allow_twice):
    allow_twice("rate_limit_password_failures")

    assert [sign_in(client, account.email).status_code for _ in range(3)] == [200, 200, 200]


def test_failures_from_one_ip_address_add_up(client, allow_twice):
    allow_twice("rate_limit_address_failures")

    statuses = [sign_in(client, f"{name}@example.com").status_code for name in "abc"]

    assert statuses == [401, 401, 429]


def test_unknown_join_codes_are_limited(account_client, allow_twice):
    allow_twice("rate_limit_join_attempts")

    statuses = [join_practice(account_client, "00000000").status_code for _ in range(3)]

    assert statuses == [404, 404, 429]


def test_mail_to_one_address_is_limited(client, inbox, allow_twice):
    allow_twice("rate_limit_mail_per_recipient")

    for _ in range(3):
        response = client.post("/auth/sign-up", json={"email": "anne@example.com"})

    assert get_error(response) == RATE_LIMITED
    assert len(inbox.messages) == 2


def test_sign_in_works_without_redis(unreachable_redis, client, account):
    assert sign_in(client, account.email).status_code == 200


def test_limit_holds_without_redis(unreachable_redis, client, locked_account):
    assert get_error(sign_in(client, locked_account.email)) == RATE_LIMITED
