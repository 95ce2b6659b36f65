from django.urls import path

from parcel_post.parcels.receiving import views

urlpatterns = [
    path("receive/scan", views.ReceiveScanView.as_view()),
    path("unknown-parcel-reports", views.UnknownParcelReportView.as_view()),
    path("inbound-parcels/count", views.InboundCountView.as_view()),
]
