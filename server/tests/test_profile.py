import pytest

from tests.support.api import get_error, log_in_again, post_login
from tests.support.payloads import PASSWORD

NEW_PASSWORD = "a new password"


def put_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.put("/me/password", json=body)


@pytest.mark.parametrize(
    ("changes", "expected_profile"),
    [
        ({"displayName": "Grace H"}, ("Grace H", "metric")),
        ({"units": "imperial"}, ("Grace Golfer", "imperial")),
        ({}, ("Grace Golfer", "metric")),
    ],
)
def test_update_changes_only_the_given_fields(golfer_client, changes, expected_profile):
    golfer_client.patch("/me", json=changes).raise_for_status()

    user = golfer_client.get("/me").json()
    assert (user["displayName"], user["units"]) == expected_profile


def test_update_cannot_change_role(golfer_client):
    response = golfer_client.patch("/me", json={"role": "coach"})

    assert response.json()["role"] == "golfer"


def test_update_rejects_blank_display_name(golfer_client):
    response = golfer_client.patch("/me", json={"displayName": " "})

    assert get_error(response) == (422, "validation_failed")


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
