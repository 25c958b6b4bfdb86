"""Enumerations that the database and the API share."""

from enum import StrEnum, auto


class Role(StrEnum):
    SUPERVISOR = auto()
    MANAGER = auto()
    ADMIN = auto()


class Priority(StrEnum):
    LOW = auto()
    NORMAL = auto()
    HIGH = auto()
    URGENT = auto()


class JobStatus(StrEnum):
    IN_PROGRESS = auto()
    PAUSED = auto()
    COMPLETED = auto()
    APPROVED = auto()
    REJECTED = auto()


class AssigneeType(StrEnum):
    EMPLOYEE = auto()
    TEAM = auto()


class Unit(StrEnum):
    CENTIMETRES = "cm"
    INCHES = "in"


class Decision(StrEnum):
    APPROVED = auto()
    REJECTED = auto()


class PauseReason(StrEnum):
    WAITING_FOR_MATERIALS = auto()
    WAITING_FOR_FITTING = auto()
    MACHINE_FAULT = auto()
    URGENT_JOB_FIRST = auto()
    TAILOR_AWAY = auto()
    OTHER = auto()


class RejectionReason(StrEnum):
    MEASUREMENT = auto()
    STITCHING = auto()
    FABRIC_FAULT = auto()
    STAIN = auto()
    BUTTONS_OR_ZIP = auto()
    PRESSING = auto()
    INSTRUCTION_MISSED = auto()
    OTHER = auto()


class PhotoSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()
