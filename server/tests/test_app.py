import os
import subprocess
import sys
from pathlib import Path

from alembic import command
from alembic.config import Config

from tournelle.migration import ALEMBIC_CONFIG_PATH


def run_command(*arguments, environment):
    executable = Path(sys.executable).parent / "tournelle"
    return subprocess.run([executable, *arguments], env=environment, capture_output=True, text=True)


def test_health_answers_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_unknown_route_answers_an_error_body(client):
    assert client.get("/unknown").json() == {"errorCode": "not_found", "message": "Not Found"}


def test_migrations_match_the_models(engine):
    command.check(Config(ALEMBIC_CONFIG_PATH))


def test_export_openapi_needs_no_settings(tmp_path):
    run_command("export-openapi", tmp_path / "openapi.json", environment={})

    assert "VisitRecord" in (tmp_path / "openapi.json").read_text()


def test_missing_secret_key_is_named_in_one_line():
    environment = {name: os.environ[name] for name in ("DATABASE_URL", "REDIS_URL")}

    result = run_command("migrate", environment=environment)

    assert result.stderr == "Invalid environment variables. SECRET_KEY: Field required\n"
