import pytest

from tests import factories


@pytest.fixture
def patient(session, practice):
    return factories.create_patient(session, practice, external_ref="P1")


@pytest.fixture
def note(session, patient, nurse):
    return factories.create_note(session, patient, nurse)
