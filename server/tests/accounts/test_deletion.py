import pytest
from sqlmodel import select

from tests import factories
from tests.accounts.requests import get_membership, invite_member, join_practice, sign_in
from tests.changes import pull_record
from tests.fixtures.accounts import PASSWORD, create_account
from tests.responses import get_error
from tournelle.sync.models import ChangeLogEntry

pytestmark = pytest.mark.usefixtures("inbox")


def delete_account(client, password=PASSWORD):
    return client.post("/auth/delete-account", json={"password": password})


def test_deleted_account_cannot_sign_in(client, account, account_client):
    delete_account(account_client)

    assert sign_in(client, account.email).status_code == 401


def test_deletion_needs_the_password(account_client):
    assert get_error(delete_account(account_client, "wrong")) == (403, "wrong_password")


def test_deletion_revokes_every_device(sign_in_as, nurse, nurse_client):
    other_client = sign_in_as(nurse)

    delete_account(nurse_client)

    assert get_error(other_client.get("/auth/me")) == (401, "device_revoked")


def test_care_records_keep_their_author(session, coordinator_client, nurse, nurse_client, patient):
    note = factories.create_note(session, patient, nurse)

    delete_account(nurse_client)

    assert pull_record(coordinator_client, "notes", note)["authorId"] == str(nurse.id)
    assert pull_record(coordinator_client, "practitioners", nurse)["displayName"] == "Léa Martin"


def test_deletion_erases_the_contact_details(session, coordinator_client, nurse, nurse_client):
    factories.update_row(session, nurse, phone="+33639981234")

    delete_account(nurse_client)

    record = pull_record(coordinator_client, "practitioners", nurse)
    assert (record["email"], record["phone"], record["active"]) == ("", None, False)


@pytest.mark.parametrize("is_deleted", [False, True])
def test_change_log_holds_the_contact_details_until_the_deletion(
    session, nurse, nurse_client, is_deleted
):
    contact_details = [nurse.email, "+33639981234", "+33639985678"]
    for phone in contact_details[1:]:
        nurse_client.patch("/practices/profile", json={"phone": phone})
    if is_deleted:
        delete_account(nurse_client)

    log_text = str(session.exec(select(ChangeLogEntry.old_values, ChangeLogEntry.new_values)).all())
    assert [detail not in log_text for detail in contact_details] == [is_deleted] * 3


def test_deleted_account_with_upcoming_visits_is_listed_as_such(
    session, coordinator_client, nurse, nurse_client, patient
):
    factories.create_visit(session, patient, nurse)
    delete_account(nurse_client)

    members = coordinator_client.get("/practices/members").json()["members"]
    assert [member["status"] for member in members] == ["active", "accountDeleted"]


def test_nobody_is_invited_into_the_row_of_a_deleted_account(
    session, coordinator_client, nurse, nurse_client
):
    delete_account(nurse_client)

    response = invite_member(coordinator_client, "nora@example.com", practitionerId=str(nurse.id))

    assert get_error(response) == (409, "record_deleted")
    assert factories.reload_row(session, nurse).display_name == "Léa Martin"


def test_deleted_account_cannot_be_reactivated(coordinator_client, nurse, nurse_client):
    delete_account(nurse_client)

    response = coordinator_client.post(f"/practices/members/{nurse.id}/activate")

    assert get_error(response) == (409, "record_deleted")


def test_new_account_of_the_same_address_needs_approval(
    session, sign_in_as, practice, coordinator_client, nurse_client
):
    delete_account(nurse_client)
    new_client = sign_in_as(create_account(session, email=nurse_client.account.email))

    assert get_error(join_practice(new_client, practice.join_code)) == (403, "awaiting_approval")


def test_last_coordinator_cannot_leave_her_colleagues(coordinator_client, nurse_client):
    assert get_error(delete_account(coordinator_client)) == (409, "last_coordinator")
    assert get_membership(coordinator_client)["status"] == "active"


def test_nurse_who_works_alone_can_delete_her_account(coordinator_client):
    assert delete_account(coordinator_client).status_code == 204


def test_invitation_lapses_with_the_last_member(
    coordinator_client, account, account_client, practice
):
    invite_member(coordinator_client, account.email)

    delete_account(coordinator_client)

    assert join_practice(account_client, practice.join_code).status_code == 403


def test_deletion_withdraws_a_join_request(coordinator_client, account_client, practice):
    join_practice(account_client, practice.join_code)

    delete_account(account_client)

    assert len(coordinator_client.get("/practices/members").json()["members"]) == 1
