"""A working station, and a valid request for each route that refers to the station's rows."""

import io
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction
from django.utils import timezone
from PIL import Image
from rest_framework.test import APIClient

from parcel_post.accounts.models import Role
from parcel_post.accounts.services import create_session
from parcel_post.applications.models import Upload, UploadKind
from parcel_post.dispatch.models import Courier
from parcel_post.dispatch.pickups import schedule_pickup
from parcel_post.dispatch.platform_api.keys import issue_platform_key
from parcel_post.parcels.models import ParcelStatus
from tests import factories
from tests.clients import create_api_client
from tests.sms import read_code

SIGN_IN_PHONE = "09120000001"
STAFF_PHONE = "09120000002"
BANK_DETAILS = {"bankCode": "011", "accountNumber": "0000014579", "accountName": "Bisi Adeola"}
SHIPMENT = {
    "senderName": "Tunde Bakare",
    "senderPhone": "08055550177",
    "recipientName": "Chioma Eze",
    "recipientPhone": "08165550119",
    "weightKg": 2.5,
    "sizeBand": "M",
    "declaredValue": 3_500_000,
    "contents": "Shoes",
}
QUOTE = {**SHIPMENT, "destination": "7 Aminu Kano Crescent, Wuse", "destinationStateCode": "FC"}
APPLICATION = {
    "ownerName": "Ada Obi",
    "contactPhone": "08035550142",
    "shopName": "Obi Minimart",
    "shopType": "minimart",
    "address": "3 Allen Avenue, Ikeja",
    "stateCode": "LA",
    "lat": 6.6,
    "lon": 3.35,
    "openingHours": factories.OPENING_HOURS,
    "registrationNo": "BN7654321",
    "storageConfirmed": True,
    "deviceConfirmed": True,
    "storefrontPhotoPath": None,
    "certificatePath": None,
    "videoPath": None,
}


@dataclass(frozen=True)
class SampleRequest:
    """`data` is the query of a GET and the body otherwise; `path_id` replaces {id} in the path."""

    data: dict = field(default_factory=dict)
    path_id: UUID | None = None


def send_request(route, request, authorization):
    """Send `request` to a `route` such as "GET /me", and roll its writes back."""
    method, path = route.split()
    send = getattr(APIClient(headers={"Authorization": authorization}), method.lower())
    with roll_back_writes():
        if route == "POST /uploads":
            return send(path, {"file": create_photo(), **request.data}, format="multipart")
        return send(path.format(id=request.path_id), request.data)


@contextmanager
def roll_back_writes():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def authorize_user(user):
    return f"Token {create_session(user=user).token}"


def authorize_courier():
    return f"Bearer {issue_platform_key(courier=Courier.objects.create(name='Swift Riders'))}"


def create_photo():
    content = io.BytesIO()
    Image.new("RGB", (800, 600)).save(content, "JPEG")
    return SimpleUploadedFile("photo.jpg", content.getvalue())


def create_applicant():
    """Return a user whose draft is ready to submit."""
    user = factories.UserFactory()
    uploads = {kind: _create_upload(user, kind) for kind in UploadKind.values}
    factories.ApplicationFactory(owner=user, **uploads)
    return user


def create_sample_requests(station):
    """Return the requests by route. A route that takes no input has no entry."""
    client = create_api_client(station.application.owner)
    return {
        **_create_account_requests(station, client),
        **_create_parcel_requests(station, client),
        **_create_pickup_requests(station, client),
        **_create_wallet_requests(station, client),
    }


def _create_upload(user, kind):
    return Upload.objects.create(owner=user, kind=kind, file=create_photo())


def _create_account_requests(station, client):
    member = factories.UserFactory(station=station, role=Role.STAFF)
    upload = _create_upload(station.application.owner, UploadKind.CERTIFICATE)
    client.post("/auth/request-code", {"identifier": SIGN_IN_PHONE})
    client.post("/staff/request-code", {"phone": STAFF_PHONE})
    sign_in_code, staff_code = read_code(SIGN_IN_PHONE), read_code(STAFF_PHONE)
    return {
        "POST /auth/request-code": SampleRequest({"identifier": "ada@example.com"}),
        "POST /auth/verify": SampleRequest({"identifier": SIGN_IN_PHONE, "code": sign_in_code}),
        "PUT /application": SampleRequest(APPLICATION),
        "POST /uploads": SampleRequest({"kind": "certificate"}),
        "GET /uploads/{id}": SampleRequest(path_id=upload.pk),
        "GET /places/nearest": SampleRequest({"lat": 6.5, "lon": 3.38}),
        "GET /places/suggest": SampleRequest({"q": "Yaba"}),
        "GET /stations/suggest": SampleRequest({"q": "Yaba"}),
        "PUT /station/opening-hours": SampleRequest(factories.OPENING_HOURS),
        "POST /staff/request-code": SampleRequest({"phone": STAFF_PHONE}),
        "POST /staff": SampleRequest({"phone": STAFF_PHONE, "name": "Ada", "code": staff_code}),
        "DELETE /staff/{id}": SampleRequest(path_id=member.pk),
    }


def _create_parcel_requests(station, client):
    booked = factories.ParcelFactory(station=station)
    in_transit = factories.ParcelFactory(station=station, status=ParcelStatus.IN_TRANSIT)
    first_scan, second_scan = [
        {"trackingCode": inbound.tracking_code, "shelf": "A1"}
        for inbound in factories.InboundParcelFactory.create_batch(2, station=station)
    ]
    waiting_id = client.post("/receive/scan", first_scan).json()["parcel"]["id"]
    code = read_code(SHIPMENT["recipientPhone"])
    return {
        "GET /parcels": SampleRequest({"period": "week"}),
        "GET /parcels/counts": SampleRequest({"period": "week"}),
        "GET /parcels/{id}": SampleRequest(path_id=waiting_id),
        "GET /day-summary": SampleRequest({"day": str(timezone.localdate())}),
        "GET /sender": SampleRequest({"phone": booked.sender_phone}),
        "GET /stored-parcels": SampleRequest({"shelf": "A1"}),
        "POST /quotes": SampleRequest({**QUOTE, "destinationStationId": None}),
        "POST /parcels": SampleRequest({"quoteId": client.post("/quotes", QUOTE).json()["id"]}),
        "POST /parcels/{id}/cancel": SampleRequest(path_id=booked.pk),
        "POST /parcels/{id}/resend-code": SampleRequest({"requestId": str(uuid4())}, waiting_id),
        "PUT /parcels/{id}/shelf": SampleRequest({"label": "B1"}, waiting_id),
        "POST /shelves": SampleRequest({"label": "C1"}),
        "POST /receive/scan": SampleRequest(second_scan),
        "POST /unknown-parcel-reports": SampleRequest({"trackingCode": "PP0SM26HXF"}),
        "POST /collect": SampleRequest({"parcelId": waiting_id, "code": code, "idChecked": True}),
        "POST /platform/deliveries": SampleRequest({"trackingCode": in_transit.tracking_code}),
        "POST /platform/inbound-parcels": SampleRequest(
            {**SHIPMENT, "externalReference": "SR-1", "stationId": str(station.pk)}
        ),
    }


def _create_pickup_requests(station, client):
    scan = {"trackingCode": factories.ParcelFactory(station=station).tracking_code}
    rider = factories.RiderFactory()
    pickup = schedule_pickup(station_id=station.pk)
    client.post(f"/pickups/{pickup.pk}/scan", scan)
    return {
        "POST /pickups/{id}/scan": SampleRequest(scan, pickup.pk),
        "POST /pickups/{id}/undo-scan": SampleRequest(scan, pickup.pk),
        "POST /pickups/{id}/finish": SampleRequest(
            {"riderCode": read_code(rider.phone), "allowUnscanned": True}, pickup.pk
        ),
    }


def _create_wallet_requests(station, client):
    owner = station.application.owner
    factories.ParcelFactory(station=station, status=ParcelStatus.DELIVERED, earning_amount=5000)
    account = station.bank_accounts.create(
        bank_code="011", account_number="0000000220", account_name="Bisi Adeola", verified=True
    )
    station.withdrawals.create(
        amount=1000, state="paid", requested_by=owner, bank_account=account, id=uuid4()
    )
    client.post("/bank-account/request-code", BANK_DETAILS)
    return {
        "GET /earnings": SampleRequest({"period": "week"}),
        "GET /earnings/chart": SampleRequest({"period": "week"}),
        "POST /withdrawals": SampleRequest({"id": str(uuid4()), "amount": 3000}),
        "POST /bank-account/request-code": SampleRequest(BANK_DETAILS),
        "PUT /bank-account": SampleRequest({**BANK_DETAILS, "code": read_code(owner.phone)}),
    }
