from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

from seamline.realtime.publisher import Change


@dataclass
class ChangeBatch:
    """The changes that arrived while the previous batch was being delivered, merged."""

    product_ids: set[str] = field(default_factory=set)
    removed_ids_by_department: defaultdict[UUID, set[str]] = field(
        default_factory=lambda: defaultdict(set)
    )
    has_staff_change: bool = False
    team_member_ids: set[UUID] = field(default_factory=set)
    access_subject_ids: set[UUID] = field(default_factory=set)
    notification_ids: set[UUID] = field(default_factory=set)

    def add_change(self, change: Change) -> None:
        if change.kind == "products":
            self.product_ids.update(change.ids)
            if change.removed_from_department_id:
                self.removed_ids_by_department[change.removed_from_department_id].update(change.ids)
        elif change.kind == "staff":
            self.has_staff_change = True
        elif change.kind == "team_members":
            self.team_member_ids.update(map(UUID, change.ids))
        elif change.kind == "access":
            self.access_subject_ids.update(map(UUID, change.ids))
        elif change.kind == "notifications":
            self.notification_ids.update(map(UUID, change.ids))
