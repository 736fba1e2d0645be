from unittest.mock import ANY

import pytest

from tests.support.api import get_error, post_sign_up, sign_up_user


def test_sign_up_returns_token_and_user(client):
    response = post_sign_up(client, email="ada@example.com", displayName="Ada", role="coach")

    assert response.status_code == 201
    assert response.json() == {
        "token": ANY,
        "user": {
            "id": ANY,
            "email": "ada@example.com",
            "displayName": "Ada",
            "role": "coach",
            "units": "metric",
            "createdAt": "2027-01-06T12:00:00.000Z",
        },
    }


@pytest.mark.parametrize(
    ("field_name", "value", "expected_value"),
    [
        ("email", "  Ada@Example.COM ", "ada@example.com"),
        ("displayName", "  Ada ", "Ada"),
        ("displayName", "松" * 80, "松" * 80),
        ("displayName", "O'Neil; DROP TABLE users", "O'Neil; DROP TABLE users"),
        ("units", "imperial", "imperial"),
    ],
)
def test_sign_up_stores_normalized_field(client, field_name, value, expected_value):
    user_client = sign_up_user(client, **{field_name: value})

    assert user_client.get("/me").json()[field_name] == expected_value


@pytest.mark.parametrize("password_length", [8, 128])
def test_sign_up_accepts_password_at_length_limit(client, password_length):
    response = post_sign_up(client, password="x" * password_length)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "ada"),
        ("email", "ada lovelace@example.com"),
        ("email", "a" * 243 + "@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", "   "),
        ("displayName", "x" * 81),
        ("role", "admin"),
    ],
)
def test_sign_up_names_invalid_field(client, field_name, value):
    response = post_sign_up(client, **{field_name: value})

    assert get_error(response) == (422, "validation_failed")
    assert response.json()["message"].startswith(f"body.{field_name}: ")


def test_sign_up_rejects_taken_email_in_another_case(client, golfer_client):
    response = post_sign_up(client, email="GOLFER@example.com")

    assert get_error(response) == (409, "email_taken")
