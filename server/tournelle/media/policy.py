from typing import TypeVar

from tournelle.errors import ErrorCode, InvalidInputError
from tournelle.media.models import Document, MedicalPhoto, UploadState
from tournelle.media.records import DocumentFields, MedicalPhotoFields
from tournelle.media.service import MediaRow, add_job
from tournelle.sync.authored_policy import AuthoredPolicy
from tournelle.sync.edit import Edit, PushContext
from tournelle.sync.models import Operation

Row = TypeVar("Row", bound=MediaRow)


class MediaPolicy(AuthoredPolicy[Row]):
    """A document or photo is never edited. Its upload state belongs to the server."""

    operations = frozenset({Operation.CREATE, Operation.DELETE})

    def is_exported(self, row: Row) -> bool:
        return row.upload_state == UploadState.EXPORTED

    def check_create(self, context: PushContext, edit: Edit, row: Row) -> None:
        super().check_create(context, edit, row)
        # The id alone names the files, so a document and a photo cannot share one.
        if context.writer.get_row(Document, row.id) or context.writer.get_row(MedicalPhoto, row.id):
            raise InvalidInputError(ErrorCode.INVALID_INPUT, f"entityId {row.id} is already in use")

    def delete_row(self, context: PushContext, edit: Edit, row: Row) -> None:
        super().delete_row(context, edit, row)
        add_job(context.writer.session, row)


class DocumentPolicy(MediaPolicy[Document]):
    model = Document
    fields_schema = DocumentFields


class MedicalPhotoPolicy(MediaPolicy[MedicalPhoto]):
    model = MedicalPhoto
    fields_schema = MedicalPhotoFields
