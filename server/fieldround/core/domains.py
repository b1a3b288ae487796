from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules
from types import ModuleType

import fieldround


def import_domain_modules(module_name: str) -> list[ModuleType]:
    """Import `fieldround.<domain>.<module_name>` from each package that has such a module."""
    qualified_names = [
        f"fieldround.{package.name}.{module_name}"
        for package in iter_modules(fieldround.__path__)
        if package.ispkg
    ]
    return [import_module(name) for name in qualified_names if find_spec(name)]


def load_models() -> None:
    """Register every table and session listener. Each process that writes records calls it."""
    import_domain_modules("models")
    import_domain_modules("listeners")
