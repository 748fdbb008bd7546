from datetime import timedelta

import pytest

from tests import factories
from tests.accounts.requests import get_membership, join_practice
from tests.responses import get_error
from tournelle.practices.invitations import invite_member
from tournelle.sync.authorship import Author
from tournelle.sync.writer import open_writer

pytestmark = pytest.mark.usefixtures("reset_rate_limits")


@pytest.fixture
def invited_practitioner(session, practice, account):
    with open_writer(session, practice_id=practice.id) as writer:
        practitioner = invite_member(
            writer, email=account.email, display_name="Nora", author=Author()
        )
    session.commit()
    return practitioner


def test_account_without_a_practice_has_no_membership(account_client):
    assert get_membership(account_client) is None


def test_invited_address_becomes_the_invited_practitioner(
    account_client, account, practice, invited_practitioner
):
    practitioner = join_practice(account_client, practice.join_code).json()["practitioner"]

    assert practitioner["id"] == str(invited_practitioner.id)
    assert practitioner["authSubject"] == str(account.id)
    assert get_membership(account_client)["status"] == "active"


@pytest.mark.usefixtures("invited_practitioner")
def test_join_code_ignores_case_spaces_and_hyphens(account_client, practice):
    typed_code = f" {practice.join_code[:4]} - {practice.join_code[4:]}\u00a0".lower()

    assert join_practice(account_client, typed_code).status_code == 200


def test_unknown_join_code_is_not_found(account_client):
    assert get_error(join_practice(account_client, "00000000")) == (404, "unknown_join_code")


def test_uninvited_account_awaits_approval(account_client, practice):
    response = join_practice(account_client, practice.join_code)

    assert get_error(response) == (403, "awaiting_approval")
    assert get_membership(account_client)["status"] == "awaitingApproval"


def test_account_awaiting_approval_receives_no_records(account_client, practice):
    join_practice(account_client, practice.join_code)

    membership = get_membership(account_client)

    assert (membership["practice"], membership["practitioner"]) == (None, None)


def test_joining_twice_makes_one_request(account_client, practice):
    join_practice(account_client, practice.join_code)
    practitioner_id = get_membership(account_client)["practitionerId"]

    join_practice(account_client, practice.join_code)

    assert get_membership(account_client)["practitionerId"] == practitioner_id


def test_invitation_to_one_practice_does_not_open_another(
    session, account_client, invited_practitioner
):
    other_practice = factories.create_practice(session)

    assert join_practice(account_client, other_practice.join_code).status_code == 403


def test_inactive_member_is_refused(session, nurse_client, nurse, practice):
    factories.update_row(session, nurse, active=False)

    assert get_error(join_practice(nurse_client, practice.join_code)) == (403, "member_inactive")


def test_active_member_cannot_join_another_practice(session, nurse_client):
    other_practice = factories.create_practice(session)

    response = join_practice(nurse_client, other_practice.join_code)

    assert get_error(response) == (409, "already_member")


def test_former_member_can_ask_to_join_another_practice(session, nurse_client, nurse):
    factories.update_row(session, nurse, active=False)
    other_practice = factories.create_practice(session)

    join_practice(nurse_client, other_practice.join_code)

    assert get_membership(nurse_client)["practiceId"] == str(other_practice.id)


def test_only_a_coordinator_receives_the_join_code(coordinator_client, nurse_client, practice):
    assert get_membership(coordinator_client)["practice"]["joinCode"] == practice.join_code
    assert get_membership(nurse_client)["practice"]["joinCode"] is None


@pytest.mark.parametrize(
    ("days_since_end", "expected_status"),
    [(0, "active"), (1, "pushOnly"), (7, "pushOnly"), (8, "accessEnded")],
)
def test_status_of_a_locum_follows_her_end_date(
    session, nurse_client, nurse, days_since_end, expected_status
):
    end_date = factories.get_today() - timedelta(days=days_since_end)
    factories.update_row(session, nurse, access_end_date=end_date)

    assert get_membership(nurse_client)["status"] == expected_status
