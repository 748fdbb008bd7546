import pytest
from typer.testing import CliRunner

from tests.accounts.requests import get_membership, sign_in
from tests.responses import get_error
from tournelle.cli import app as cli
from tournelle.config import get_settings

pytestmark = pytest.mark.usefixtures("inbox")

NEW_PASSWORD = "un tout autre secret"


def run_command(*arguments, password=NEW_PASSWORD):
    return CliRunner().invoke(cli, list(map(str, arguments)), input=f"{password}\n{password}\n")


def test_created_account_signs_in(client):
    run_command("create-account", "Anne@Example.com", "Anne Le Gall")

    assert sign_in(client, "anne@example.com", NEW_PASSWORD).status_code == 200


def test_create_account_refuses_a_short_password(engine):
    result = run_command("create-account", "anne@example.com", "Anne", password="short")

    assert (result.exit_code, "at least 12 characters" in result.output) == (1, True)


def test_set_password_replaces_it(client, account):
    run_command("set-password", account.email)

    assert sign_in(client, account.email, NEW_PASSWORD).status_code == 200


def test_unknown_address_gets_a_one_line_message(engine):
    result = run_command("revoke-devices", "nobody@example.com")

    assert (result.exit_code, result.output) == (1, "nobody@example.com has no account\n")


def test_revoke_devices_refuses_the_next_request(account, account_client):
    run_command("revoke-devices", account.email)

    assert get_error(account_client.get("/auth/me")) == (401, "device_revoked")


def test_list_practices_names_the_coordinators(practice, coordinator_client, nurse_client):
    expected_line = f"{practice.id}\t'Cabinet des Lilas'\t{coordinator_client.account.email}\n"

    assert run_command("list-practices").output == expected_line


def test_add_coordinator_gives_a_practice_a_new_coordinator(practice, account, account_client):
    run_command("add-coordinator", practice.id, account.email)

    assert get_membership(account_client)["practitioner"]["canPlan"]


def test_invalidate_tokens_signs_every_device_out(nurse_client, account_client):
    run_command("invalidate-tokens")

    body = {"refreshToken": nurse_client.tokens.refresh_token}
    response = nurse_client.post("/auth/refresh", json=body)
    assert get_error(response) == (401, "invalid_refresh_token")
    assert account_client.get("/auth/me").status_code == 401


def test_invalidate_tokens_asks_only_coordinators_for_a_review(
    inbox, coordinator_client, nurse_client
):
    run_command("invalidate-tokens")

    assert len(inbox.messages) == 1
    assert "review the members" in inbox.read_subject(coordinator_client.account.email)


def test_invalidate_tokens_flags_the_practice_for_a_review(sign_in_as, coordinator):
    run_command("invalidate-tokens")

    assert get_membership(sign_in_as(coordinator))["practice"]["needsMemberReview"]


def test_coordinator_ends_the_review(sign_in_as, coordinator):
    run_command("invalidate-tokens")
    coordinator_client = sign_in_as(coordinator)

    coordinator_client.patch("/practices/current", json={"needsMemberReview": False})

    assert not get_membership(coordinator_client)["practice"]["needsMemberReview"]


def test_invalidate_tokens_succeeds_without_smtp(monkeypatch, coordinator_client):
    monkeypatch.setattr(get_settings(), "smtp_url", None)

    result = run_command("invalidate-tokens")

    assert (result.exit_code, "SMTP_URL" in result.output) == (0, True)
