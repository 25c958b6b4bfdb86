from datetime import datetime, timedelta

OPENING_HOUR = 8
HOURS_PER_DAY = 10


def subtract_working_hours(now: datetime, hours: float) -> datetime:
    """Return the time `hours` opening hours before `now`, which is in the workshop's zone."""
    opening_time = now.replace(hour=OPENING_HOUR, minute=0, second=0, microsecond=0)
    hours_open_today = min(max((now - opening_time) / timedelta(hours=1), 0), HOURS_PER_DAY)
    day_offset, hour_offset = divmod(hours_open_today - hours, HOURS_PER_DAY)
    return opening_time + timedelta(days=day_offset, seconds=int(hour_offset * 3600))
