from datetime import timedelta
from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient

from tests.support.api import create_invite_code, get_error, post_login, post_redeem


@pytest.fixture
def limiter_clock(clock, monkeypatch):
    """`limits` has no clock parameter, so its `time` module is replaced."""
    fake_time_module = SimpleNamespace(time=lambda: clock.get_time().timestamp())
    monkeypatch.setattr("limits.storage.memory.time", fake_time_module)
    return clock


def fail_logins(client, email, attempt_count):
    for _ in range(attempt_count):
        assert post_login(client, email, "wrong").status_code == 401


def fail_redemptions(client, attempt_count):
    for _ in range(attempt_count):
        assert post_redeem(client, "000000").status_code == 404


def test_ten_failed_logins_block_the_correct_password(client, golfer_client):
    fail_logins(client, "golfer@example.com", 10)

    response = post_login(client, "GOLFER@example.com")

    assert get_error(response) == (429, "too_many_attempts")


def test_successful_logins_are_not_counted(client, golfer_client):
    fail_logins(client, golfer_client.email, 9)

    statuses = [post_login(client, golfer_client.email).status_code for _ in range(2)]

    assert statuses == [200, 200]


def test_login_limit_is_per_email(client, golfer_client):
    fail_logins(client, "unknown@example.com", 10)

    assert post_login(client, golfer_client.email).status_code == 200


def test_login_limit_is_per_client_address(app, client, golfer_client):
    fail_logins(client, golfer_client.email, 10)

    response = post_login(TestClient(app, client=("127.0.0.2", 50000)), golfer_client.email)

    assert response.status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (16, 200)])
def test_login_limit_lasts_15_minutes(
    client, golfer_client, limiter_clock, elapsed_minutes, expected_status
):
    fail_logins(client, golfer_client.email, 10)

    limiter_clock.advance_time(timedelta(minutes=elapsed_minutes))

    assert post_login(client, golfer_client.email).status_code == expected_status


def test_eleventh_wrong_current_password_is_blocked(golfer_client):
    body = {"currentPassword": "wrong", "newPassword": "a new password"}

    statuses = [golfer_client.put("/me/password", json=body).status_code for _ in range(11)]

    assert statuses == [403] * 10 + [429]


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 429), (61, 201)])
def test_ten_failed_redemptions_block_a_valid_code_for_one_hour(
    golfer_client, coach_client, limiter_clock, elapsed_minutes, expected_status
):
    fail_redemptions(golfer_client, 10)
    limiter_clock.advance_time(timedelta(minutes=elapsed_minutes))

    response = post_redeem(golfer_client, create_invite_code(coach_client))

    assert response.status_code == expected_status


def test_redemption_limit_is_per_user(golfer_client, other_golfer_client, coach_client):
    fail_redemptions(other_golfer_client, 10)

    response = post_redeem(golfer_client, create_invite_code(coach_client))

    assert response.status_code == 201
