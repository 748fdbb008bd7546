"""The fictional patients, rounds, series and notes in `sample_practice.json`."""

from datetime import date
from pathlib import Path

from tournelle.schemas import ApiModel


class SampleAct(ApiModel):
    label: str
    act_code: str
    instructions: str


class SamplePatient(ApiModel):
    first_name: str
    last_name: str
    birth_date: date
    phone: str
    address: str
    lat: float
    lng: float
    access_info: str
    alerts: str


class SampleVisit(ApiModel):
    time: str
    patient: str
    acts: list[str]
    duration_min: int


class SampleSeries(ApiModel):
    patient: str
    act: str
    frequency: str
    time: str
    duration_min: int
    day_count: int
    interval_days: int | None = None
    weekdays: list[int] | None = None


class SampleNote(ApiModel):
    patient: str
    # An index into the practice's three nurses.
    author: int
    day_offset: int
    time: str
    text: str
    for_next_visit: bool


class Sample(ApiModel):
    acts: dict[str, SampleAct]
    patients: list[SamplePatient]
    rounds: list[list[SampleVisit]]
    series: list[SampleSeries]
    notes: list[SampleNote]


SAMPLE = Sample.model_validate_json(Path(__file__).with_name("sample_practice.json").read_bytes())
