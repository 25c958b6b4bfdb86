from collections.abc import Mapping
from typing import Protocol


class VersionedRecord(Protocol):
    version: int


def apply_changes(record: VersionedRecord, changes: Mapping[str, object]) -> None:
    """Merge by field: the last write of each field wins, whatever its `baseVersion`."""
    for field_name, value in changes.items():
        setattr(record, field_name, value)
    record.version += 1
