import struct
import zlib
from io import BytesIO
from random import Random

import pytest
from PIL import Image

from members.signatures import PNG_END_CHUNK
from tests.support import encode_base64, get_field_errors, post_enrolment_with_consent, render_image

PNG = render_image()
# The 8-byte file signature and the IHDR chunk.
PNG_HEADER = PNG[:33]


def build_chunk(chunk_type, data):
    checksum = zlib.crc32(chunk_type + data)
    return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)


def render_noise_png(width, height):
    output = BytesIO()
    Image.frombytes("L", (width, height), Random(0).randbytes(width * height)).save(output, "PNG")
    return output.getvalue()


def post_signature(client, content):
    return post_enrolment_with_consent(client, signaturePng=encode_base64(content))


def get_signature_error(response):
    (message,) = get_field_errors(response)["consent.signaturePng"]
    return message


def test_member_detail_returns_the_signature(api_client):
    member = post_signature(api_client, PNG).json()

    response = api_client.get(f"/members/{member['id']}")

    assert response.json()["consent"]["signaturePng"] == encode_base64(PNG)


def test_member_detail_returns_null_without_a_signature(api_client, member):
    assert api_client.get(f"/members/{member['id']}").json()["consent"]["signaturePng"] is None


def test_list_reports_the_signature_without_including_it(api_client):
    post_signature(api_client, PNG)

    consent = api_client.get("/members").json()[0]["consent"]

    assert consent["hasSignature"] is True
    assert "signaturePng" not in consent


def test_largest_dimensions_are_accepted(api_client):
    assert post_signature(api_client, render_image((4096, 2048))).status_code == 201


@pytest.mark.parametrize(("width", "height"), [(4097, 1), (1, 2049)])
def test_larger_dimensions_are_refused(api_client, width, height):
    response = post_signature(api_client, render_image((width, height)))

    assert get_signature_error(response) == (
        f"signaturePng is {width}x{height} pixels; the limit is 4096x2048."
    )


def test_file_just_under_512_kib_is_accepted(api_client):
    assert post_signature(api_client, render_noise_png(1000, 520)).status_code == 201


def test_file_over_512_kib_is_refused(api_client):
    response = post_signature(api_client, render_noise_png(1000, 525))

    assert get_signature_error(response).endswith("bytes; the limit is 524288.")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(render_image(image_format="JPEG"), id="jpeg"),
        pytest.param(PNG[:8] + b"not an image", id="file signature only"),
        pytest.param(PNG[: len(PNG) // 2], id="truncated"),
        pytest.param(PNG[:-16] + b"\0\0\0\0" + PNG_END_CHUNK, id="wrong checksum"),
        pytest.param(PNG_HEADER + PNG_END_CHUNK, id="no pixel data"),
        pytest.param(
            PNG_HEADER + build_chunk(b"IDAT", b"not deflate") + PNG_END_CHUNK,
            id="undecodable pixel data",
        ),
        pytest.param(
            PNG.removesuffix(PNG_END_CHUNK) + build_chunk(b"gAMA", b"") + PNG_END_CHUNK,
            id="malformed chunk after the pixel data",
        ),
    ],
)
def test_content_that_is_not_a_png_is_refused(api_client, content):
    response = post_signature(api_client, content)

    assert get_signature_error(response) == "signaturePng is not a valid PNG image."


def test_file_appended_to_a_png_is_refused(api_client):
    response = post_signature(api_client, PNG + render_image(image_format="JPEG"))

    assert get_signature_error(response) == "signaturePng does not end with the IEND chunk."


@pytest.mark.parametrize("value", ["data:image/png;base64,AAAA", "è", 7, ["AAAA"]])
def test_value_that_is_not_plain_base64_is_refused(api_client, value):
    response = post_enrolment_with_consent(api_client, signaturePng=value)

    assert get_signature_error(response).startswith("Enter plain base64")
