"""The rules that notes, measurements, documents and photos share."""

from typing import TypeVar

from tournelle.errors import ConflictError, ErrorCode, ForbiddenError, InvalidInputError
from tournelle.media.models import Document, MedicalPhoto
from tournelle.notes.models import Note
from tournelle.patients.models import Measurement
from tournelle.sync.base import Values
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.policy import Policy
from tournelle.visits.models import Visit

AuthoredRow = TypeVar("AuthoredRow", bound=Note | Measurement | Document | MedicalPhoto)


class AuthoredPolicy(Policy[AuthoredRow]):
    """An item of a patient's record. Only its author deletes it, and only until it is exported."""

    def is_exported(self, row: AuthoredRow) -> bool:
        raise NotImplementedError

    def get_server_values(self, context: PushContext, edit: Edit) -> Values:
        return {"author_id": context.practitioner.id}

    def check_create(self, context: PushContext, edit: Edit, row: AuthoredRow) -> None:
        visit = context.writer.get_row(Visit, row.visit_id) if row.visit_id else None
        if visit and visit.patient_id != row.patient_id:
            message = f"Visit {visit.id} is not a visit of patient {row.patient_id}"
            raise InvalidInputError(ErrorCode.INVALID_INPUT, message)

    def check_delete(self, context: PushContext, edit: Edit, row: AuthoredRow) -> None:
        if row.author_id != context.practitioner.id:
            message = f"Only its author can delete {row.entity_name} {row.id}"
            raise ForbiddenError(ErrorCode.NOT_AUTHOR, message)
        if self.is_exported(row):
            message = f"{row.entity_name} {row.id} is already exported"
            raise ConflictError(ErrorCode.ALREADY_EXPORTED, message)
