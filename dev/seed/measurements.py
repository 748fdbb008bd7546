"""The values that the sample's completed visits would have produced."""

import random
from uuid import uuid5

from dev.seed.sample import SAMPLE
from tournelle.patients.models import Measurement, MeasurementType
from tournelle.visits.models import Visit


def build_measurements(visit: Visit) -> list[Measurement]:
    if visit.completed_at is None:
        return []
    generator = random.Random(f"{visit.date} {visit.time}")
    glucose = round(generator.uniform(0.9, 2.1), 2)
    systolic, diastolic = generator.randint(122, 152), generator.randint(70, 88)
    values_by_act = {
        "glucose": (MeasurementType.BLOOD_GLUCOSE, "g/L", glucose, None),
        "insulin": (MeasurementType.INSULIN_DOSE, "IU", 10 if glucose < 1.5 else 12, None),
        "bloodPressure": (MeasurementType.BLOOD_PRESSURE, "mmHg", systolic, diastolic),
    }
    return [
        Measurement(
            id=uuid5(visit.id, act),
            practice_id=visit.practice_id,
            patient_id=visit.patient_id,
            visit_id=visit.id,
            author_id=visit.practitioner_id,
            type=measurement_type,
            unit=unit,
            value=value,
            secondary_value=secondary_value,
            measured_at=visit.completed_at,
        )
        for act, (measurement_type, unit, value, secondary_value) in values_by_act.items()
        if SAMPLE.acts[act].label in visit.care_items
    ]
