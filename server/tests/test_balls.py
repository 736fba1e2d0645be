import pytest

from tests.support.api import sync_ball
from tests.support.database import execute_sql
from tests.support.payloads import BALL_ID, build_ball


def test_later_entry_replaces_stored_ball(golfer_client, database_path):
    sync_ball(golfer_client, build_ball(golfer_client.user_id, lastBattery=80))

    sync_ball(golfer_client, build_ball(golfer_client.user_id, lastBattery=14))

    assert execute_sql(database_path, "SELECT last_battery FROM balls") == [(14,)]


@pytest.mark.parametrize(
    "overrides",
    [
        {"id": "5B2F0C1E-7A44-4E0B-9D63-1C8E2A7F90D5"},
        {"firmware": None, "lastBattery": None},
        {"firmware": "1.4\x00\x00"},
    ],
    ids=["ios-device-id", "unknown-readings", "nul-padded-firmware"],
)
def test_ball_is_accepted_as_the_device_reports_it(golfer_client, overrides):
    assert sync_ball(golfer_client, build_ball(golfer_client.user_id, **overrides)) is None


@pytest.mark.parametrize("field_name", ["firmware", "lastBattery"])
def test_ball_without_optional_field_is_accepted(golfer_client, field_name):
    ball = build_ball(golfer_client.user_id)
    del ball[field_name]

    assert sync_ball(golfer_client, ball) is None


def test_battery_above_100_is_rejected(golfer_client):
    ball = build_ball(golfer_client.user_id, lastBattery=101)

    assert sync_ball(golfer_client, ball) == "validation_failed"


def test_ball_with_foreign_owner_id_is_rejected(golfer_client, other_golfer_client):
    ball = build_ball(other_golfer_client.user_id)

    assert sync_ball(golfer_client, ball) == "ownership_mismatch"


def test_deleting_shared_ball_keeps_record_of_other_owner(
    golfer_client, other_golfer_client, database_path
):
    sync_ball(golfer_client, build_ball(golfer_client.user_id, name="deleted"))
    sync_ball(other_golfer_client, build_ball(other_golfer_client.user_id, name="kept"))

    golfer_client.delete(f"/balls/{BALL_ID}")

    assert execute_sql(database_path, "SELECT name FROM balls") == [("kept",)]
