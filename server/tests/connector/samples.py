"""Small import files, and the helpers that read them."""

import datetime as dt
import io
import json
from zoneinfo import ZoneInfo

from openpyxl import Workbook
from sqlmodel import select

from tournelle.connector.readers.files import read_file
from tournelle.connector.readers.rows import ReadContext

PATIENTS_CSV = (
    "Réf. patient;Nom;Prénom;Date de naissance;Téléphone;Adresse;Code postal;Ville\n"
    "P1;Lefèvre;Hélène;03/04/1941;06 70 00 12 34;4 rue du Cœur;01000;Bourg-en-Bresse\n"
)


def build_schedule(*lines):
    return "\n".join(["Réf. passage;Réf. patient;Date;Heure;Infirmière;Soins;Statut", *lines])


def build_workbook(**sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in sheets.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def build_patient(**elements):
    return {
        "resourceType": "Patient",
        "id": "7",
        "identifier": [{"use": "usual", "value": "P7"}],
        "name": [{"family": "Roux", "given": ["Marcel"]}],
        "birthDate": "1938-11-02",
    } | elements


def build_appointment(*actors, **elements):
    return {
        "resourceType": "Appointment",
        "id": "a1",
        "status": "booked",
        "start": "2037-01-12T07:30:00Z",
        "end": "2037-01-12T07:50:00Z",
        "participant": [
            {"actor": {"reference": actor}, "status": "accepted"}
            for actor in actors or ["Patient/7"]
        ],
    } | elements


def build_service_request(**elements):
    return {
        "resourceType": "ServiceRequest",
        "id": "s1",
        "status": "active",
        "code": {"text": "Insuline"},
        "subject": {"reference": "Patient/7"},
    } | elements


def build_care_plan(*labels, **elements):
    return {
        "resourceType": "CarePlan",
        "id": "c1",
        "subject": {"reference": "Patient/7"},
        "activity": [{"detail": {"code": {"text": label}}} for label in labels],
    } | elements


def read_content(content, *, time_zone="Europe/Paris", phone_region="FR"):
    if isinstance(content, dict | list):
        content = json.dumps(content)
    context = ReadContext(ZoneInfo(time_zone), phone_region, dt.date(2027, 1, 12))
    return read_file(content.encode() if isinstance(content, str) else content, context)


def list_rows(session, model):
    rows = session.exec(select(model).execution_options(populate_existing=True)).all()
    session.commit()
    return rows


def list_codes(problems):
    return [problem.code for problem in problems]


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
