from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from seamline.forms.schemas import FormSubmission
from seamline.realtime.schemas import AuthenticateMessage, ServerMessage, WorkerMessage

# FastAPI does not see these: they travel on WebSockets or inside a multipart body.
EXTRA_MODELS = (AuthenticateMessage, ServerMessage, WorkerMessage, FormSubmission)


class SeamlineApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        _, extra_schema = models_json_schema(
            [(model, "validation") for model in EXTRA_MODELS],
            ref_template="#/components/schemas/{model}",
        )
        components = document["components"]
        components["schemas"] = dict(
            sorted((extra_schema["$defs"] | components["schemas"]).items())
        )
        return document
