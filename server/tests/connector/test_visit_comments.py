import pytest

from tests.changes import pull_page
from tests.connector.samples import build_appointment, build_patient

SCHEDULE_HEADER = "Réf. passage;Patient;Date;Heure;Soins;Commentaire"


@pytest.fixture(autouse=True)
def imported_patient(run_import, nurse):
    run_import(build_patient())


def pull_comments(client):
    return [visit["comment"] for visit in pull_page(client)["visits"]]


def test_the_comment_and_the_instruction_of_an_appointment_reach_devices(run_import, nurse_client):
    run_import(build_appointment(comment="Clé chez la voisine", patientInstruction="À jeun"))

    assert pull_comments(nurse_client) == ["Clé chez la voisine\nÀ jeun"]


def test_the_comments_of_the_rows_of_one_visit_are_all_kept(run_import, nurse_client):
    acts = ["Glycémie;À jeun", "Pouls;", "Insuline;8 UI", "Poids;À jeun"]
    run_import("\n".join([SCHEDULE_HEADER, *(f"a1;P7;12/01/2037;8h30;{act}" for act in acts)]))

    assert pull_comments(nurse_client) == ["À jeun\n8 UI"]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_appointment(comment="Sonner fort"), "Sonner fort", id="changed"),
        pytest.param(build_appointment(), None, id="removed"),
        pytest.param(f"{SCHEDULE_HEADER}\na1;P7;12/01/2037;8h30;;", None, id="empty cell"),
        pytest.param(
            "Réf. passage;Patient;Date;Heure\na1;P7;12/01/2037;8h30", "À jeun", id="no column"
        ),
    ],
)
def test_a_comment_follows_the_software(run_import, nurse_client, content, expected):
    run_import(build_appointment(comment="À jeun"))
    run_import(content)

    assert pull_comments(nurse_client) == [expected]
