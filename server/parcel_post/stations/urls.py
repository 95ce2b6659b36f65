from django.urls import include, path

from parcel_post.stations import views

urlpatterns = [
    path("me", views.ProfileView.as_view()),
    path("station/opening-hours", views.OpeningHoursView.as_view()),
    path("stations/suggest", views.PartnerStationSuggestionsView.as_view()),
    path("", include("parcel_post.stations.staff.urls")),
]
