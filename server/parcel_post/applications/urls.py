from django.urls import include, path

from parcel_post.applications import views

urlpatterns = [
    path("application", views.ApplicationView.as_view()),
    path("application/submit", views.SubmitApplicationView.as_view()),
    path("", include("parcel_post.applications.uploads.urls")),
]
