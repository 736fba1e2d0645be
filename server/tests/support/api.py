"""API calls that tests use to arrange state and to read it back."""

from fastapi.testclient import TestClient

from tests.support.payloads import (
    PASSWORD,
    build_plan,
    build_session,
    build_sign_up,
    build_sync_entry,
)
from tests.support.server_process import build_auth_headers

WEEK_START = "2027-01-04T00:00:00.000Z"


class UserClient(TestClient):
    """A client that sends one user's token, like one signed-in phone."""

    def __init__(self, app, auth_response):
        body = auth_response.raise_for_status().json()
        super().__init__(app, headers=build_auth_headers(body["token"]))
        self.token = body["token"]
        self.user_id = body["user"]["id"]
        self.email = body["user"]["email"]


def post_sign_up(client, **overrides):
    return client.post("/auth/signup", json=build_sign_up(**overrides))


def sign_up_user(client, **overrides):
    return UserClient(client.app, post_sign_up(client, **overrides))


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def log_in_again(user_client):
    return UserClient(user_client.app, post_login(user_client, user_client.email))


def get_error(response):
    return response.status_code, response.json()["code"]


def sync_entries(client, *entries):
    """Return the error code of each entry: None for an accepted one."""
    results = client.post("/sync", json={"entries": entries}).raise_for_status().json()["results"]
    return [result["errorCode"] for result in results]


def sync_session(client, session):
    return sync_entries(client, build_sync_entry("session", session))[0]


def sync_ball(client, ball):
    return sync_entries(client, build_sync_entry("ball", ball))[0]


def store_session(client, **overrides):
    return store_sessions(client, 1, **overrides)[0]


def store_sessions(client, session_count, **overrides):
    sessions = [build_session(client.user_id, **overrides) for _ in range(session_count)]
    entries = [build_sync_entry("session", session) for session in sessions]
    assert sync_entries(client, *entries) == [None] * session_count
    return sessions


def download_changes(client, cursor=""):
    return client.get("/sessions", params={"cursor": cursor}).raise_for_status().json()


def download_sessions(client):
    return download_changes(client)["sessions"]


def list_ids(records):
    return [record["id"] for record in records]


def create_invite_code(coach_client):
    return coach_client.post("/invites").raise_for_status().json()["code"]


def post_redeem(client, code):
    return client.post("/invites/redeem", json={"code": code})


def create_link(coach_client, golfer_client):
    return post_redeem(golfer_client, create_invite_code(coach_client)).raise_for_status().json()


def end_link(client, link):
    client.delete(f"/coach-links/{link['id']}").raise_for_status()


def list_students(coach_client):
    response = coach_client.get("/students", params={"weekStart": WEEK_START})
    return response.raise_for_status().json()["students"]


def create_plan(coach_client, golfer_id, **overrides):
    response = coach_client.post("/plans", json=build_plan(golfer_id, **overrides))
    return response.raise_for_status().json()


def list_plans(client, **params):
    return client.get("/plans", params=params).raise_for_status().json()["plans"]
