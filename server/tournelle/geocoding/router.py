from fastapi import APIRouter

from tournelle.accounts.dependencies import CurrentMember
from tournelle.database import DatabaseSession
from tournelle.errors import ErrorCode, NotFoundError
from tournelle.geocoding.geocoder import locate_address
from tournelle.geocoding.patient_locations import store_patient_location
from tournelle.geocoding.repository import AddressRepository
from tournelle.geocoding.schemas import GeocodeRequest, GeocodeResponse

router = APIRouter(tags=["geocoding"])


@router.post("/geocode")
def geocode_address(
    body: GeocodeRequest, member: CurrentMember, session: DatabaseSession
) -> GeocodeResponse:
    """Locate an address. A weak or ambiguous match answers 404 `address_not_located`."""
    repository = AddressRepository(session)
    position = locate_address(
        repository, address=body.address, practice_postcode=member.practice.postcode
    )
    if body.patient_id:
        store_patient_location(
            session,
            practice_id=member.practice.id,
            patient_id=body.patient_id,
            address=body.address,
            position=position,
        )
        session.commit()
    if position is None:
        message = (
            "No address data is loaded; run `tournelle load-addresses`"
            if repository.is_empty
            else "The address has no certain match in the loaded address data"
        )
        raise NotFoundError(ErrorCode.ADDRESS_NOT_LOCATED, message)
    return GeocodeResponse(lat=position.lat, lng=position.lng)
