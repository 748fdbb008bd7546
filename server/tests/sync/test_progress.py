"""A revision in `GET /sync/progress` shows a hand-over as received, so it must never be stale."""

from uuid import uuid4

import pytest

from tests import factories
from tests.accounts.requests import join_practice
from tests.changes import pull_page
from tournelle.accounts.models import Account, Device
from tournelle.accounts.schemas import DeviceDescription
from tournelle.accounts.sessions import end_sessions, start_session
from tournelle.sync.progress import list_progress

pytestmark = pytest.mark.usefixtures("reset_rate_limits")


@pytest.fixture
def synced_client(session, practice, nurse_client):
    pull_page(nurse_client, pull_page(nurse_client)["rev"])
    assert len(list_progress(session, practice_id=practice.id)) == 1
    return nurse_client


def test_signed_out_device_does_not_count(session, practice, synced_client):
    synced_client.post("/auth/sign-out", json={"refreshToken": synced_client.tokens.refresh_token})

    assert list_progress(session, practice_id=practice.id) == []


def test_device_that_signs_in_after_a_restore_does_not_count_until_it_pulls(
    session, practice, synced_client
):
    device = session.get(Device, synced_client.device_id)
    end_sessions(session)

    start_session(
        session,
        account=session.get(Account, device.account_id),
        description=DeviceDescription(device_id=device.installation_id),
    )

    assert list_progress(session, practice_id=practice.id) == []


def test_revision_of_a_former_practice_does_not_count(session, nurse, synced_client):
    factories.update_row(session, nurse, active=False)
    other_practice = factories.create_practice(session)

    join_practice(synced_client, other_practice.join_code)

    assert list_progress(session, practice_id=other_practice.id) == []


def test_cursor_from_before_a_restore_is_not_recorded(session, practice, nurse_client):
    nurse_client.get("/sync", params={"since": 1, "checkpoint": str(uuid4())})

    assert list_progress(session, practice_id=practice.id) == []
