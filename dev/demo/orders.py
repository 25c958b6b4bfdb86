"""The orders of the demo workshop and the state of each of their garments."""

from dataclasses import dataclass
from random import Random

from dev.demo import catalogue
from dev.demo.catalogue import DRESS, JACKET, SHIRT, TROUSERS, Garment
from dev.demo.scenarios import Scenario

HISTORY_DAY_COUNT = 90


@dataclass(frozen=True)
class OrderPlan:
    customer_ref: str
    # Days from today; negative is in the past.
    due_in_days: int
    items: list[tuple[Garment, Scenario]]
    # The range, in days before today, of the last step of an approved garment.
    approval_days_ago: tuple[float, float] = (0.1, 6)


# Customer, days until due, garments, and the number of garments in each scenario.
OPEN_ORDERS: list[tuple[str, int, list[Garment], dict[Scenario, int]]] = [
    (
        "Mr. Haddad",
        -2,
        [JACKET, TROUSERS, SHIRT],
        {Scenario.RESUBMITTED: 1, Scenario.PAUSED: 1, Scenario.IN_REWORK: 1, Scenario.APPROVED: 2},
    ),
    (
        "Riverside Choir",
        -1,
        [DRESS],
        {Scenario.OUT_OF_TOLERANCE: 1, Scenario.IN_PROGRESS: 2, Scenario.APPROVED: 6},
    ),
    (
        "Okafor wedding",
        1,
        [DRESS, JACKET, TROUSERS],
        {
            Scenario.AWAITING_REVIEW: 3,
            Scenario.IN_PROGRESS: 7,
            Scenario.PAUSED: 2,
            Scenario.APPROVED: 4,
        },
    ),
    (
        "Lindqvist & Partners",
        4,
        [JACKET, TROUSERS, SHIRT],
        {
            Scenario.OUT_OF_TOLERANCE: 1,
            Scenario.IN_PROGRESS: 9,
            Scenario.IN_REWORK: 1,
            Scenario.PAUSED: 2,
            Scenario.UNASSIGNED: 2,
        },
    ),
    (
        "City Opera wardrobe",
        9,
        [DRESS, DRESS, JACKET],
        {
            Scenario.IN_PROGRESS: 12,
            Scenario.PAUSED: 2,
            Scenario.UNASSIGNED: 4,
            Scenario.CANCELLED: 1,
        },
    ),
    ("Ms. Tanaka", 16, [DRESS, TROUSERS, SHIRT], {Scenario.UNASSIGNED: 3}),
    (
        catalogue.UNIFORM_CUSTOMER,
        12,
        [SHIRT],
        {
            Scenario.APPROVED: 56,
            Scenario.RESUBMITTED: 1,
            Scenario.AWAITING_REVIEW: 5,
            Scenario.OUT_OF_TOLERANCE: 1,
            Scenario.IN_REWORK: 1,
            Scenario.PAUSED: 2,
            Scenario.IN_PROGRESS: 18,
            Scenario.UNASSIGNED: 36,
        },
    ),
]


def plan_finished_order(days_ago: int, random: Random) -> OrderPlan:
    garments = random.sample(catalogue.GARMENTS, 3)
    items = [(random.choice(garments), Scenario.APPROVED) for _ in range(random.randint(6, 16))]
    customer_ref = random.choice(catalogue.CUSTOMERS)
    return OrderPlan(customer_ref, -days_ago, items, (days_ago - 0.5, days_ago + 3))


def plan_orders(random: Random) -> list[OrderPlan]:
    """Return the orders, oldest first."""
    plans = [plan_finished_order(days_ago, random) for days_ago in range(HISTORY_DAY_COUNT, 3, -2)]
    for customer_ref, due_in_days, garments, counts_by_scenario in OPEN_ORDERS:
        scenarios = [
            scenario for scenario, count in counts_by_scenario.items() for _ in range(count)
        ]
        items = [
            (garments[index % len(garments)], scenario) for index, scenario in enumerate(scenarios)
        ]
        plans.append(OrderPlan(customer_ref, due_in_days, items))
    return plans
