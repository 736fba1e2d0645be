from datetime import timedelta

import pytest

from tests.support.api import UserClient, get_error, log_in_again, post_login, sign_up_user
from tests.support.database import execute_sql


def test_login_returns_token_for_the_account(app, client, golfer_client):
    response = post_login(client, "golfer@example.com")

    assert UserClient(app, response).get("/me").json()["displayName"] == "Grace Golfer"


def test_login_ignores_case_and_padding_of_email(client, golfer_client):
    response = post_login(client, " Golfer@Example.com ")

    assert response.status_code == 200


def test_login_accepts_decomposed_form_of_accented_email(client):
    sign_up_user(client, email="jos\u00e9@example.com")

    response = post_login(client, "jose\u0301@example.com")

    assert response.status_code == 200


def test_login_rejects_wrong_password(client, golfer_client):
    response = post_login(client, "golfer@example.com", "wrong")

    assert get_error(response) == (401, "invalid_credentials")


def test_login_answers_unknown_email_like_wrong_password(client, golfer_client):
    wrong_password_response = post_login(client, "golfer@example.com", "wrong")

    unknown_email_response = post_login(client, "unknown@example.com")

    assert unknown_email_response.json() == wrong_password_response.json()


def test_password_is_not_trimmed(client):
    user_client = sign_up_user(client, password=" padded password ")

    response = post_login(client, user_client.email, "padded password")

    assert response.status_code == 401


def test_login_accepts_decomposed_form_of_accented_password(client):
    user_client = sign_up_user(client, password="caf\u00e9 au lait")

    response = post_login(client, user_client.email, "cafe\u0301 au lait")

    assert response.status_code == 200


def test_login_fails_when_password_changes_during_verification(
    client, golfer_client, database_path, monkeypatch
):
    def verify_while_password_changes(_password_hash, _password):
        execute_sql(database_path, "UPDATE users SET password_hash = 'changed'")
        return True

    monkeypatch.setattr(
        "rollmark_api.accounts.service.verify_password", verify_while_password_changes
    )

    response = post_login(client, "golfer@example.com")

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    "authorization", ["Bearer unknown", "Bearer", "Basic YTpi", b"Bearer \xff"]
)
def test_invalid_authorization_header_is_unauthorized(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


def test_logout_revokes_token(golfer_client):
    golfer_client.post("/auth/logout")

    assert get_error(golfer_client.get("/me")) == (401, "unauthorized")


def test_logout_keeps_other_tokens(golfer_client):
    second_client = log_in_again(golfer_client)

    golfer_client.post("/auth/logout")

    assert second_client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("token_age", "expected_status"),
    [(timedelta(days=180), 200), (timedelta(days=180, seconds=1), 401)],
)
def test_token_expires_after_180_days(golfer_client, clock, token_age, expected_status):
    clock.advance_time(token_age)

    assert golfer_client.get("/me").status_code == expected_status


def test_login_deletes_expired_tokens(golfer_client, clock, database_path):
    clock.advance_time(timedelta(days=181))

    log_in_again(golfer_client)

    query = f"SELECT count(*) FROM auth_tokens WHERE user_id = '{golfer_client.user_id}'"
    assert execute_sql(database_path, query) == [(1,)]
