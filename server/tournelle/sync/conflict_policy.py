from tournelle.errors import ErrorCode, ForbiddenError
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.models import Conflict, Operation
from tournelle.sync.policy import Policy
from tournelle.sync.schemas import ConflictFields


class ConflictPolicy(Policy[Conflict]):
    """The recipient of a conflict dismisses it."""

    model = Conflict
    fields_schema = ConflictFields
    operations = frozenset({Operation.UPDATE})

    def check_update(self, context: PushContext, edit: Edit, row: Conflict) -> None:
        if row.recipient_id != context.practitioner.id:
            message = f"Only its recipient can dismiss conflict {row.id}"
            raise ForbiddenError(ErrorCode.OPERATION_NOT_ALLOWED, message)
