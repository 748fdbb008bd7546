from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.accounts.requests import build_headers, get_membership, join_practice, sign_in
from tests.changes import pull_page
from tests.responses import get_error
from tournelle.clock import get_current_time

pytestmark = pytest.mark.usefixtures("reset_rate_limits")

REVOKED = (401, "device_revoked")


def revoke_device(client, device_id):
    return client.post(f"/devices/{device_id}/revoke")


@pytest.fixture
def lost_client(sign_in_as, nurse):
    return sign_in_as(nurse, device_name="iPhone")


def test_user_sees_her_own_devices(nurse_client, lost_client, coordinator_client):
    devices = nurse_client.get("/devices").json()

    assert {device["name"]: device["isCurrent"] for device in devices} == {
        "Pixel 8": True,
        "iPhone": False,
    }


def test_pull_sets_the_last_sync(nurse_client):
    assert nurse_client.get("/devices").json()[0]["lastSyncedAt"] is None

    pull_page(nurse_client, since=pull_page(nurse_client)["rev"])

    assert nurse_client.get("/devices").json()[0]["lastSyncedAt"] is not None


def test_revoked_device_is_refused_on_its_next_request(nurse_client, lost_client):
    revoke_device(nurse_client, lost_client.device_id)

    assert get_error(lost_client.get("/sync", params={"since": 0})) == REVOKED
    assert nurse_client.get("/auth/me").status_code == 200


def test_revoked_device_learns_it_after_its_tokens_expire(nurse_client, lost_client):
    revoke_device(nurse_client, lost_client.device_id)
    body = {"refreshToken": lost_client.tokens.refresh_token}

    with time_machine.travel(get_current_time() + timedelta(days=200)):
        assert get_error(lost_client.post("/auth/refresh", json=body)) == REVOKED


def test_password_readmits_a_found_device_but_not_its_old_tokens(client, account, account_client):
    installation_id = str(uuid4())
    old_headers = build_headers(sign_in(client, account.email, deviceId=installation_id).json())
    revoke_device(account_client, client.get("/auth/me", headers=old_headers).json()["deviceId"])

    new_headers = build_headers(sign_in(client, account.email, deviceId=installation_id).json())

    assert client.get("/auth/me", headers=new_headers).status_code == 200
    assert client.get("/auth/me", headers=old_headers).status_code == 401


def test_coordinator_sees_the_devices_of_a_member(coordinator_client, nurse, lost_client):
    devices = coordinator_client.get(f"/practices/members/{nurse.id}/devices").json()

    assert [device["name"] for device in devices] == ["iPhone"]


def test_coordinator_revokes_the_device_of_a_member(coordinator_client, lost_client):
    revoke_device(coordinator_client, lost_client.device_id)

    assert get_error(lost_client.get("/auth/me")) == REVOKED


def test_nurse_cannot_revoke_the_device_of_a_colleague(nurse_client, coordinator_client):
    assert revoke_device(nurse_client, coordinator_client.device_id).status_code == 404


def test_join_request_does_not_expose_the_devices_of_its_author(
    coordinator_client, account_client, practice
):
    join_practice(account_client, practice.join_code)
    practitioner_id = get_membership(account_client)["practitionerId"]

    response = coordinator_client.get(f"/practices/members/{practitioner_id}/devices")

    assert response.status_code == 404
    assert revoke_device(coordinator_client, account_client.device_id).status_code == 404
