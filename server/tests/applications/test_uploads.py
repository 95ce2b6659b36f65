import io
import struct

import pytest
from PIL import ExifTags, Image

from parcel_post.applications.models import Upload
from tests.applications.media import create_image, create_video
from tests.clients import create_api_client, create_console_client
from tests.factories import StationFactory, UserFactory

MEGABYTE = 1024 * 1024
VIDEO_TOO_LONG = {"code": "video_too_long", "message": "Video must be 60 seconds or less"}


@pytest.fixture
def store_photo(upload_file, applicant_client):
    def upload_and_download(content):
        path = upload_file("storefront_photo", content)["path"]
        return Image.open(io.BytesIO(applicant_client.get(path).getvalue()))

    return upload_and_download


@pytest.fixture
def video_path(upload_file):
    return upload_file("video", create_video())["path"]


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((4000, 3000), (1600, 1200)), ((2000, 3000), (1600, 2400)), ((800, 600), (800, 600))],
)
def test_photo_is_stored_at_most_1600_pixels_wide(store_photo, size, expected_size):
    assert store_photo(create_image(size=size)).size == expected_size


def test_photo_is_rotated_by_exif(store_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert store_photo(create_image(size=(64, 48), exif=exif)).size == (48, 64)


def test_stored_photo_has_no_gps_data_or_other_metadata(store_photo):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (6.0, 30.0, 0.0)}

    photo = store_photo(create_image(exif=exif, xmp=b"<GPSLatitude/>", comment="Yaba"))

    assert [segment_name for segment_name, _ in photo.applist] == ["APP0"]


def test_transparent_png_is_stored_as_white_jpeg(store_photo):
    photo = store_photo(create_image(image_format="PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert (photo.format, photo.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


@pytest.mark.parametrize(
    ("kind", "content"),
    [
        pytest.param("certificate", b"%PDF-1.7", id="pdf"),
        pytest.param("certificate", create_image(image_format="GIF"), id="gif"),
        pytest.param("certificate", create_video(), id="video as photo"),
        pytest.param("certificate", create_image(size=(800, 600))[:-2000], id="truncated photo"),
        pytest.param("video", create_image(), id="photo as video"),
        pytest.param("video", create_video()[:500], id="video without its index"),
        pytest.param("video", create_video(has_leading_index=True)[:-5], id="truncated frames"),
    ],
)
def test_unreadable_file_is_refused(upload_file, kind, content):
    assert upload_file(kind, content)["code"] == "invalid_file"
    assert not Upload.objects.exists()


@pytest.mark.parametrize("side_length", [5000, 14_000])
def test_decompression_bomb_is_refused(upload_file, side_length):
    bomb = create_image(size=(side_length, side_length), image_format="PNG", mode="1", color=None)

    assert upload_file("certificate", bomb)["code"] == "invalid_file"


def test_oversized_photo_is_refused(upload_file):
    photo = create_image() + bytes(25 * MEGABYTE)

    assert upload_file("certificate", photo)["code"] == "file_too_large"


def test_oversized_body_is_refused_before_it_is_read(applicant_client):
    response = applicant_client.post("/uploads", CONTENT_LENGTH=251 * MEGABYTE)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_video_of_60_03_seconds_passes(upload_file):
    video = create_video(duration_seconds=60.03, frame_rate=30)

    assert upload_file("video", video)["durationSeconds"] == 60


@pytest.mark.parametrize("duration_seconds", [60.5, 75])
def test_long_video_is_refused_when_request_claims_30_seconds(upload_file, duration_seconds):
    video = create_video(duration_seconds=duration_seconds)

    assert upload_file("video", video, durationSeconds=30) == VIDEO_TOO_LONG


def test_long_video_is_refused_when_its_header_claims_30_seconds(upload_file):
    video = bytearray(create_video(duration_seconds=75))
    for box_type in [b"mvhd", b"mdhd"]:
        timescale_offset = video.index(box_type) + 16
        [timescale] = struct.unpack_from(">I", video, timescale_offset)
        struct.pack_into(">I", video, timescale_offset + 4, 30 * timescale)

    assert upload_file("video", video) == VIDEO_TOO_LONG


def test_repeated_upload_stores_one_file(upload_file, video_path, settings):
    assert upload_file("video", create_video())["path"] == video_path
    assert len(list(settings.MEDIA_ROOT.rglob("*.mp4"))) == 1


def test_twenty_first_upload_in_a_day_is_refused(upload_file):
    results = [upload_file("certificate", create_image(size=(width, 1))) for width in range(1, 22)]

    assert [result.get("code") for result in results] == [None] * 20 + ["rate_limited"]


def test_station_operator_cannot_upload(upload_file, applicant):
    StationFactory(application__owner=applicant)

    assert upload_file("certificate", create_image())["code"] == "already_operator"


@pytest.mark.parametrize(
    ("range_header", "expected_status", "expected_slice"),
    [
        ("", 200, slice(None)),
        ("bytes=10-19", 206, slice(10, 20)),
        ("bytes=100-", 206, slice(100, None)),
        ("bytes=999999-", 200, slice(None)),
    ],
)
def test_video_is_served_by_range(
    applicant_client, video_path, range_header, expected_status, expected_slice
):
    response = applicant_client.get(video_path, HTTP_RANGE=range_header)

    assert response.status_code == expected_status
    assert response.getvalue() == create_video()[expected_slice]


def test_evidence_is_refused_to_signed_out_caller(anonymous_client, video_path):
    assert anonymous_client.get(video_path).status_code == 401
    assert anonymous_client.get(get_console_path(video_path)).url.startswith("/console/login/")


def test_evidence_is_refused_to_another_applicant(video_path):
    assert create_api_client(UserFactory()).get(video_path).status_code == 404


@pytest.mark.parametrize(
    ("group_name", "expected_status"), [("Reviewers", 206), ("Dispatchers", 403), ("Finance", 403)]
)
def test_console_serves_evidence_only_to_reviewers(video_path, group_name, expected_status):
    client = create_console_client(group_name)

    response = client.get(get_console_path(video_path), HTTP_RANGE="bytes=0-")

    assert response.status_code == expected_status


def get_console_path(upload_path):
    return upload_path.replace("/uploads/", "/console/applications/application/evidence/")
