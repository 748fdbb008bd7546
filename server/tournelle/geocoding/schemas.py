from typing import Annotated
from uuid import UUID

from pydantic import Field

from tournelle.schemas import ApiModel, Text


class GeocodeRequest(ApiModel):
    address: Annotated[Text, Field(max_length=500)]
    patient_id: UUID | None = Field(
        default=None,
        description="Also stores the outcome on this patient, unless the patient has a manual "
        "pin or another address. Devices receive it with their next pull.",
    )


class GeocodeResponse(ApiModel):
    lat: float
    lng: float
