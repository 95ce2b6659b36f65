from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from parcel_post.core.credentials import hash_token
from parcel_post.dispatch.rider_codes import derive_rider_code
from parcel_post.parcels.models import Pickup


@require_safe
@never_cache
def show_rider_page(request: HttpRequest) -> HttpResponse:
    link_token = request.GET.get("t", "")
    pickup = Pickup.objects.filter(rider_link_digest=hash_token(link_token), is_open=True).first()
    context = {"pickup": pickup, "code": derive_rider_code(link_token)} if pickup else {}
    response = render(request, "dispatch/rider_page.html", context, status=200 if pickup else 404)
    response["Referrer-Policy"] = "no-referrer"
    return response
