"""Calendar arithmetic for report ranges."""

from datetime import date, datetime, time, timedelta
from itertools import groupby
from typing import NamedTuple
from zoneinfo import ZoneInfo

MAX_DAILY_RANGE_DAYS = 7
MAX_WEEKLY_RANGE_DAYS = 62


class Period(NamedTuple):
    start_date: date
    end_date: date


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the exclusive end of `day`, which is 23 or 25 hours long when the clocks change."""
    return get_day_start(day + timedelta(days=1), time_zone)


def split_range(start_date: date, end_date: date) -> list[Period]:
    """Split an inclusive range into days, ISO weeks or months: few enough for a phone's chart."""
    days = [start_date + timedelta(days=n) for n in range((end_date - start_date).days + 1)]

    def get_period_key(day: date) -> int:
        if len(days) <= MAX_DAILY_RANGE_DAYS:
            return day.day
        return day.isocalendar().week if len(days) <= MAX_WEEKLY_RANGE_DAYS else day.month

    groups = (list(group) for _, group in groupby(days, get_period_key))
    return [Period(group[0], group[-1]) for group in groups]
