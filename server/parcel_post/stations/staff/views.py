from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.one_time_codes import VERIFICATION_ERRORS
from parcel_post.accounts.serializers import CodeCooldownSerializer, UserSerializer
from parcel_post.core.errors import RateLimitError
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input, serialize_item, serialize_list
from parcel_post.stations.errors import StaffNotFoundError, StaffUnavailableError
from parcel_post.stations.permissions import IsStationOwnerOrReadOnly, get_station
from parcel_post.stations.staff import services
from parcel_post.stations.staff.serializers import StaffMemberSerializer, StaffPhoneSerializer


class StaffListView(APIView):
    permission_classes = [IsStationOwnerOrReadOnly]

    @extend_schema(operation_id="listStaff", responses=UserSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the station's owner, then its staff."""
        operators = get_station(request).operators.order_by("role", "display_name")
        return Response(serialize_list(UserSerializer, operators))

    @extend_schema(
        operation_id="addStaffMember",
        request=StaffMemberSerializer,
        responses={
            201: UserSerializer,
            **describe_errors(*VERIFICATION_ERRORS, StaffUnavailableError),
        },
    )
    def post(self, request: Request) -> Response:
        """Add a staff member. Only the owner may."""
        member = services.add_staff_member(
            station_id=get_station(request).pk, **parse_input(StaffMemberSerializer, request.data)
        )
        return Response(serialize_item(UserSerializer, member), status=201)


class StaffCodeView(APIView):
    permission_classes = [IsStationOwnerOrReadOnly]

    @extend_schema(
        operation_id="requestStaffCode",
        request=StaffPhoneSerializer,
        responses={
            200: CodeCooldownSerializer,
            **describe_errors(StaffUnavailableError, RateLimitError),
        },
    )
    def post(self, request: Request) -> Response:
        """Send a one-time code to the phone of a new staff member. Only the owner may."""
        cooldown_seconds = services.request_staff_code(
            station_id=get_station(request).pk, **parse_input(StaffPhoneSerializer, request.data)
        )
        return Response({"cooldown_seconds": cooldown_seconds})


class StaffMemberView(APIView):
    permission_classes = [IsStationOwnerOrReadOnly]

    @extend_schema(
        operation_id="removeStaffMember",
        responses={204: None, **describe_errors(StaffNotFoundError)},
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Remove a staff member and end their sessions. Only the owner may."""
        services.remove_staff_member(station_id=get_station(request).pk, user_id=id)
        return Response(status=204)
