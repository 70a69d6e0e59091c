"""The access case, method and path of every operation, by operation id."""

import json
from importlib import import_module
from pkgutil import iter_modules

from dev.export_api import OPENAPI_PATH
from tests.access import cases

CASES = {
    operation_id: case
    for module in iter_modules(cases.__path__)
    for operation_id, case in import_module(f"{cases.__name__}.{module.name}").CASES.items()
}


def get_routes(document):
    return {
        operation["operationId"]: (method, path)
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    }


DOCUMENT = json.loads(OPENAPI_PATH.read_bytes())
ROUTES = get_routes(DOCUMENT)
