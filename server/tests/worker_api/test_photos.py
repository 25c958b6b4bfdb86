from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from seamline.body_limit import MEGABYTE
from tests.assertions import assert_error, read_json
from tests.submissions import encode_image, post_form


@pytest.fixture
def upload_photo(worker_client, manager_client, database, job):
    """Return a function that submits one photo and downloads what the server stored."""

    def upload(content, size="full"):
        read_json(post_form(worker_client, job, [content]))
        database.refresh(job)
        [key] = read_json(manager_client.get(f"/forms/{job.pending_form_id}"))["form"]["photoKeys"]
        return manager_client.get(f"/photos/{key}", params={"size": size}).content

    return upload


def read_corner_color(content):
    return Image.open(BytesIO(content)).getpixel((0, 0))


def test_photo_is_turned_upright(upload_photo):
    image = Image.new("RGB", (80, 40), "white")
    image.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored_image = Image.open(BytesIO(upload_photo(encode_image(image, exif=exif)))).convert("L")

    assert stored_image.size == (40, 80)
    assert stored_image.getpixel((20, 10)) < 10
    assert stored_image.getpixel((20, 70)) > 245


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_removed(upload_photo, size):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    content = encode_image(exif=exif, comment="private", xmp=b"private", icc_profile=b"private")

    stored_content = upload_photo(content + b"private", size)

    assert stored_content.startswith(b"\xff\xd8")
    assert b"private" not in stored_content


@pytest.mark.parametrize(
    ("size", "expected_size"), [("full", (2000, 1500)), ("thumbnail", (400, 300))]
)
def test_large_photo_is_scaled_down(upload_photo, size, expected_size):
    content = encode_image(Image.new("RGB", (4032, 3024)))

    assert Image.open(BytesIO(upload_photo(content, size))).size == expected_size


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGBA", "PNG"), ("P", "PNG"), ("1", "PNG"), ("CMYK", "JPEG"), ("L", "JPEG")],
)
def test_other_formats_and_colour_modes_are_stored_as_jpeg(upload_photo, mode, image_format):
    content = encode_image(Image.new(mode, (4100, 41)), image_format)

    stored_image = Image.open(BytesIO(upload_photo(content)))

    assert (stored_image.format, stored_image.mode, stored_image.width) == ("JPEG", "RGB", 2000)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("I;16", 0x4000, "PNG", (64, 64, 64)),
        ("LA", (64, 255), "PNG", (64, 64, 64)),
        ("P", (200, 30, 60), "PNG", (200, 30, 60)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
def test_colour_survives_each_mode(upload_photo, mode, color, image_format, expected_color):
    content = encode_image(Image.new(mode, (16, 16), color), image_format)

    assert read_corner_color(upload_photo(content)) == pytest.approx(expected_color, abs=3)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_colour_profile_is_applied_before_it_is_removed(upload_photo, size):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    # Exchanging two tag names gives a profile in which the red channel means blue.
    profile = srgb_profile.replace(b"rXYZ", b"swap").replace(b"bXYZ", b"rXYZ")
    content = encode_image(
        Image.new("RGB", (16, 16), "red"), icc_profile=profile.replace(b"swap", b"bXYZ")
    )

    stored_content = upload_photo(content, size)

    assert read_corner_color(stored_content) == pytest.approx((0, 0, 255), abs=5)
    assert b"ICC_PROFILE" not in stored_content


def test_multi_picture_jpeg_keeps_its_first_picture_upright(upload_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 8
    gain_map = Image.new("L", (40, 20))
    content = encode_image(
        Image.new("RGB", (4100, 200), "red"),
        "MPO",
        exif=exif,
        save_all=True,
        append_images=[gain_map],
    )

    stored_content = upload_photo(content)

    assert Image.open(BytesIO(stored_content)).height == 2000
    assert read_corner_color(stored_content) == pytest.approx((255, 0, 0), abs=3)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(
    "exif", [b"Exif\0\0not a TIFF header", b"Exif\0\0II*\0"], ids=["corrupt", "truncated"]
)
def test_unreadable_exif_does_not_fail_the_photo(upload_photo, image_format, exif):
    content = encode_image(image_format=image_format, exif=exif, dpi=(72, 72))

    assert Image.open(BytesIO(upload_photo(content))).size == (64, 48)


def test_transparency_becomes_white(upload_photo):
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert Image.open(BytesIO(upload_photo(content))).getpixel((4, 4)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(encode_image()[:-40], id="truncated"),
        pytest.param(encode_image(progressive=True)[:-40], id="truncated progressive"),
        pytest.param(encode_image(image_format="PNG")[:-40], id="truncated png"),
        pytest.param(encode_image(image_format="WEBP"), id="webp"),
    ],
)
def test_undecodable_photo_fails_the_whole_form(worker_client, job, photo_directory, content):
    response = post_form(worker_client, job, [encode_image(), content])

    assert_error(response, 422, "invalid_input", "photos.1")
    assert list(photo_directory.iterdir()) == []


def test_photo_of_50_megapixels_is_accepted(upload_photo):
    content = encode_image(Image.new("L", (10_000, 5_000)))

    assert Image.open(BytesIO(upload_photo(content))).size == (2000, 1000)


@pytest.mark.parametrize("height", [5_001, 20_000])
def test_photo_over_50_megapixels_is_refused_from_its_header(worker_client, job, height):
    header = encode_image(Image.new("1", (10_000, height)), "PNG")[:100]

    response = post_form(worker_client, job, [header])

    assert_error(response, 422, "invalid_input", "photos.0")
    assert "50 megapixels" in response.json()["message"]


def test_photo_with_an_edge_over_65535_pixels_is_refused(worker_client, job):
    response = post_form(worker_client, job, [encode_image(Image.new("1", (1, 65_536)), "PNG")])

    assert_error(response, 422, "invalid_input", "photos.0")
    assert "65535 pixels" in response.json()["message"]


def test_reduced_photo_has_no_gaps_between_strips(upload_photo):
    content = encode_image(Image.new("RGBA", (301, 6_001), "black"), "PNG")

    _, brightest_value = Image.open(BytesIO(upload_photo(content))).convert("L").getextrema()

    assert brightest_value < 10


def test_form_part_over_1_megabyte_is_refused(worker_client, job):
    response = post_form(worker_client, job, notes=" " * MEGABYTE)

    assert_error(response, 413, "payload_too_large", "form")
    assert "1 MB" in response.json()["message"]


def test_each_photo_may_have_20_megabytes(worker_client, job):
    content = encode_image().ljust(20 * MEGABYTE, b"\x00")

    assert post_form(worker_client, job, [content] * 2).status_code == 200


def test_chunked_photo_over_20_megabytes_is_refused(worker_client, job):
    def generate_body():
        yield b'--x\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n'
        yield from [bytes(MEGABYTE)] * 20
        yield b"\x00\r\n--x--\r\n"

    response = worker_client.post(
        f"/worker/jobs/{job.id}/form",
        content=generate_body(),
        headers={"Content-Type": "multipart/form-data; boundary=x"},
    )

    assert_error(response, 413, "payload_too_large", "photos")
    assert "20 MB" in response.json()["message"]


def test_form_takes_at_most_12_photos(worker_client, job):
    response = post_form(worker_client, job, [encode_image()] * 13)

    assert_error(response, 422, "invalid_input")
    assert "12" in response.json()["message"]
    assert post_form(worker_client, job, [encode_image()] * 12).status_code == 200
