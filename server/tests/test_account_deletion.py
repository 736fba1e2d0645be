import pytest

from rollmark_api.orm import Base
from tests.support.api import (
    UserClient,
    create_plan,
    download_changes,
    download_sessions,
    get_error,
    list_ids,
    list_plans,
    list_students,
    post_sign_up,
    store_session,
    sync_ball,
)
from tests.support.database import dump_database, execute_sql
from tests.support.payloads import build_ball, generate_id


def list_populated_tables(database_path):
    return {
        table_name
        for table_name in Base.metadata.tables
        if execute_sql(database_path, f"SELECT 1 FROM {table_name}")
    }


@pytest.fixture
def populated_database_path(database_path, golfer_client, coach_client, link):
    """A database in which the golfer and the coach have rows in every table."""
    create_plan(coach_client, golfer_client.user_id)
    store_session(coach_client, golferId=golfer_client.user_id)
    for user_client in (golfer_client, coach_client):
        store_session(user_client)
        sync_ball(user_client, build_ball(user_client.user_id))
        user_client.delete(f"/sessions/{generate_id()}")
    assert list_populated_tables(database_path) == set(Base.metadata.tables)
    return database_path


@pytest.mark.parametrize("client_fixture_name", ["golfer_client", "coach_client"])
def test_no_row_refers_to_deleted_user(populated_database_path, request, client_fixture_name):
    user_client = request.getfixturevalue(client_fixture_name)

    user_client.delete("/me")

    assert user_client.user_id not in dump_database(populated_database_path)


def test_deleting_every_account_empties_every_table(
    populated_database_path, app, sign_up_responses
):
    for sign_up_response in sign_up_responses.values():
        UserClient(app, sign_up_response).delete("/me")

    assert list_populated_tables(populated_database_path) == set()


def test_token_of_deleted_account_is_unauthorized(golfer_client):
    golfer_client.delete("/me")

    assert get_error(golfer_client.get("/me")) == (401, "unauthorized")


def test_email_of_deleted_account_can_sign_up_again(client, golfer_client):
    golfer_client.delete("/me")

    response = post_sign_up(client, email=golfer_client.email)

    assert response.status_code == 201


def test_deletion_keeps_sessions_of_other_users(golfer_client, other_golfer_client):
    session = store_session(other_golfer_client)

    golfer_client.delete("/me").raise_for_status()

    assert list_ids(download_sessions(other_golfer_client)) == [session["id"]]


def test_deleted_golfer_leaves_student_list(golfer_client, coach_client, link):
    golfer_client.delete("/me")

    assert list_students(coach_client) == []


def test_deleting_coach_deletes_their_plans(golfer_client, coach_client, link):
    create_plan(coach_client, golfer_client.user_id)

    coach_client.delete("/me")

    assert list_plans(golfer_client) == []


def test_session_of_deleted_coach_downloads_again_without_coach(golfer_client, coach_client, link):
    session = store_session(coach_client, golferId=golfer_client.user_id)
    cursor = download_changes(golfer_client)["nextCursor"]

    coach_client.delete("/me")

    assert download_changes(golfer_client, cursor)["sessions"] == [
        session | {"runById": None, "runByDisplayName": None}
    ]
