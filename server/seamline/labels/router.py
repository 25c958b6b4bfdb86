from typing import Annotated

from fastapi import APIRouter, Query, Response

from seamline.auth.dependencies import CurrentUser
from seamline.database import DatabaseSession
from seamline.errors import describe_errors
from seamline.labels.schemas import LabelQuery
from seamline.labels.service import load_labels, render_labels

PDF_MEDIA_TYPE = "application/pdf"

router = APIRouter(tags=["labels"], responses=describe_errors(401, 403, 404))


@router.get(
    "/labels",
    response_class=Response,
    responses={
        200: {"content": {PDF_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
async def get_labels(
    session: DatabaseSession, user: CurrentUser, query: Annotated[LabelQuery, Query()]
) -> Response:
    """Labels for one product or for an order's products, except cancelled ones."""
    labels = await load_labels(session, user, query)
    # Returns the connection to the pool while this request waits for the render thread.
    await session.close()
    return Response(
        await render_labels(labels, query.layout),
        media_type=PDF_MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="labels.pdf"'},
    )
