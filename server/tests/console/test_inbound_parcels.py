import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from parcel_post.dispatch.manifests.columns import HEADINGS_BY_FIELD
from parcel_post.dispatch.models import Courier
from parcel_post.dispatch.templatetags.qr_codes import qr_code_uri
from parcel_post.parcels.models import InboundParcel
from parcel_post.stations.models import Station
from tests.console.pages import get_list_path, list_rows
from tests.dispatch.manifests import HEADER, ROW, build_csv, build_row
from tests.factories import InboundParcelFactory

LIST_PATH = get_list_path(InboundParcel)
SECOND_ROW = build_row({"Reference": "SW-1002"})


@pytest.fixture
def courier(station):
    return Courier.objects.create(name="Swift Couriers")


@pytest.fixture
def preview_rows(dispatcher_client, courier):
    def upload_manifest(*rows):
        file = SimpleUploadedFile("manifest.csv", build_csv(HEADER, *rows)["content"])
        return dispatcher_client.post(f"{LIST_PATH}import/", {"courier": courier.pk, "file": file})

    return upload_manifest


@pytest.fixture
def import_preview(dispatcher_client):
    return lambda preview: dispatcher_client.post(
        f"{LIST_PATH}import/", {"preview_id": preview.context["preview_id"]}, follow=True
    )


@pytest.fixture
def add_parcel(dispatcher_client, courier):
    fields = dict(zip(HEADINGS_BY_FIELD, ROW, strict=True), courier=courier.pk)
    return lambda **changes: dispatcher_client.post(f"{LIST_PATH}new/", fields | changes)


@pytest.fixture
def print_label(dispatcher_client):
    return lambda parcel: dispatcher_client.post(
        LIST_PATH, {"action": "print_labels", "_selected_action": parcel.pk}
    )


def test_preview_imports_nothing(preview_rows):
    assertContains(preview_rows(ROW, SECOND_ROW), "2 new, 0 already known")
    assert not InboundParcel.objects.exists()


def test_second_import_adds_only_new_references(preview_rows, import_preview):
    import_preview(preview_rows(ROW))

    response = import_preview(preview_rows(ROW, SECOND_ROW))

    assertContains(response, "Imported 1 new; 1 already known.")
    assert InboundParcel.objects.count() == 2


def test_one_invalid_row_prevents_whole_import(preview_rows, import_preview):
    preview = preview_rows(SECOND_ROW, build_row({"Recipient phone": "8.03E+09"}))

    import_preview(preview)

    assertContains(preview, "<td>3</td><td>Recipient phone</td><td>8.03E+09</td>")
    assert not InboundParcel.objects.exists()


def test_refused_file_shows_cause(preview_rows):
    assertContains(preview_rows(), "The file has a header but no parcels.")


def test_replaced_preview_cannot_be_imported(preview_rows, import_preview):
    first_preview = preview_rows(ROW)
    preview_rows(SECOND_ROW)

    assertContains(import_preview(first_preview), "This preview is out of date.")


def test_station_deactivated_after_preview_prevents_import(preview_rows, import_preview):
    preview = preview_rows(ROW)
    Station.objects.update(active=False)

    assertContains(import_preview(preview), "Nothing was imported. Row 2")


@pytest.mark.parametrize("heading", ["Contents", "Station"])
def test_preview_shows_markup_as_text(preview_rows, heading):
    assertContains(preview_rows(build_row({heading: "<b>Ada</b>"})), "&lt;b&gt;Ada&lt;/b&gt;")


def test_repeated_form_adds_one_parcel(add_parcel):
    add_parcel()
    add_parcel()

    assert InboundParcel.objects.get().declared_value == 102410


def test_form_error_is_shown_at_its_field(add_parcel):
    assert list(add_parcel(weight_kg="31").context["form"].errors) == ["weight_kg"]


def test_list_is_filtered_to_expected_parcels(dispatcher_client):
    InboundParcelFactory(received_at=timezone.now())
    parcel = InboundParcelFactory()

    assert list_rows(dispatcher_client, InboundParcel, arrival="expected") == [parcel]


def test_label_has_qr_code_and_name_as_typed(print_label):
    parcel = InboundParcelFactory(recipient_name="Ọ̀yọ́ <b>Ada</b>")

    response = print_label(parcel)

    assertContains(response, qr_code_uri(parcel.tracking_code))
    assertContains(response, "Ọ̀yọ́ &lt;b&gt;Ada&lt;/b&gt;")


def test_label_omits_contents_and_value(print_label):
    response = print_label(InboundParcelFactory(contents="Gold ring"))

    assertNotContains(response, "Gold ring")
    assertNotContains(response, "₦")
