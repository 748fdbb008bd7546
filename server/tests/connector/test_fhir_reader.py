import datetime as dt

import pytest

from tests.connector.samples import (
    build_appointment,
    build_care_plan,
    build_patient,
    build_service_request,
    list_codes,
    read_content,
)
from tournelle.connector.problems import FileError, Problem, Source


@pytest.mark.parametrize(
    ("start", "time_zone", "expected"),
    [
        ("2027-01-12T07:30:00Z", "Europe/Paris", ("2027-01-12", "08:30")),
        ("2027-07-12T07:30:00Z", "Europe/Paris", ("2027-07-12", "09:30")),
        ("2027-01-12T01:30:00+01:00", "America/Guadeloupe", ("2027-01-11", "20:30")),
    ],
)
def test_instants_are_converted_to_the_practice_time_zone(start, time_zone, expected):
    [visit] = read_content(build_appointment(start=start, end=None), time_zone=time_zone).visits

    assert (str(visit.date), visit.time) == expected


def test_the_duration_comes_from_the_end():
    assert read_content(build_appointment()).visits[0].duration_min == 20


def test_other_resource_types_are_counted_and_skipped():
    entries = [{"resource": {"resourceType": "Claim"}}] * 2 + [{"resource": build_patient()}]

    rows = read_content({"resourceType": "Bundle", "entry": entries})

    assert (len(rows.patients), rows.skipped_resource_types) == (1, {"Claim": 2})


@pytest.mark.parametrize(
    ("resource", "name", "field"),
    [
        (build_patient(name=[]), "Patient/7", "lastName"),
        (build_appointment(start=None), "Appointment/a1", "time"),
        (build_appointment("Location/1"), "Appointment/a1", "patient"),
        (build_service_request(subject={"display": "Roux"}), "ServiceRequest/s1", "patient"),
    ],
)
def test_a_resource_that_lacks_a_needed_value_is_named(resource, name, field):
    expected = Problem("missing_value", Source(resource=name), field)

    assert read_content(resource).rejections == [expected]


def test_a_malformed_resource_rejects_only_itself():
    rows = read_content([build_patient(id="8", name="Roux"), build_patient()])

    assert (len(rows.patients), list_codes(rows.rejections)) == (1, ["invalid_resource"])


def test_json_that_is_not_fhir_is_refused():
    with pytest.raises(FileError, match="unsupported_format"):
        read_content({"patients": []})


@pytest.mark.parametrize(
    "identifier",
    [
        {"use": "official"},
        {"type": {"coding": [{"code": "SS"}]}},
        {"system": "urn:oid:1.2.250.1.213.1.4.8"},
    ],
)
def test_a_national_identifier_does_not_identify_a_record(identifier):
    patient = build_patient(identifier=[identifier | {"value": "138117511000000"}])

    assert read_content(patient).patients[0].external_ref == "7"


def test_the_usual_name_is_preferred_to_the_birth_name():
    names = [
        {"use": "official", "family": "Blanc", "given": ["Odette"]},
        {"use": "usual", "family": "Marchand"},
    ]

    [patient] = read_content(build_patient(name=names)).patients

    assert (patient.first_name, patient.last_name) == ("Odette", "Marchand")


@pytest.mark.parametrize("address", [{"country": "NLD"}, {"postalCode": "3999"}])
def test_a_national_number_abroad_is_not_taken_for_a_french_one(address):
    telecom = [{"system": "phone", "value": "0670001234"}]

    rows = read_content(build_patient(telecom=telecom, address=[address]))

    assert (rows.patients[0].phone, list_codes(rows.warnings)) == (None, ["phone_ignored"])


def test_a_former_address_is_not_read():
    addresses = [{"text": "1 rue Haute", "period": {"end": "2026"}}, {"text": "2 rue Basse"}]

    assert read_content(build_patient(address=addresses)).patients[0].address == "2 rue Basse"


def test_the_product_and_the_dose_are_in_the_instructions():
    detail = {
        "code": {"text": "Injection"},
        "productReference": {"display": "Lovenox"},
        "dailyAmount": {"value": 0.4, "unit": "ml"},
    }

    [item] = read_content(build_care_plan(activity=[{"detail": detail}])).care_items

    assert item.instructions == "Lovenox, 0,4 ml par jour"


@pytest.mark.parametrize(
    ("limit", "expected"),
    [
        ({"count": 20}, "20 fois au total"),
        ({"boundsDuration": {"value": 10, "code": "d"}}, "pendant 10 jours"),
    ],
)
def test_the_frequency_keeps_the_limit_of_a_timing(limit, expected):
    timing = {"repeat": {"period": 1, "periodUnit": "d"} | limit}

    [item] = read_content(build_service_request(occurrenceTiming=timing)).care_items

    assert item.frequency == f"1 fois par jour, {expected}"


def test_a_prohibition_is_never_read_as_care_to_give():
    [item] = read_content(build_service_request(doNotPerform=True)).care_items

    assert item.label == "NE PAS FAIRE : Insuline"


def test_a_timing_gives_the_frequency_and_the_dates():
    bounds = {"start": "2027-01-05", "end": "2027-02"}
    repeat = {"frequency": 1, "period": 2, "periodUnit": "d", "when": ["MORN"]}
    timing = {"repeat": repeat | {"boundsPeriod": bounds}}

    [item] = read_content(build_service_request(occurrenceTiming=timing)).care_items

    assert item.frequency == "1 fois tous les 2 jours, matin"
    assert (item.start_date, item.end_date) == (dt.date(2027, 1, 5), dt.date(2027, 2, 28))


def test_care_plan_activities_keep_their_references_when_reordered():
    def read_references(*labels):
        items = read_content(build_care_plan(*labels)).care_items
        return {item.label: item.external_ref for item in items}

    assert read_references("Glycémie", "Insuline") == read_references("Insuline", "Glycémie")


def test_a_proposed_appointment_is_not_a_visit():
    rows = read_content(build_appointment(status="proposed"))

    assert (rows.visits, list_codes(rows.rejections)) == ([], ["unconfirmed_visit"])


def test_an_appointment_that_is_both_booked_and_cancelled_is_rejected():
    rows = read_content([build_appointment(), build_appointment(status="cancelled")])

    assert (rows.visits, list_codes(rows.rejections)) == ([], ["contradictory_rows"] * 2)
