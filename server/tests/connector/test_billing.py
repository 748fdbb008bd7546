import base64
import datetime as dt
import io

import openpyxl
import pytest

from tests import factories
from tests.factories import create_done_visit

PERIOD = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
LAST_DAY = dt.date(2027, 1, 31)


def download_rows(client, **parameters):
    body = client.get("/connector/billing", params=PERIOD | parameters).raise_for_status().json()
    workbook = openpyxl.load_workbook(io.BytesIO(base64.b64decode(body["xlsxBase64"])))
    headers, *rows = workbook.active.iter_rows()
    return [dict(zip((header.value for header in headers), row, strict=True)) for row in rows]


def build_care(label, *, is_performed=True):
    return {"label": label, "actCode": "AMI 1", "instructions": None, "isPerformed": is_performed}


def test_each_act_performed_is_one_row(session, coordinator_client, patient, nurse):
    care = [build_care("Glycémie"), build_care("Insuline", is_performed=False), build_care("Pouls")]
    create_done_visit(session, patient, nurse, date=LAST_DAY, performed_care=care)

    rows = download_rows(coordinator_client)

    assert [row["Acte"].value for row in rows] == ["Glycémie", "Pouls"]
    assert (rows[0]["Date"].value.date(), rows[0]["Cotation"].value) == (LAST_DAY, "AMI 1")


def test_only_the_practitioner_done_visits_of_the_period_are_listed(
    session, nurse_client, patient, nurse, coordinator
):
    create_done_visit(session, patient, nurse, date=LAST_DAY, time="07:00")
    create_done_visit(session, patient, nurse, date=LAST_DAY + dt.timedelta(days=1))
    create_done_visit(session, patient, coordinator, date=LAST_DAY)
    factories.create_visit(session, patient, nurse, date=LAST_DAY)

    rows = download_rows(nurse_client, practitionerId=str(nurse.id), language="en")

    assert [row["Planned time"].value for row in rows] == [dt.time(7)]


def test_the_completion_time_is_in_the_practice_time_zone(
    session, coordinator_client, patient, nurse
):
    completed_at = dt.datetime(2027, 1, 31, 7, 20, tzinfo=dt.UTC)
    create_done_visit(session, patient, nurse, date=LAST_DAY, completed_at=completed_at)

    assert download_rows(coordinator_client)[0]["Terminé à"].value == dt.time(8, 20)


@pytest.mark.parametrize("label", ["=1+1", "+33 6", "@SUM(A1)", "0042", "#N/A"])
def test_user_text_stays_text(session, coordinator_client, patient, nurse, label):
    create_done_visit(session, patient, nurse, date=LAST_DAY, performed_care=[build_care(label)])

    cell = download_rows(coordinator_client)[0]["Acte"]

    assert (cell.value, cell.data_type) == (label, "s")


def test_the_team_acts_need_the_planning_right(nurse_client):
    assert nurse_client.get("/connector/billing", params=PERIOD).status_code == 403


@pytest.mark.parametrize("end_date", ["2026-12-31", "2028-01-02"])
def test_a_reversed_or_overlong_period_is_refused(coordinator_client, end_date):
    response = coordinator_client.get("/connector/billing", params=PERIOD | {"endDate": end_date})

    assert response.status_code == 422


def test_a_period_of_366_days_is_accepted(coordinator_client):
    assert download_rows(coordinator_client, endDate="2028-01-01") == []
