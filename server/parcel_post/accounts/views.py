from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from parcel_post.accounts import services
from parcel_post.accounts.authentication import get_auth_token
from parcel_post.accounts.errors import AccountDisabledError
from parcel_post.accounts.one_time_codes import VERIFICATION_ERRORS
from parcel_post.accounts.serializers import (
    CodeCooldownSerializer,
    IdentifierSerializer,
    SessionSerializer,
    SignInSerializer,
)
from parcel_post.core.errors import RateLimitError
from parcel_post.core.openapi import describe_errors
from parcel_post.core.serializers import parse_input, serialize_item
from parcel_post.core.views import PublicView


class RequestCodeView(PublicView):
    @extend_schema(
        operation_id="requestSignInCode",
        request=IdentifierSerializer,
        responses={200: CodeCooldownSerializer, **describe_errors(RateLimitError)},
    )
    def post(self, request: Request) -> Response:
        """Send a sign-in code. The response is the same for known and unknown identifiers."""
        cooldown_seconds = services.request_sign_in_code(
            client_address=request.META["REMOTE_ADDR"],
            **parse_input(IdentifierSerializer, request.data),
        )
        return Response({"cooldown_seconds": cooldown_seconds})


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="signIn",
        request=SignInSerializer,
        responses={
            200: SessionSerializer,
            **describe_errors(*VERIFICATION_ERRORS, AccountDisabledError),
        },
    )
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for a session token."""
        session = services.sign_in(**parse_input(SignInSerializer, request.data))
        return Response(serialize_item(SessionSerializer, session))


class SignOutView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revoke the token of this request."""
        services.revoke_token(auth_token=get_auth_token(request))
        return Response(status=204)
