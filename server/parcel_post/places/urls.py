from django.urls import path

from parcel_post.places import views

urlpatterns = [
    path("places/suggest", views.PlaceSuggestionsView.as_view()),
    path("places/nearest", views.NearestPlaceView.as_view()),
]
