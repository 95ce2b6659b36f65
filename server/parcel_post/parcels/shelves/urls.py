from django.urls import path

from parcel_post.parcels.shelves import views

urlpatterns = [
    path("shelves", views.ShelfListView.as_view()),
    path("stored-parcels", views.StoredParcelListView.as_view()),
    path("parcels/<uuid:id>/shelf", views.ParcelShelfView.as_view()),
]
