import pytest

from tests.support.api import download_sessions, store_session, sync_session
from tests.support.payloads import build_session, generate_id

MIN_PACKET_READINGS = {
    "strokeId": 0,
    "speedMs": 0,
    "launchDeg": -3276.8,
    "spinRpm": -32768,
    "startLineDeg": -327.68,
    "estDistanceM": 0,
}
MAX_PACKET_READINGS = {
    "strokeId": 65535,
    "speedMs": 65.535,
    "launchDeg": 3276.7,
    "spinRpm": 32767,
    "startLineDeg": 327.67,
    "estDistanceM": 5472.520869,
}


@pytest.mark.parametrize("readings", [MIN_PACKET_READINGS, MAX_PACKET_READINGS])
def test_extreme_packet_readings_round_trip(golfer_client, readings):
    session = build_session(golfer_client.user_id)
    session["putts"][0] |= readings | {"excluded": True}

    sync_session(golfer_client, session)

    assert download_sessions(golfer_client)[0]["putts"] == session["putts"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"putt_count": 1},
        {"putt_count": 200},
        {"stimp": 6},
        {"stimp": 9.5},
        {"stimp": 14},
        {"note": "⛳" * 1000},
        {"mode": "distance", "targetDistanceM": 3.048, "score": 100},
        {"mode": "distance", "targetDistanceM": 1, "avgDistanceErrorPct": 4487.15},
        {"avgStartLineDeg": -327.68, "avgAbsStartLineDeg": 327.68},
        {"advice": ["startLine", "speedControl", "distanceControl"]},
        {"startedAt": "1969-12-31T23:59:59.999Z"},
        {"endedAt": "2099-01-01T00:00:00.001Z"},
        {"startedAt": "2027-01-05T09:00:00.000Z", "endedAt": "2027-01-04T09:05:00.000Z"},
    ],
    ids="-".join,
)
def test_boundary_session_round_trips(golfer_client, overrides):
    session = store_session(golfer_client, **overrides)

    assert download_sessions(golfer_client) == [session | {"runByDisplayName": None}]


@pytest.mark.parametrize("overrides", [{"seq": 0}, {"id": "putt-1"}], ids="-".join)
def test_putt_keeps_the_identifiers_that_the_client_chose(golfer_client, overrides):
    session = build_session(golfer_client.user_id)
    session["putts"][0] |= overrides

    sync_session(golfer_client, session)

    assert download_sessions(golfer_client)[0]["putts"] == session["putts"]


@pytest.mark.parametrize(
    ("field_name", "expected_value"),
    [
        ("note", ""),
        ("targetDistanceM", None),
        ("planItemId", None),
        ("score", None),
        ("avgDistanceErrorPct", None),
    ],
)
def test_omitted_session_field_gets_its_default(golfer_client, field_name, expected_value):
    session = build_session(golfer_client.user_id)
    del session[field_name]

    sync_session(golfer_client, session)

    assert download_sessions(golfer_client)[0][field_name] == expected_value


@pytest.mark.parametrize(
    "started_at",
    ["2027-01-04T07:30:00Z", "2027-01-04T07:30:00.000400Z", "2027-01-03T23:30:00-08:00"],
)
def test_timestamp_is_normalized_to_utc_milliseconds(golfer_client, started_at):
    store_session(golfer_client, startedAt=started_at)

    assert download_sessions(golfer_client)[0]["startedAt"] == "2027-01-04T07:30:00.000Z"


@pytest.mark.parametrize(
    "overrides",
    [
        {"id": "not-a-uuid"},
        {"status": "active"},
        {"stimp": 5.5},
        {"stimp": 14.5},
        {"stimp": 10.25},
        {"targetDistanceM": 0.9},
        {"targetDistanceM": 20.1},
        {"note": "x" * 1001},
        {"startedAt": "2027-01-05T09:00:00"},
        {"endedAt": None},
        {"score": 101},
        {"puttCount": 0},
        {"putts": []},
        {"putt_count": 201, "puttCount": 200},
        {"advice": ["Keep it up"]},
    ],
    ids="-".join,
)
def test_invalid_session_is_rejected(golfer_client, overrides):
    session = build_session(golfer_client.user_id, **overrides)

    assert sync_session(golfer_client, session) == "validation_failed"


@pytest.mark.parametrize(
    "overrides",
    [{"seq": -1}, {"sessionId": generate_id()}, {"strokeId": 65536}, {"score": 11}],
    ids="-".join,
)
def test_session_with_invalid_putt_is_rejected(golfer_client, overrides):
    session = build_session(golfer_client.user_id)
    session["putts"][0] |= overrides

    assert sync_session(golfer_client, session) == "validation_failed"


def test_session_with_repeated_seq_is_rejected(golfer_client):
    session = build_session(golfer_client.user_id, putt_count=2)
    session["putts"][1]["seq"] = 1

    assert sync_session(golfer_client, session) == "validation_failed"
