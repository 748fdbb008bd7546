from datetime import timedelta

from tests import factories
from tests.changes import ROUND_DATE, build_delete, push_change

OLD_DATE = ROUND_DATE - timedelta(days=400)


def list_visit_ids(client, **parameters):
    return [visit["id"] for visit in client.get("/visits", params=parameters).json()["visits"]]


def test_old_visits_are_listed_by_date(session, patient, nurse, nurse_client):
    visits = [
        factories.create_visit(session, patient, nurse, date=OLD_DATE + timedelta(days=offset))
        for offset in (-1, 0, 1)
    ]

    visit_ids = list_visit_ids(nurse_client, startDate=OLD_DATE, endDate=OLD_DATE)

    assert visit_ids == [str(visits[1].id)]


def test_visits_are_listed_by_patient(session, practice, visit, nurse, nurse_client):
    factories.create_visit(session, factories.create_patient(session, practice), nurse)

    assert list_visit_ids(nurse_client, patientId=visit.patient_id) == [str(visit.id)]


def test_cursor_continues_newest_first(session, patient, nurse, nurse_client):
    visits = [
        factories.create_visit(session, patient, nurse, time=time)
        for time in ("18:00", "12:00", "08:00")
    ]

    first_page = nurse_client.get("/visits", params={"limit": 2}).json()
    last_page = nurse_client.get("/visits", params={"cursor": first_page["nextCursor"]}).json()

    records = first_page["visits"] + last_page["visits"]
    assert [record["id"] for record in records] == [str(visit.id) for visit in visits]
    assert last_page["nextCursor"] is None


def test_deleted_visit_is_not_listed(visit, nurse_client):
    push_change(nurse_client, build_delete(visit))

    assert list_visit_ids(nurse_client) == []
