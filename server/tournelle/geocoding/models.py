from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class Locality(SQLModel, table=True):
    """The part of a municipality that has one postcode and one former municipality name.

    Rows are never updated: a reload replaces them under new ids, so caches can use the id as key.
    """

    __tablename__ = "address_localities"

    id: int | None = Field(default=None, primary_key=True)
    insee_code: str = Field(index=True)
    postcode: str
    name: str
    former_name: str
    lat: float
    lng: float


class Street(SQLModel, table=True):
    __tablename__ = "address_streets"

    locality_id: int = Field(
        foreign_key="address_localities.id", ondelete="CASCADE", primary_key=True
    )
    name: str = Field(primary_key=True)
    # One [number, suffix, lat, lng] array for each address: they are always read together.
    house_numbers: list[tuple[int, str, float, float]] = Field(sa_type=JSONB)
