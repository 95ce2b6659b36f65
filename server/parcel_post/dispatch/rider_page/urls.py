from django.urls import path

from parcel_post.dispatch.rider_page import views

urlpatterns = [path("rider", views.show_rider_page, name="rider-page")]
