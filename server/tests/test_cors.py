import pytest
from fastapi.testclient import TestClient

from rollmark_api.main import create_app

PREFLIGHT_HEADERS = {
    "Origin": "http://localhost:8081",
    "Access-Control-Request-Method": "PATCH",
    "Access-Control-Request-Headers": "authorization,content-type",
}


def request_allowed_origin():
    with TestClient(create_app()) as client:
        response = client.options("/me", headers=PREFLIGHT_HEADERS)
    return response.headers.get("Access-Control-Allow-Origin") if response.is_success else None


def test_cors_is_off_by_default(monkeypatch):
    monkeypatch.delenv("CORS_ORIGINS", raising=False)

    assert request_allowed_origin() is None


@pytest.mark.parametrize(
    ("cors_origins", "expected_origin"),
    [
        ("http://localhost:3000, http://localhost:8081", "http://localhost:8081"),
        ("http://localhost:3000", None),
        ("*", "*"),
        ("", None),
    ],
)
def test_cors_allows_only_configured_origins(monkeypatch, cors_origins, expected_origin):
    monkeypatch.setenv("CORS_ORIGINS", cors_origins)

    assert request_allowed_origin() == expected_origin
