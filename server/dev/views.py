"""The platform's side for the preview panel and tests. Only dev settings route to these views."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from dev import platform_actions
from dev.logins import APP_LOGINS, CONSOLE_LOGINS, CONSOLE_PASSWORD, get_console_user
from dev.models import InboxMessage
from dev.stations import create_approved_station
from parcel_post.core.views import PublicView
from parcel_post.dispatch.deactivation import deactivate_station
from parcel_post.parcels.models import InboundParcel, Parcel, ParcelStatus
from parcel_post.parcels.shelves.selectors import IS_IN_SHOP
from parcel_post.stations.models import Station

MAX_MESSAGE_COUNT = 50


class LoginListView(PublicView):
    def get(self, request: Request) -> Response:
        app_logins = [{"label": label, "identifier": phone} for label, phone in APP_LOGINS.items()]
        console_logins = [
            {"label": group_name, "identifier": email, "password": CONSOLE_PASSWORD}
            for group_name, email in CONSOLE_LOGINS.items()
        ]
        return Response([*app_logins, *console_logins])


class MessageListView(PublicView):
    def get(self, request: Request) -> Response:
        messages = InboxMessage.objects.order_by("-pk")
        if recipient := request.query_params.get("recipient"):
            messages = messages.filter(recipient=recipient)
        return Response(messages.values()[:MAX_MESSAGE_COUNT])


class ApplicationDecisionView(PublicView):
    def post(self, request: Request) -> Response:
        platform_actions.decide_application(**dict(request.data))
        return Response(status=204)


class BackdateParcelView(PublicView):
    def post(self, request: Request, id: UUID) -> Response:
        platform_actions.backdate_parcel(parcel_id=id, **dict(request.data))
        return Response(status=204)


class StationListView(PublicView):
    def post(self, request: Request) -> Response:
        return Response({"id": create_approved_station(**dict(request.data)).pk})


class DeactivateStationView(PublicView):
    def post(self, request: Request, id: UUID) -> Response:
        deactivate_station(station_id=id, actor=get_console_user("Reviewers"))
        return Response(status=204)


class LabelListView(PublicView):
    def get(self, request: Request, id: UUID) -> Response:
        inbound = InboundParcel.objects.filter(station_id=id, received_at=None)
        outbound = Parcel.objects.filter(IS_IN_SHOP, station_id=id, pickup_scanned_at=None).exclude(
            status=ParcelStatus.AT_STATION
        )
        return Response(
            {
                "inbound": inbound.order_by("created_at").values_list("tracking_code", flat=True),
                "outbound": outbound.order_by("created_at").values_list("tracking_code", flat=True),
            }
        )


class InboundParcelListView(PublicView):
    def post(self, request: Request, id: UUID) -> Response:
        station = get_object_or_404(Station, pk=id)
        return Response(
            platform_actions.create_inbound_parcels(station=station, **dict(request.data))
        )


class SchedulePickupView(PublicView):
    def post(self, request: Request, id: UUID) -> Response:
        station = get_object_or_404(Station, pk=id)
        platform_actions.send_rider(station=station, **dict(request.data))
        return Response(status=204)


class PayoutView(PublicView):
    def post(self, request: Request, id: UUID) -> Response:
        station = get_object_or_404(Station, pk=id)
        platform_actions.settle_withdrawal(station=station, **dict(request.data))
        return Response(status=204)
