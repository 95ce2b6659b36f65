from django.urls import path

from parcel_post.parcels.day_summary import views

urlpatterns = [path("day-summary", views.DaySummaryView.as_view())]
