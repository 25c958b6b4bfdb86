"""The step sequences that lead a demo job to each state."""

from collections.abc import Callable
from datetime import datetime
from enum import Enum, auto
from random import Random

from dev.demo.job_history import JobHistory

Step = Callable[[JobHistory, datetime], None]

# About 88% of the approved jobs pass their first review.
REWORK_SHARE = 0.12


class Scenario(Enum):
    UNASSIGNED = auto()
    IN_PROGRESS = auto()
    IN_REWORK = auto()
    PAUSED = auto()
    AWAITING_REVIEW = auto()
    OUT_OF_TOLERANCE = auto()
    RESUBMITTED = auto()
    APPROVED = auto()
    CANCELLED = auto()


def plan_steps(scenario: Scenario, random: Random) -> list[Step]:
    if scenario is Scenario.UNASSIGNED:
        return []

    steps: list[Step] = [JobHistory.assign]
    if random.random() < 0.08:
        steps.append(JobHistory.reassign)
    if random.random() < 0.2:
        steps += [JobHistory.pause, JobHistory.resume]

    wrong_size: list[Step] = [JobHistory.submit_out_of_tolerance, JobHistory.reject]
    other_fault: list[Step] = [JobHistory.submit, JobHistory.reject]
    rejection = wrong_size if random.random() < 0.35 else other_fault
    match scenario:
        case Scenario.IN_REWORK:
            steps += rejection
        case Scenario.PAUSED:
            steps.append(JobHistory.pause)
        case Scenario.AWAITING_REVIEW:
            steps.append(JobHistory.submit)
        case Scenario.OUT_OF_TOLERANCE:
            steps.append(JobHistory.submit_out_of_tolerance)
        case Scenario.RESUBMITTED:
            steps += [*wrong_size, JobHistory.submit]
        case Scenario.APPROVED:
            steps += rejection if random.random() < REWORK_SHARE else []
            steps += [JobHistory.submit, JobHistory.approve]
    return steps
