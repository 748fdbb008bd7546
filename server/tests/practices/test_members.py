import pytest

from tests import factories
from tests.accounts.requests import get_membership, invite_member, join_practice
from tests.changes import pull_page
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("inbox")

LAST_COORDINATOR = (409, "last_coordinator")


def update_member(client, practitioner_id, **fields):
    return client.patch(f"/practices/members/{practitioner_id}", json=fields)


def activate_member(client, practitioner_id):
    return client.post(f"/practices/members/{practitioner_id}/activate")


def deactivate_member(client, practitioner_id):
    return client.post(f"/practices/members/{practitioner_id}/deactivate", json={})


def list_statuses(client):
    members = client.get("/practices/members").json()["members"]
    return {member["practitioner"]["displayName"]: member["status"] for member in members}


@pytest.fixture
def requester_id(coordinator_client, account_client, practice):
    join_practice(account_client, practice.join_code)
    return get_membership(account_client)["practitionerId"]


def test_invitation_mails_the_join_code(coordinator_client, inbox, practice):
    invite_member(coordinator_client, "nora@example.com")

    assert practice.join_code in inbox.read_body("nora@example.com")


def test_invited_locum_joins_with_the_rights_of_her_invitation(
    coordinator_client, account, account_client, practice
):
    invite_member(
        coordinator_client, account.email.upper(), canPlan=True, accessEndDate="2100-01-31"
    )

    practitioner = join_practice(account_client, practice.join_code).json()["practitioner"]

    assert (practitioner["canPlan"], practitioner["accessEndDate"]) == (True, "2100-01-31")


def test_second_invitation_mails_the_same_practitioner_again(coordinator_client, inbox):
    ids = {invite_member(coordinator_client, "nora@example.com").json()["id"] for _ in range(2)}

    assert (len(ids), len(inbox.messages)) == (1, 2)


def test_imported_practitioner_is_invited_in_place(coordinator_client, nurse):
    assert list_statuses(coordinator_client)["Léa Martin"] == "notInvited"

    invite_member(coordinator_client, "nora@example.com", practitionerId=str(nurse.id))

    assert list_statuses(coordinator_client) == {"Camille Laurent": "active", "Nora": "invited"}


def test_invitation_past_its_end_date_is_listed_as_ended(coordinator_client):
    invite_member(coordinator_client, "nora@example.com", accessEndDate="2020-01-31")

    assert list_statuses(coordinator_client)["Nora"] == "accessEnded"


def test_member_cannot_be_invited(coordinator_client, nurse_client):
    response = invite_member(coordinator_client, nurse_client.account.email)

    assert get_error(response) == (409, "already_member")


def test_cancelled_invitation_needs_approval(coordinator_client, account, account_client, practice):
    practitioner_id = invite_member(coordinator_client, account.email).json()["id"]

    deactivate_member(coordinator_client, practitioner_id)

    response = join_practice(account_client, practice.join_code)
    assert get_error(response) == (403, "awaiting_approval")


def test_coordinator_is_mailed_about_a_request(coordinator_client, account, inbox, requester_id):
    assert account.email in inbox.read_body(coordinator_client.account.email)


def test_request_is_listed_as_awaiting_approval(coordinator_client, requester_id):
    assert list_statuses(coordinator_client)["Nora Petit"] == "awaitingApproval"


def test_approval_opens_the_practice(coordinator_client, account_client, requester_id, patient):
    activate_member(coordinator_client, requester_id)

    assert len(pull_page(account_client)["patients"]) == 1


def test_requester_is_mailed_about_the_approval(coordinator_client, account, inbox, requester_id):
    activate_member(coordinator_client, requester_id)

    assert inbox.read_subject(account.email) == "Your request has been approved"


def test_declined_request_leaves_the_list(coordinator_client, account_client, requester_id):
    deactivate_member(coordinator_client, requester_id)

    assert list_statuses(coordinator_client) == {"Camille Laurent": "active"}
    assert get_membership(account_client)["status"] == "inactive"


def test_request_is_withdrawn_when_its_author_creates_a_practice(
    coordinator_client, account_client, requester_id
):
    account_client.post("/practices", json={"name": "Cabinet du Port"})

    assert list_statuses(coordinator_client) == {"Camille Laurent": "active"}


def test_planning_right_applies_on_the_next_request(coordinator_client, nurse, nurse_client):
    update_member(coordinator_client, nurse.id, canPlan=True)

    assert nurse_client.get("/practices/members").status_code == 200


def test_end_date_can_be_removed(session, coordinator_client, nurse, nurse_client):
    update_member(coordinator_client, nurse.id, accessEndDate="2020-01-31")
    assert get_error(nurse_client.get("/sync?since=0")) == (403, "access_ended")

    update_member(coordinator_client, nurse.id, accessEndDate=None)

    assert get_membership(nurse_client)["status"] == "active"


def test_deactivation_applies_on_the_next_request(coordinator_client, nurse, nurse_client):
    deactivate_member(coordinator_client, nurse.id)

    assert get_error(nurse_client.get("/sync?since=0")) == (403, "member_inactive")


def test_reactivated_member_has_access_again(coordinator_client, nurse, nurse_client):
    deactivate_member(coordinator_client, nurse.id)

    activate_member(coordinator_client, nurse.id)

    assert get_membership(nurse_client)["status"] == "active"


@pytest.mark.parametrize("fields", [{"canPlan": False}, {"accessEndDate": "2100-01-31"}])
def test_last_coordinator_keeps_her_rights(coordinator_client, coordinator, fields):
    response = update_member(coordinator_client, coordinator.id, **fields)

    assert get_error(response) == LAST_COORDINATOR


def test_invited_coordinator_does_not_replace_the_last_one(coordinator_client, coordinator):
    invite_member(coordinator_client, "nora@example.com", canPlan=True)

    assert get_error(deactivate_member(coordinator_client, coordinator.id)) == LAST_COORDINATOR


def test_coordinator_steps_down_once_replaced(coordinator_client, coordinator, nurse, nurse_client):
    update_member(coordinator_client, nurse.id, canPlan=True)

    assert update_member(coordinator_client, coordinator.id, canPlan=False).status_code == 200


def test_rotation_replaces_the_join_code(coordinator_client, account_client, practice):
    new_code = coordinator_client.post("/practices/join-code").json()["practice"]["joinCode"]

    assert join_practice(account_client, practice.join_code).status_code == 404
    assert get_error(join_practice(account_client, new_code)) == (403, "awaiting_approval")


def test_coordinator_who_moved_away_does_not_replace_the_last_one(
    session, sign_in_as, practice, coordinator, coordinator_client
):
    former_coordinator = factories.create_practitioner(
        session, practice, can_plan=True, active=False
    )
    sign_in_as(former_coordinator).post(
        "/practices", json={"name": "Cabinet du Port"}
    ).raise_for_status()
    coordinator_client.post(
        f"/practices/members/{former_coordinator.id}/activate"
    ).raise_for_status()

    response = update_member(coordinator_client, coordinator.id, canPlan=False)

    assert get_error(response) == (409, "last_coordinator")
