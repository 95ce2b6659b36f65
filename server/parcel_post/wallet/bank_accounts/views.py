from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts.authentication import get_user
from parcel_post.accounts.one_time_codes import VERIFICATION_ERRORS
from parcel_post.accounts.serializers import CodeCooldownSerializer
from parcel_post.core.errors import RateLimitError
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input, serialize_item, serialize_list
from parcel_post.stations.permissions import IsStationOwnerOrReadOnly, get_station
from parcel_post.wallet.bank_accounts import selectors, services
from parcel_post.wallet.bank_accounts.banks import get_banks_by_code
from parcel_post.wallet.bank_accounts.serializers import (
    BankAccountChangeSerializer,
    BankAccountSerializer,
    BankDetailsSerializer,
    BankSerializer,
)
from parcel_post.wallet.errors import BankAccountNotFoundError


class BankListView(APIView):
    @extend_schema(operation_id="listBanks", responses=BankSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the banks that a withdrawal can be paid to."""
        return Response(serialize_list(BankSerializer, get_banks_by_code().values()))


class BankAccountView(APIView):
    permission_classes = [IsStationOwnerOrReadOnly]

    @extend_schema(
        operation_id="getBankAccount",
        responses={200: BankAccountSerializer, **describe_errors(BankAccountNotFoundError)},
    )
    def get(self, request: Request) -> Response:
        """Return the account that withdrawals are paid to."""
        account = selectors.find_current_account(station_id=get_station(request).pk)
        if account is None:
            raise BankAccountNotFoundError
        return Response(serialize_item(BankAccountSerializer, account))

    @extend_schema(
        operation_id="changeBankAccount",
        request=BankAccountChangeSerializer,
        responses={200: BankAccountSerializer, **describe_errors(*VERIFICATION_ERRORS)},
    )
    def put(self, request: Request) -> Response:
        """Replace the account, and compare its name with the shop's. Only the owner may."""
        account = services.change_bank_account(
            station_id=get_station(request).pk,
            owner=get_user(request),
            **parse_input(BankAccountChangeSerializer, request.data),
        )
        return Response(serialize_item(BankAccountSerializer, account))


class BankAccountCodeView(APIView):
    permission_classes = [IsStationOwnerOrReadOnly]

    @extend_schema(
        operation_id="requestBankAccountCode",
        request=BankDetailsSerializer,
        responses={200: CodeCooldownSerializer, **describe_errors(RateLimitError)},
    )
    def post(self, request: Request) -> Response:
        """Validate new bank details, and send the owner the code that confirms the change."""
        details = parse_input(BankDetailsSerializer, request.data)
        cooldown_seconds = services.request_bank_account_code(
            owner=get_user(request),
            bank_code=details["bank_code"],
            account_number=details["account_number"],
        )
        return Response({"cooldown_seconds": cooldown_seconds})
