from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from parcel_post.accounts.authentication import get_user
from parcel_post.core.openapi import describe_errors
from parcel_post.core.pagination import NewestFirstPagination
from parcel_post.core.serializers import parse_input, serialize_item
from parcel_post.stations.permissions import get_station
from parcel_post.wallet import errors
from parcel_post.wallet.models import Withdrawal
from parcel_post.wallet.withdrawals import services
from parcel_post.wallet.withdrawals.serializers import NewWithdrawalSerializer, WithdrawalSerializer


class WithdrawalPagination(NewestFirstPagination):
    ordering = ("-requested_at", "-id")


@extend_schema_view(
    get=extend_schema(
        operation_id="listWithdrawals", description="List the station's withdrawals, newest first."
    )
)
class WithdrawalListView(ListAPIView[Withdrawal]):
    serializer_class = WithdrawalSerializer
    pagination_class = WithdrawalPagination

    def get_queryset(self) -> QuerySet[Withdrawal]:
        return get_station(self.request).withdrawals.all()

    @extend_schema(
        operation_id="requestWithdrawal",
        request=NewWithdrawalSerializer,
        responses={
            201: WithdrawalSerializer,
            **describe_errors(
                errors.BelowMinimumError,
                errors.BankAccountRequiredError,
                errors.BankAccountUnverifiedError,
                errors.WithdrawalInProgressError,
                errors.InsufficientBalanceError,
                errors.WithdrawalIdConflictError,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """Request a withdrawal to the saved account. The same `id` returns the same withdrawal."""
        withdrawal = services.request_withdrawal(
            station_id=get_station(request).pk,
            actor=get_user(request),
            **parse_input(NewWithdrawalSerializer, request.data),
        )
        return Response(serialize_item(WithdrawalSerializer, withdrawal), status=201)
