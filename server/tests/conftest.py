import shutil
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient

from rollmark_api.context import AppContext
from rollmark_api.database import build_database_url
from rollmark_api.main import create_app
from tests.support.api import UserClient, create_link, post_sign_up
from tests.support.database import migrate_database
from tests.support.permission_scenario import PermissionScenario

STANDARD_ACCOUNTS = {
    "golfer": {"email": "golfer@example.com", "displayName": "Grace Golfer"},
    "other_golfer": {},
    "coach": {"role": "coach", "displayName": "Carlos Coach"},
    "other_coach": {"role": "coach"},
}


class FakeClock:
    def __init__(self):
        self.current_time = datetime(2027, 1, 6, 12, tzinfo=UTC)

    def get_time(self):
        return self.current_time

    def advance_time(self, duration):
        self.current_time += duration


@pytest.fixture(scope="session")
def shared_app():
    """Building the routes takes longer than most tests, so it is done once."""
    return create_app()


@pytest.fixture(scope="session")
def template_database_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("template") / "rollmark.sqlite3"
    migrate_database(path)
    return path


@pytest.fixture(scope="session")
def sign_up_responses(shared_app, template_database_path):
    """Hashing a password is slow by design, so the standard accounts are in the template."""
    database_url = build_database_url(template_database_path)
    shared_app.state.context = AppContext(database_url, FakeClock().get_time)
    with TestClient(shared_app) as client:
        return {name: post_sign_up(client, **fields) for name, fields in STANDARD_ACCOUNTS.items()}


@pytest.fixture
def database_path(template_database_path, sign_up_responses, tmp_path):
    return shutil.copyfile(template_database_path, tmp_path / "rollmark.sqlite3")


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def app(shared_app, database_path, clock):
    shared_app.state.context = AppContext(build_database_url(database_path), clock.get_time)
    return shared_app


@pytest.fixture
def database(app):
    return app.state.context.database


@pytest.fixture
def client(app):
    """A client without a token."""
    with TestClient(app) as anonymous_client:
        yield anonymous_client


@pytest.fixture
def golfer_client(client, sign_up_responses):
    return UserClient(client.app, sign_up_responses["golfer"])


@pytest.fixture
def other_golfer_client(client, sign_up_responses):
    return UserClient(client.app, sign_up_responses["other_golfer"])


@pytest.fixture
def coach_client(client, sign_up_responses):
    return UserClient(client.app, sign_up_responses["coach"])


@pytest.fixture
def other_coach_client(client, sign_up_responses):
    return UserClient(client.app, sign_up_responses["other_coach"])


@pytest.fixture
def link(coach_client, golfer_client):
    return create_link(coach_client, golfer_client)


@pytest.fixture
def scenario(client, database_path):
    return PermissionScenario(client, database_path)
