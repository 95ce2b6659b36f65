from django.urls import path

from parcel_post.parcels.hand_off import views

urlpatterns = [
    path("pickups/current", views.CurrentPickupView.as_view()),
    path("pickups/<uuid:id>/scan", views.ScanParcelView.as_view()),
    path("pickups/<uuid:id>/undo-scan", views.UndoScanView.as_view()),
    path("pickups/<uuid:id>/finish", views.FinishPickupView.as_view()),
]
