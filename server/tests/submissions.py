import json
from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **save_options):
    buffer = BytesIO()
    (image or Image.new("RGB", (64, 48), "navy")).save(buffer, image_format, **save_options)
    return buffer.getvalue()


def post_form(worker_client, job, photos=(), headers=None, **fields):
    """Submit a form for `job` as the worker app does."""
    form_part = ("form", (None, json.dumps({"baseVersion": job.version, **fields})))
    photo_parts = [("photos", ("photo.jpg", photo, "image/jpeg")) for photo in photos]
    return worker_client.post(
        f"/worker/jobs/{job.id}/form", files=[form_part, *photo_parts], headers=headers
    )
