from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.device import get_error
from tests.factories import create_id, encode_image


def round_trip(device, content):
    path = f"photos/{create_id()}"
    assert device.put(path, data=content).status_code == 204
    return device.get(path).data


def decode(content):
    return Image.open(BytesIO(content))


def encode_png(mode, size):
    output = BytesIO()
    Image.new(mode, size).save(output, "PNG")
    return output.getvalue()


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_member_downloads_another_members_photo(owner, member):
    response = member.get(f"photos/{owner.upload_photo()}")

    assert (response.mimetype, decode(response.data).size) == ("image/jpeg", (40, 20))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_stored_as_a_jpeg_of_at_most_2048_pixels(owner, image_format):
    image = decode(round_trip(owner, encode_image((4096, 100), image_format)))

    assert (image.format, image.size) == ("JPEG", (2048, 50))


def test_photo_is_turned_upright(owner):
    content = encode_image(exif=build_exif(ExifTags.Base.Orientation, 6))

    assert decode(round_trip(owner, content)).size == (20, 40)


def test_metadata_is_removed(owner):
    content = encode_image(exif=build_exif(ExifTags.Base.Artist, "secret"), comment="secret", xmp=b"secret")

    assert b"secret" not in round_trip(owner, content)


def test_transparency_becomes_white(owner):
    assert decode(round_trip(owner, encode_png("RGBA", (8, 8)))).getpixel((0, 0)) == (255, 255, 255)


def test_repeated_upload_keeps_the_first_photo(owner):
    path = f"photos/{owner.upload_photo()}"

    response = owner.put(path, data=encode_image((10, 10)))

    assert (response.status_code, decode(owner.get(path).data).size) == (204, (40, 20))


def test_same_id_in_another_household_is_another_photo(owner, outsider):
    path = f"photos/{owner.upload_photo()}"

    outsider.put(path, data=encode_image((10, 10)))

    assert [decode(device.get(path).data).size for device in (owner, outsider)] == [(40, 20), (10, 10)]


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image((400, 400))[:900], encode_image(image_format="TIFF")],
    ids=["empty", "text", "truncated", "tiff"],
)
def test_other_content_is_not_an_image(owner, content):
    assert get_error(owner.put(f"photos/{create_id()}", data=content)) == (422, "not_an_image")


@pytest.mark.parametrize(("byte_count", "status_code"), [(15 * 2**20, 204), (15 * 2**20 + 1, 413)])
def test_body_may_have_15_mb(owner, byte_count, status_code):
    assert (
        owner.put(f"photos/{create_id()}", data=encode_image().ljust(byte_count)).status_code == status_code
    )


def test_image_over_50_megapixels_is_too_large(owner):
    response = owner.put(f"photos/{create_id()}", data=encode_png("1", (10_000, 5_001)))

    assert get_error(response) == (413, "photo_too_large")


def test_photo_that_was_not_uploaded_is_not_found(owner):
    assert get_error(owner.get(f"photos/{create_id()}")) == (404, "photo_not_found")


def test_household_at_its_photo_limit_is_refused(owner, run_sql):
    run_sql(
        "INSERT INTO photos (household_id, id) "
        "SELECT id, gen_random_uuid() FROM households, generate_series(1, 5000)"
    )

    assert get_error(owner.put(f"photos/{create_id()}", data=encode_image())) == (409, "too_many_photos")
