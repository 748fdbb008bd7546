from uuid import uuid4

import pytest

from tests.changes import get_outcome, push_change
from tests.series.plans import build_series_create
from tournelle.series.models import VisitSeries


@pytest.fixture
def series(session, patient, nurse, nurse_client):
    """A copy of `nurse`'s open-ended series, daily at 08:00 and 18:00, as it was created."""
    series_id = uuid4()
    change = build_series_create(patient, nurse) | {"entityId": str(series_id)}
    assert get_outcome(push_change(nurse_client, change)) == (200, None)
    row = session.get(VisitSeries, (patient.practice_id, series_id))
    session.expunge(row)
    session.commit()
    return row
