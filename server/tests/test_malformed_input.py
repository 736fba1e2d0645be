import json

import pytest

from tests.support.api import get_error
from tests.support.payloads import (
    build_ball,
    build_plan,
    build_session,
    build_sign_up,
    build_sync_entry,
)

LONE_SURROGATE = "\ud83d"
JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * 5_000_000


def post_unchecked_json(client, path, body):
    """The client's own encoder refuses NaN and lone surrogates."""
    return client.post(path, content=json.dumps(body), headers=JSON_HEADERS)


def sync_unchecked_entry(client, entity, payload):
    response = post_unchecked_json(
        client, "/sync", {"entries": [build_sync_entry(entity, payload)]}
    )
    return response.json()["results"][0]["errorCode"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"avgSpeed": float("nan")},
        {"stimp": float("inf")},
        {"score": 2**63},
        {"speedSdPct": 10**400},
        {"startedAt": "0001-01-01T00:00:00+14:00"},
        {"endedAt": "9999-12-31T23:59:59-14:00"},
        {"note": LONE_SURROGATE},
        {"note": "\x00"},
        {"mode": LONE_SURROGATE},
    ],
    ids="-".join,
)
def test_session_with_malformed_value_is_rejected(golfer_client, overrides):
    session = build_session(golfer_client.user_id, **overrides)

    assert sync_unchecked_entry(golfer_client, "session", session) == "validation_failed"


def test_ball_name_with_lone_surrogate_is_rejected(golfer_client):
    ball = build_ball(golfer_client.user_id, name=LONE_SURROGATE)

    assert sync_unchecked_entry(golfer_client, "ball", ball) == "validation_failed"


def test_entity_with_lone_surrogate_is_rejected(golfer_client):
    assert sync_unchecked_entry(golfer_client, LONE_SURROGATE, {}) == "validation_failed"


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/signup", build_sign_up(displayName="Ada\x00")),
        ("/auth/signup", build_sign_up(email="ada\x00@example.com")),
        ("/auth/signup", build_sign_up(password=f"password{LONE_SURROGATE}")),
        ("/auth/signup", build_sign_up(role=float("nan"))),
        ("/auth/login", {"email": "golfer@example.com", "password": LONE_SURROGATE}),
        ("/invites/redeem", {"code": LONE_SURROGATE}),
        ("/sync", {"entries": [{"id": LONE_SURROGATE}]}),
        ("/plans", build_plan(golfer_id=2**63)),
    ],
)
def test_request_with_malformed_value_is_rejected(golfer_client, path, body):
    response = post_unchecked_json(golfer_client, path, body)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "content",
    [b"", b'{"email":', b"\xff\xfe\xfd", b"[" * 100_000],
    ids=["empty", "truncated", "not-utf-8", "deeply-nested"],
)
def test_unparsable_body_is_rejected(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("headers", [{}, {"Content-Type": "application/x-www-form-urlencoded"}])
def test_error_names_a_missing_json_content_type(client, headers):
    response = client.post("/auth/signup", content=json.dumps(build_sign_up()), headers=headers)

    assert response.json()["message"] == "the Content-Type header must be application/json"


def test_week_start_in_year_one_is_rejected(coach_client):
    response = coach_client.get("/students", params={"weekStart": "0001-01-01T00:00:00+14:00"})

    assert get_error(response) == (422, "validation_failed")


def test_path_with_nul_is_not_found(golfer_client):
    assert get_error(golfer_client.get("/sessions/%00")) == (404, "not_found")


def test_body_of_5_mb_is_too_large(golfer_client):
    response = golfer_client.post("/sync", content=OVERSIZED_BODY, headers=JSON_HEADERS)

    assert response.status_code == 413


def test_body_of_5_mb_without_content_length_is_too_large(golfer_client):
    response = golfer_client.post("/sync", content=iter([OVERSIZED_BODY]), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")
