import shutil

import pytest

from tournelle.backup import copy_media


@pytest.fixture
def source_directory(tmp_path):
    for name in ("first", "second"):
        (tmp_path / "source" / name).mkdir(parents=True)
        (tmp_path / "source" / name / "1.jpg").write_bytes(b"page")
    return tmp_path / "source"


def test_copy_skips_an_item_that_is_erased_meanwhile(monkeypatch, source_directory, tmp_path):
    copy_file = shutil.copyfile

    def erase_then_copy(source, target, **options):
        shutil.rmtree(source_directory / "second", ignore_errors=True)
        return copy_file(source, target, **options)

    monkeypatch.setattr(shutil, "copyfile", erase_then_copy)

    copy_media(source_directory, tmp_path / "target")

    assert list((tmp_path / "target").rglob("*.jpg")) == [tmp_path / "target/first/1.jpg"]


def test_copy_fails_if_an_existing_file_cannot_be_written(source_directory, tmp_path):
    (tmp_path / "target").mkdir()
    (tmp_path / "target/first").touch()

    with pytest.raises(shutil.Error):
        copy_media(source_directory, tmp_path / "target")
