from tests.support.api import get_error


def test_health_is_ok_when_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_when_database_is_not_migrated(client, database_path):
    database_path.unlink()

    assert get_error(client.get("/health")) == (503, "service_unavailable")
