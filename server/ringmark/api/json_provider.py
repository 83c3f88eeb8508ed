"""JSON parsing for untrusted request bodies."""

from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class DepthLimitedJsonProvider(DefaultJSONProvider):
    """Raises ValueError (a 400) on deep nesting, where `json` raises RecursionError (a 500)."""

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)
