"""Reads and replaces the value at an `InputField.location`."""


def find_value(inputs, location):
    value = inputs
    for key in location:
        try:
            value = value[key]
        except LookupError:
            return None
    return value


def replace_value(container, location, value):
    """Return a copy of `container`. Missing parents are created."""
    if not location:
        return value
    key, *remainder = location
    child = replace_value(find_value(container or {}, [key]), remainder, value)
    return [child] if isinstance(key, int) else (container or {}) | {key: child}
