"""The counter's requests, and the platform's actions that precede them."""

from uuid import uuid4

from parcel_post.dispatch import pickups
from parcel_post.parcels.models import Parcel
from tests.clients import create_api_client
from tests.factories import InboundParcelFactory, RiderFactory
from tests.sms import read_code

SHIPMENT = {
    "senderName": "Tunde Bakare",
    "senderPhone": "08055550177",
    "recipientName": "Chioma Eze",
    "recipientPhone": "08165550119",
    "destination": "5 Allen Avenue, Ikeja, Lagos",
    "weightKg": 1,
    "sizeBand": "M",
    "declaredValue": 3_500_000,
    "contents": "Two pairs of shoes",
}


class CounterClient:
    """Calls the API as the owner of `station`. A method returns the JSON body unless it says so."""

    def __init__(self, station):
        self.station = station
        self.client = create_api_client(station.application.owner)

    def get_json(self, path, **query):
        return self.client.get(path, query).json()

    def post_json(self, path, **body):
        response = self.client.post(path, body)
        return response.json() if response.content else None

    def get_wallet(self):
        return self.get_json("/wallet")

    def get_parcel(self, parcel):
        return self.get_json(f"/parcels/{parcel.pk}")

    def get_status(self, parcel):
        return self.get_parcel(parcel)["status"]

    def list_event_statuses(self, parcel):
        return [event["status"] for event in self.get_parcel(parcel)["events"]]

    def list_tracking_codes(self, path="/parcels", **query):
        return [parcel["trackingCode"] for parcel in self.get_json(path, **query)["results"]]

    def request_quote(self, **changes):
        return self.post_json("/quotes", **{**SHIPMENT, "destinationStateCode": "LA", **changes})

    def confirm_quote(self, quote):
        return self.post_json("/parcels", quoteId=quote["id"])

    def book_parcel(self, **changes):
        """Quote and confirm a send, and return its Parcel."""
        return Parcel.objects.get(pk=self.confirm_quote(self.request_quote(**changes))["id"])

    def cancel_parcel(self, parcel):
        return self.post_json(f"/parcels/{parcel.pk}/cancel")

    def scan_inbound(self, text, shelf="B2"):
        return self.post_json("/receive/scan", trackingCode=text, shelf=shelf)

    def receive_parcel(self):
        """Announce and scan an inbound parcel, and return its Parcel."""
        result = self.scan_inbound(InboundParcelFactory(station=self.station).tracking_code)
        return Parcel.objects.get(pk=result["parcel"]["id"])

    def collect_parcel(self, parcel, code, *, id_checked=True):
        return self.post_json("/collect", parcelId=parcel.pk, code=code, idChecked=id_checked)

    def resend_code(self, parcel, request_id=None):
        return self.post_json(f"/parcels/{parcel.pk}/resend-code", requestId=request_id or uuid4())

    def schedule_pickup(self):
        """Add a rider and run the platform's scheduler, and return the Pickup or None."""
        RiderFactory(state_code=self.station.state_code)
        return pickups.schedule_pickup(station_id=self.station.pk)

    def get_pickup(self):
        return self.get_json("/pickups/current")

    def scan_parcel(self, pickup, parcel):
        return self.post_json(f"/pickups/{pickup.pk}/scan", trackingCode=parcel.tracking_code)

    def scan_parcels(self, pickup, parcels):
        return [self.scan_parcel(pickup, parcel) for parcel in parcels]

    def undo_scan(self, pickup, parcel):
        return self.post_json(f"/pickups/{pickup.pk}/undo-scan", trackingCode=parcel.tracking_code)

    def finish_pickup(self, pickup, code=None, **options):
        """`code` defaults to the one in the rider's SMS."""
        code = code or read_code(pickup.rider_phone)
        return self.post_json(f"/pickups/{pickup.pk}/finish", riderCode=code, **options)

    def hand_off_parcels(self, *parcels):
        pickup = self.schedule_pickup()
        self.scan_parcels(pickup, parcels)
        return self.finish_pickup(pickup, allowUnscanned=True)
