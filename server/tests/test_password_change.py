import pytest

from tests.support.api import get_error, log_in_again, post_login
from tests.support.payloads import PASSWORD

NEW_PASSWORD = "a new password"


def put_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.put("/me/password", json=body)


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_only_new_password_logs_in_after_change(client, golfer_client, password, expected_status):
    put_password(golfer_client)

    assert post_login(client, golfer_client.email, password).status_code == expected_status


def test_password_change_revokes_other_tokens(golfer_client):
    second_client = log_in_again(golfer_client)

    put_password(golfer_client)

    assert second_client.get("/me").status_code == 401


def test_password_change_keeps_current_token(golfer_client):
    put_password(golfer_client).raise_for_status()

    assert golfer_client.get("/me").status_code == 200


def test_password_change_rejects_wrong_current_password(golfer_client):
    response = put_password(golfer_client, current_password="wrong")

    assert get_error(response) == (403, "wrong_password")


def test_password_change_rejects_short_new_password(golfer_client):
    response = put_password(golfer_client, new_password="x" * 7)

    assert get_error(response) == (422, "validation_failed")
