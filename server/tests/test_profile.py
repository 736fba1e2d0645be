import pytest

from tests.support.api import get_error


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
