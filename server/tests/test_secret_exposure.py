import pytest

from tests.support.api import post_login, post_sign_up
from tests.support.database import dump_database, execute_sql
from tests.support.payloads import PASSWORD, build_sign_up
from tests.support.server_process import build_auth_headers, run_server


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/auth/signup", {"password": PASSWORD}),
        ("POST", "/auth/signup", build_sign_up(password=PASSWORD * 10)),
        ("POST", "/auth/login", {"email": PASSWORD, "password": [PASSWORD]}),
        ("POST", "/auth/login", {"email": "unknown@example.com", "password": PASSWORD}),
        ("PUT", "/me/password", {"currentPassword": f"{PASSWORD}!", "newPassword": PASSWORD}),
    ],
)
def test_error_body_contains_no_password(golfer_client, method, path, body):
    response = golfer_client.request(method, path, json=body)

    assert response.is_client_error
    assert PASSWORD not in response.text


def test_error_body_contains_no_token(golfer_client):
    golfer_client.post("/auth/logout")

    response = golfer_client.get("/me")

    assert response.is_client_error
    assert golfer_client.token not in response.text


def test_server_log_contains_no_credentials(database_path):
    with run_server(database_path) as server:
        client = server.client
        account = post_sign_up(client).json()
        client.get("/me", headers=build_auth_headers(account["token"]))
        client.post("/auth/signup", json={"password": PASSWORD})
        post_login(client, "unknown@example.com")
        # A trigger that names a missing table makes the next INSERT fail and be logged.
        execute_sql(
            database_path,
            "CREATE TRIGGER fail AFTER INSERT ON users BEGIN DELETE FROM missing; END",
        )
        post_sign_up(client)

    log_text = server.log_path.read_text()

    assert "INSERT INTO users" in log_text
    credentials = [PASSWORD, account["token"], "$argon2id$", "@example.com"]
    assert [credential for credential in credentials if credential in log_text] == []


def test_password_is_stored_only_as_argon2id_hash(golfer_client, database_path):
    database_dump = dump_database(database_path)

    assert "$argon2id$" in database_dump
    assert PASSWORD not in database_dump


def test_token_is_not_stored_in_plain_text(golfer_client, database_path):
    assert golfer_client.token not in dump_database(database_path)
