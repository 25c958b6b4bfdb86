from datetime import date
from enum import StrEnum, auto
from typing import NamedTuple, Self
from uuid import UUID

from pydantic import model_validator

from seamline.schemas import ProductId, RequestModel


class LabelLayout(StrEnum):
    """`a4`: Avery L7160. `letter`: Avery 5160. `roll`: one 57 x 32 mm label a page."""

    A4 = auto()
    LETTER = auto()
    ROLL = auto()


class LabelQuery(RequestModel):
    product_id: ProductId | None = None
    order_id: UUID | None = None
    layout: LabelLayout = LabelLayout.A4

    @model_validator(mode="after")
    def check_one_selector(self) -> Self:
        if (self.product_id is None) == (self.order_id is None):
            raise ValueError("exactly one of productId and orderId is required")
        return self


class Label(NamedTuple):
    product_id: str
    garment_type: str
    order_number: str
    due_date: date
