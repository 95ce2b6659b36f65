from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("parcel_post.parcels.urls")),
    path("", include("parcel_post.wallet.urls")),
    path("", include("parcel_post.stations.urls")),
    path("", include("parcel_post.places.urls")),
    path("", include("parcel_post.accounts.urls")),
    path("", include("parcel_post.applications.urls")),
    path("", include("parcel_post.dispatch.urls")),
    path("", include("parcel_post.core.urls")),
    path("console/", admin.site.urls),
]

handler404 = "parcel_post.core.views.handle_not_found"
handler500 = "parcel_post.core.views.handle_server_error"
