from django.urls import path

from parcel_post.stations.staff import views

urlpatterns = [
    path("staff", views.StaffListView.as_view()),
    path("staff/request-code", views.StaffCodeView.as_view()),
    path("staff/<uuid:id>", views.StaffMemberView.as_view()),
]
