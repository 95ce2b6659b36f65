from django.urls import include, path

urlpatterns = [
    path("", include("parcel_post.dispatch.rider_page.urls")),
    path("platform/", include("parcel_post.dispatch.platform_api.urls")),
]
