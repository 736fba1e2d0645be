import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from rollmark_api.openapi import OPENAPI_PATH, render_openapi_document
from tests.support.server_process import build_auth_headers

FUZZING_CONFIG = {
    "seed": 1,
    "generation": {"max-examples": 10, "database": "none"},
    "phases": {"coverage": {"unexpected-methods": []}},
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "status_code_conformance": {"enabled": True},
        "content_type_conformance": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}
OWNER_OPERATIONS = {
    "GET /sessions",
    "GET /coach-links",
    "DELETE /sessions/{session_id}",
    "DELETE /balls/{ball_id}",
    "PATCH /plan-items/{item_id}",
}

schema = schemathesis.pytest.from_fixture("openapi_schema")


@pytest.fixture
def openapi_schema():
    config = schemathesis.Config.from_dict(FUZZING_CONFIG)
    return schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


def replace_string_fields(value, replacements):
    if isinstance(value, list):
        return [replace_string_fields(element, replacements) for element in value]
    if not isinstance(value, dict):
        return value
    return {
        name: replacements[name]
        if name in replacements and isinstance(field, str)
        else replace_string_fields(field, replacements)
        for name, field in value.items()
    }


def substitute_stored_ids(case, scenario, caller_id):
    """With generated ids, a request would go no further than the permission checks."""
    user_ids = {"golferId": scenario.owner.user_id, "runById": caller_id, "ownerId": caller_id}
    record_ids = scenario.get_path_parameters()
    case.body = replace_string_fields(case.body, user_ids)
    case.path_parameters = replace_string_fields(case.path_parameters, record_ids)


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()


@pytest.mark.parametrize("schema_name", ["Ball", "PlanCreate", "PlanItem", "Putt", "Session"])
def test_record_schema_requires_every_field(shared_app, schema_name):
    record_schema = shared_app.openapi()["components"]["schemas"][schema_name]

    assert record_schema["required"] == list(record_schema["properties"])


# Health checks would fail on a slow machine and on the fixtures that all cases share.
@schema.parametrize()
@settings(suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, scenario):
    scenario.reset_database()  # An earlier case may have logged out or deleted the account.
    caller_name = "owner" if case.operation.label in OWNER_OPERATIONS else "active_coach"
    caller = scenario.clients[caller_name]
    substitute_stored_ids(case, scenario, caller.user_id)

    case.call_and_validate(app=app, headers=build_auth_headers(caller.token))
