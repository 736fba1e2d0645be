import schemathesis
from hypothesis import HealthCheck, settings

from rollmark_api.openapi import OPENAPI_PATH, render_openapi_document
from tests.support.server_process import build_auth_headers

FUZZING_CONFIG = {
    "seed": 1,
    "generation": {"max-examples": 15, "database": "none"},
    "phases": {"coverage": {"unexpected-methods": []}},
    "checks": {
        "enabled": False,
        "not_a_server_error": {"enabled": True},
        "status_code_conformance": {"enabled": True},
        "content_type_conformance": {"enabled": True},
        "response_schema_conformance": {"enabled": True},
    },
}

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH, config=schemathesis.Config.from_dict(FUZZING_CONFIG)
)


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


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document()


@schema.parametrize()
@settings(suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_documented_response(case, app, scenario):
    # The reset undoes generated logouts, and stored ids take a request past the permission checks.
    scenario.reset_database()
    caller = scenario.clients["owner" if case.path.startswith("/plan-items") else "active_coach"]
    user_ids = {
        "golferId": scenario.owner.user_id,
        "runById": caller.user_id,
        "ownerId": caller.user_id,
    }
    case.path_parameters = replace_string_fields(
        case.path_parameters, scenario.get_path_parameters()
    )
    case.body = replace_string_fields(case.body, user_ids)

    case.call_and_validate(app=app, headers=build_auth_headers(caller.token))
