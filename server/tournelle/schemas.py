"""The base class and the constrained types of request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from tournelle.clock import format_instant, normalize_instant

JsonObject = dict[str, Any]


class ApiModel(BaseModel):
    """A schema whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


# PostgreSQL cannot store the NUL character, so every string that reaches it is a `Text`.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
NonBlankText = Annotated[Text, StringConstraints(strip_whitespace=True, min_length=1)]
ShortText = Annotated[Text, StringConstraints(max_length=200)]
LongText = Annotated[Text, StringConstraints(max_length=2000)]
Name = Annotated[NonBlankText, StringConstraints(max_length=200)]
PhoneNumber = Annotated[str, StringConstraints(pattern=r"^\+[1-9][0-9]{6,14}$")]

CivilDate = Annotated[date, Field(ge=date(1880, 1, 1), le=date(2200, 1, 1))]
CivilTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1880, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC)),
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# An integer in Python and a decimal string in JSON.
Revision = Annotated[
    int,
    Field(ge=0, lt=10**18),
    PlainSerializer(str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^[0-9]{1,18}$"}),
]
