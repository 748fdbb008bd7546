import pytest
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

from tests import factories
from tests.fixtures.accounts import PASSWORD


@pytest.fixture
def known_ids(session, target, sign_in_as):
    """The id of a real row for each name, so that generated requests get past the lookups."""
    colleague = factories.create_practitioner(session, target.practice)
    care_plan_item = factories.create_care_plan_item(session, target.patient)
    ids = {
        "carePlanItemIds": care_plan_item.id,
        "deviceId": sign_in_as(colleague).device_id,
        "entityId": target.document.id,
        "exportId": target.export_id,
        "patientId": target.patient.id,
        "practitionerId": colleague.id,
        "visitId": target.visit.id,
    }
    return {name: str(row_id) for name, row_id in ids.items()}


@pytest.fixture(autouse=True)
def lower_hash_cost(monkeypatch):
    """At its real cost, password hashing would take most of the run."""
    hasher = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)])
    password_hash = hasher.hash(PASSWORD)
    monkeypatch.setattr("tournelle.accounts.passwords._hasher", hasher)
    monkeypatch.setattr("tournelle.accounts.passwords._get_dummy_hash", lambda: password_hash)
    monkeypatch.setattr("tests.fixtures.accounts.get_password_hash", lambda: password_hash)
