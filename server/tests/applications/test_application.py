from datetime import timedelta

import pytest
from django.utils import timezone

from parcel_post.applications.models import Application, Upload
from parcel_post.applications.review import decline_application
from parcel_post.applications.tasks import purge_unsubmitted_uploads
from tests.applications.media import create_image, create_video
from tests.clients import create_api_client
from tests.factories import OPENING_HOURS, UserFactory


@pytest.fixture
def form(upload_file):
    return {
        "ownerName": "Bisi Adeola",
        "contactPhone": "08035550142",
        "shopName": "Ọ̀yọ́ Pharmacy 💊",
        "shopType": "pharmacy",
        "address": "14 Commercial Avenue, Yaba, Lagos",
        "stateCode": "LA",
        "lat": 6.5,
        "lon": 3.38,
        "openingHours": OPENING_HOURS,
        "registrationNo": "RC1234567",
        "storageConfirmed": True,
        "deviceConfirmed": True,
        "storefrontPhotoPath": upload_file("storefront_photo", create_image())["path"],
        "certificatePath": upload_file("certificate", create_image())["path"],
        "videoPath": upload_file("video", create_video(duration_seconds=2))["path"],
    }


@pytest.fixture
def save_form(applicant_client, form):
    return lambda **changes: applicant_client.put("/application", form | changes).json()


@pytest.fixture
def submit_form(applicant_client, save_form):
    def save_and_submit(**changes):
        assert "id" in save_form(**changes)
        return applicant_client.post("/application/submit").json()

    return save_and_submit


@pytest.fixture
def purge_uploads(time_machine, settings):
    def count_files_after_purge(*, after_days):
        time_machine.move_to(timezone.now() + timedelta(days=after_days))
        purge_unsubmitted_uploads()
        return len(list(settings.MEDIA_ROOT.rglob("*.*")))

    return count_files_after_purge


def test_new_user_has_no_application(applicant_client):
    response = applicant_client.get("/application")

    assert (response.status_code, response.json()["message"]) == (404, "No application yet")


def test_saved_form_is_returned_unchanged(applicant_client, save_form, form):
    save_form()

    application = applicant_client.get("/application").json()

    assert {field_name: application[field_name] for field_name in form} == form


def test_applicant_cannot_set_status_or_video_duration(save_form):
    application = save_form(status="approved", videoSeconds=30)

    assert (application["status"], application["videoSeconds"]) == ("draft", 2)


def test_registration_number_is_normalized(save_form):
    assert save_form(registrationNo="rc-123 4567")["registrationNo"] == "RC1234567"


def test_typed_address_gets_coordinates_of_its_state(save_form):
    application = save_form(stateCode="KN", lat=None, lon=None)

    assert (application["lat"], application["lon"]) == pytest.approx((11.8, 8.5), abs=0.5)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("shopName", " "),
        ("shopName", "x" * 81),
        ("shopType", "bank"),
        ("contactPhone", "0912000000"),
        ("stateCode", "XX"),
        ("lat", 91),
        ("registrationNo", "--"),
        ("openingHours", OPENING_HOURS | {"fri": None, "sat": None}),
        ("videoPath", "video.mp4"),
    ],
)
def test_invalid_field_is_named(save_form, field_name, value):
    assert list(save_form(**{field_name: value})["fieldErrors"]) == [field_name]


def test_photo_cannot_serve_as_video(save_form, form):
    assert save_form(videoPath=form["certificatePath"])["code"] == "upload_not_found"


def test_uploads_of_another_applicant_cannot_be_attached(form):
    response = create_api_client(UserFactory()).put("/application", form)

    assert response.json()["code"] == "upload_not_found"


def test_station_operator_cannot_apply(owner_client, form):
    assert owner_client.put("/application", form).json()["code"] == "already_operator"


def test_complete_form_is_submitted(submit_form):
    assert submit_form()["status"] == "submitted"


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"storefrontPhotoPath": None}, "Add a photo of your storefront."),
        ({"certificatePath": None}, "Add your registration certificate."),
        ({"videoPath": None}, "Add a video of your store."),
        ({"storageConfirmed": False}, "Confirm that you have secure storage."),
        ({"deviceConfirmed": False}, "Confirm that you have a dedicated Android device."),
    ],
)
def test_incomplete_form_cannot_be_submitted(submit_form, changes, expected_message):
    assert submit_form(**changes)["message"] == expected_message


def test_repeated_submission_changes_nothing(submit_form):
    assert submit_form() == submit_form()


@pytest.mark.parametrize("status", ["submitted", "in_review"])
def test_pending_application_cannot_be_edited(save_form, status):
    save_form()
    Application.objects.update(status=status)

    assert save_form(shopName="Another name")["code"] == "application_not_editable"


def test_declined_application_is_edited_and_resubmitted(submit_form):
    decline_application(application_id=submit_form()["id"], note="Wrong name.")

    application = submit_form(shopName="Another name")

    assert (application["status"], application["shopName"]) == ("submitted", "Another name")


@pytest.mark.parametrize(("day_count", "expected_count"), [(6, 3), (8, 0)])
def test_unsubmitted_uploads_are_purged_after_a_week(
    save_form, purge_uploads, day_count, expected_count
):
    save_form(videoPath=None)

    file_count = purge_uploads(after_days=day_count)

    assert file_count == Upload.objects.count() == expected_count


def test_purge_keeps_evidence_of_declined_application(submit_form, purge_uploads):
    decline_application(application_id=submit_form()["id"], note="Wrong name.")

    file_count = purge_uploads(after_days=30)

    assert file_count == 3
