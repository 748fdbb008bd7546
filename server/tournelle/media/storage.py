"""Layout of the media directory. Every name derives from ids, never from a client's file name."""

import os
import shutil
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import aiofiles
from anyio import to_thread


@dataclass(frozen=True)
class MediaFiles:
    """The files of one document or photo. A photo has a single page."""

    directory: Path

    def get_page_path(self, page_number: int = 1) -> Path:
        return self.directory / f"page-{page_number:02}.jpg"

    def get_preview_path(self, page_number: int) -> Path:
        return self._scor_directory / f"page-{page_number:02}.png"

    def get_scor_path(self, part_number: int) -> Path:
        return self._scor_directory / f"part-{part_number:02}.pdf"

    def list_page_paths(self) -> list[Path]:
        return sorted(self.directory.glob("page-*.jpg"))

    def list_scor_paths(self) -> list[Path]:
        """Return all the SCOR files in page order, or an empty list until they are built."""
        return sorted(self._scor_directory.glob("part-*.pdf"))

    async def write_page(self, page_number: int, jpeg: bytes) -> None:
        """Store `jpeg` durably and atomically. Raise FileExistsError if other bytes are stored."""
        await to_thread.run_sync(lambda: self.directory.mkdir(0o700, parents=True, exist_ok=True))
        page_path = self.get_page_path(page_number)
        temporary_path = _create_temporary_path(page_path)
        try:
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(jpeg)
            await to_thread.run_sync(self._publish_page, temporary_path, page_path, jpeg)
        finally:
            await to_thread.run_sync(lambda: temporary_path.unlink(missing_ok=True))

    def write_scor_files(self, *, files: list[bytes], previews: list[bytes]) -> None:
        """Publish all the files with one rename, so that a reader never sees a partial set."""
        contents = {self.get_scor_path(n).name: pdf for n, pdf in enumerate(files, 1)}
        contents |= {self.get_preview_path(n).name: png for n, png in enumerate(previews, 1)}
        temporary_directory = _create_temporary_path(self._scor_directory)
        temporary_directory.mkdir()
        try:
            for name, content in contents.items():
                (temporary_directory / name).write_bytes(content)
                _flush_to_disk(temporary_directory / name)
            _flush_to_disk(temporary_directory)
            temporary_directory.rename(self._scor_directory)
        except OSError:
            # The rename fails when a concurrent build has published the same files.
            if not self.list_scor_paths():
                raise
        finally:
            shutil.rmtree(temporary_directory, ignore_errors=True)
        _delete_abandoned_writes(self._scor_directory)
        _flush_to_disk(self.directory)

    def delete(self) -> None:
        if self.directory.exists():
            shutil.rmtree(self.directory)

    @property
    def _scor_directory(self) -> Path:
        return self.directory / "scor"

    def _publish_page(self, temporary_path: Path, page_path: Path, jpeg: bytes) -> None:
        if not page_path.exists():
            # A concurrent upload of the page may publish first and delete `temporary_path`.
            with suppress(FileNotFoundError):
                _flush_to_disk(temporary_path)
                temporary_path.replace(page_path)
        if page_path.read_bytes() != jpeg:
            raise FileExistsError(page_path)
        _delete_abandoned_writes(page_path)
        # The directories of the entity and of the practice may be new too.
        for directory in (self.directory, self.directory.parent, self.directory.parent.parent):
            _flush_to_disk(directory)


def _create_temporary_path(target: Path) -> Path:
    return target.with_name(f".{target.name}.{uuid4()}.tmp")


def _delete_abandoned_writes(target: Path) -> None:
    """Delete what killed processes left while they wrote `target`, which is now published."""
    for path in target.parent.glob(f".{target.name}.*.tmp"):
        if path.is_dir():
            shutil.rmtree(path, ignore_errors=True)
        else:
            path.unlink(missing_ok=True)


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
