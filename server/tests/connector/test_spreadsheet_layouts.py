"""The columns and statuses that nursing software and calendars export."""

import pytest

from tests.connector.samples import read_content
from tournelle.connector.readers.rows import ClosedVisitRow


def test_the_birth_name_is_read_where_the_usual_name_is_empty():
    rows = read_content("Dossier;Nom de naissance;Nom d'usage\nP1;Blanc;Marchand\nP2;Roux;")

    assert [patient.last_name for patient in rows.patients] == ["Marchand", "Roux"]


def test_alerts_and_allergies_are_both_kept():
    [patient] = read_content("Dossier;Nom;Alertes;Allergies\nP1;Roux;Chien;Pénicilline").patients

    assert patient.alerts == "Alertes : Chien\nAllergies : Pénicilline"


@pytest.mark.parametrize(
    ("header", "cell", "expected"),
    [
        ("Décédé(e)", "Oui", False),
        ("Décédé(e)", "Non", None),
        ("Date de décès", "00/00/0000", None),
        ("Archivé", "VRAI", False),
        ("Archivé", "FAUX", True),
        ("Statut;Archivé", "Actif;X", False),
    ],
)
def test_a_flag_column_says_whether_the_patient_is_active(header, cell, expected):
    assert read_content(f"Dossier;Nom;{header}\nP1;Roux;{cell}").patients[0].is_active is expected


def test_a_deceased_status_beside_care_applies_to_the_patient():
    rows = read_content("Dossier;Nom;Prénom;Soins;Statut\nP1;Roux;Marcel;Toilette;Décédé")

    assert rows.patients[0].is_active is False


def test_a_cancelled_column_closes_the_visit():
    [visit] = read_content("Dossier;Date;Heure;Annulé\nP1;12/01/2027;8h;oui").visits

    assert isinstance(visit, ClosedVisitRow)


@pytest.mark.parametrize(
    "content",
    [
        "Dossier;Soins;Début;Fin\nP1;Toilette;12/01/2027 08:30;12/01/2027 09:10",
        "Dossier;Soins;Date;Début;Fin\nP1;Toilette;12/01/2027;8h30;9h10",
        "Dossier;Soins;Date;Heure de début;Heure de fin\nP1;Toilette;12/01/2027;8h30;9h10",
    ],
)
def test_a_start_and_an_end_time_give_a_visit_and_its_duration(content):
    [visit] = read_content(content).visits

    assert (str(visit.date), visit.time, visit.duration_min) == ("2027-01-12", "08:30", 40)


def test_care_that_starts_at_midnight_is_not_a_visit():
    rows = read_content("Dossier;Soins;Début\nP1;Toilette;12/01/2027 00:00:00")

    assert (len(rows.care_items), rows.visits) == (1, [])


def test_a_known_column_that_the_table_does_not_use_is_listed():
    rows = read_content("Dossier;Date;Heure;Cotation\nP1;12/01/2027;8h;AMI 1")

    assert rows.ignored_columns == ["Cotation"]
