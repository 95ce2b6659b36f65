from django.urls import path

from parcel_post.parcels.booking import views

urlpatterns = [
    path("quotes", views.QuoteView.as_view()),
    path("parcels", views.ParcelListAndBookingView.as_view()),
    path("parcels/<uuid:id>/cancel", views.CancelParcelView.as_view()),
]
