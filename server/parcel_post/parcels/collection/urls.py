from django.urls import path

from parcel_post.parcels.collection import views

urlpatterns = [
    path("collect", views.CollectView.as_view()),
    path("parcels/<uuid:id>/resend-code", views.ResendCodeView.as_view()),
]
