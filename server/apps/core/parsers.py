from typing import Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_NESTING_DEPTH = 10


def exceeds_depth(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    items = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(exceeds_depth(item, max_depth - 1) for item in items)


class DepthLimitedJsonParser(JSONParser):
    def parse(self, *args: Any, **kwargs: Any) -> Any:
        depth_error = ParseError(f"JSON can be nested up to {MAX_NESTING_DEPTH} levels.")
        try:
            data = super().parse(*args, **kwargs)
        except RecursionError:
            raise depth_error from None
        if exceeds_depth(data, MAX_NESTING_DEPTH):
            raise depth_error
        return data
