"""Completion of the OpenAPI document that APIFlask generates."""

import json
import re
from typing import Any

from apiflask import APIFlask

from ringmark.api.errors import ErrorResponse

ERROR_REFERENCE = {"$ref": "#/components/schemas/ErrorResponse"}
RATE_LIMITED_DESCRIPTION = "`rate_limited`"
BODY_ERROR_DESCRIPTIONS = {
    "400": "`malformed_request`: the body is not JSON",
    "413": "`request_too_large`: the body exceeds 256 KB",
    "503": "`store_unavailable` or `service_unavailable`: retry later",
}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        VALIDATION_ERROR_DESCRIPTION="`validation_failed`",
    )
    app.spec_processor(complete_document)


def describe_content(description: str, media_type: str, schema_name: str | None = None) -> Any:
    """Document a success response that `blueprint.output` does not cover."""
    media = {"schema": {"$ref": f"#/components/schemas/{schema_name}"}} if schema_name else {}
    return {"description": description, "content": {media_type: media}}


def complete_document(document: Any) -> Any:
    for path_item in document["paths"].values():
        for operation in path_item.values():
            complete_operation(operation)
    document["components"]["schemas"] = collect_schemas(document["components"]["schemas"])
    return json.loads(re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(document)))


def complete_operation(operation: dict[str, Any]) -> None:
    responses = operation["responses"]
    if "requestBody" in operation:
        operation["requestBody"]["required"] = True
        for status_code, description in BODY_ERROR_DESCRIPTIONS.items():
            responses[status_code] = {"description": description}
    for status_code, response in responses.items():
        if int(status_code) >= 400:
            response["content"] = {"application/json": {"schema": ERROR_REFERENCE}}
    operation["responses"] = dict(sorted(responses.items()))


def collect_schemas(generated_schemas: dict[str, Any]) -> dict[str, Any]:
    """Merge the per-parent copies of a nested schema (`CheckoutRequest.Plan`) into one (`Plan`)."""
    schemas = {name.rpartition(".")[2]: schema for name, schema in generated_schemas.items()}
    del schemas["HTTPError"], schemas["ValidationError"]
    error_schema = ErrorResponse.model_json_schema(ref_template="#/components/schemas/{model}")
    schemas |= error_schema.pop("$defs") | {"ErrorResponse": error_schema}
    for schema in schemas.values():
        for field in schema.get("properties", {}).values():
            # Type generators read a property that has a default as always present.
            field.pop("default", None)
    return dict(sorted(schemas.items()))
