from django.urls import path

from parcel_post.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
