from django.urls import include, path

from parcel_post.parcels import views

urlpatterns = [
    path("parcels/counts", views.ParcelCountsView.as_view()),
    path("parcels/<uuid:id>", views.ParcelDetailView.as_view()),
    path("sender", views.SenderView.as_view()),
    path("", include("parcel_post.parcels.booking.urls")),
    path("", include("parcel_post.parcels.receiving.urls")),
    path("", include("parcel_post.parcels.shelves.urls")),
    path("", include("parcel_post.parcels.collection.urls")),
    path("", include("parcel_post.parcels.hand_off.urls")),
    path("", include("parcel_post.parcels.day_summary.urls")),
]
