from django.urls import path

from parcel_post.dispatch.platform_api import views

urlpatterns = [
    path("inbound-parcels", views.InboundParcelView.as_view()),
    path("deliveries", views.DeliveryView.as_view()),
]
