"""Writes openapi.json, and the CLIENT_RULES of every domain as TypeScript constants."""

import json
from importlib import import_module

from pydantic_core import to_jsonable_python

from dev.paths import PROJECT_DIRECTORY, SERVER_DIRECTORY
from dev.settings import load_dev_settings
from winchline.main import create_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
RULES_PATH = PROJECT_DIRECTORY / "services" / "api" / "generated" / "rules.ts"
RULES_HEADER = "// Generated from the server's rules by `npm run generate:api`. Do not edit."


def collect_client_rules() -> dict[str, object]:
    rules: dict[str, object] = {}
    for path in sorted(SERVER_DIRECTORY.glob("winchline/*/rules.py")):
        module = import_module(f"winchline.{path.parent.name}.rules")
        domain_rules: dict[str, object] = getattr(module, "CLIENT_RULES", {})
        if duplicate_names := rules.keys() & domain_rules.keys():
            raise ValueError(f"{module.__name__} repeats CLIENT_RULES {sorted(duplicate_names)}")
        rules |= domain_rules
    return rules


def format_json(value: object) -> str:
    return json.dumps(to_jsonable_python(value, by_alias=True), indent=2, ensure_ascii=False)


def format_constant(name: str, value: object) -> str:
    literal = format_json(value)
    assertion = " as const" if literal.startswith(("{", "[")) else ""
    return f"export const {name} = {literal}{assertion};"


def main() -> None:
    constants = [format_constant(name, value) for name, value in collect_client_rules().items()]
    outputs = {
        OPENAPI_PATH: format_json(create_app(load_dev_settings()).openapi()),
        RULES_PATH: "\n\n".join([RULES_HEADER, *constants]),
    }
    for path, text in outputs.items():
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(f"{text}\n", encoding="utf-8", newline="\n")


if __name__ == "__main__":
    main()
