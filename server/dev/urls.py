from django.urls import path

from config import urls as production
from dev import views

urlpatterns = [
    *production.urlpatterns,
    path("dev/logins", views.LoginListView.as_view()),
    path("dev/messages", views.MessageListView.as_view()),
    path("dev/applications/decision", views.ApplicationDecisionView.as_view()),
    path("dev/parcels/<uuid:id>/backdate", views.BackdateParcelView.as_view()),
    path("dev/stations", views.StationListView.as_view()),
    path("dev/stations/<uuid:id>/deactivate", views.DeactivateStationView.as_view()),
    path("dev/stations/<uuid:id>/inbound-parcels", views.InboundParcelListView.as_view()),
    path("dev/stations/<uuid:id>/labels", views.LabelListView.as_view()),
    path("dev/stations/<uuid:id>/pickup", views.SchedulePickupView.as_view()),
    path("dev/stations/<uuid:id>/payout", views.PayoutView.as_view()),
]

handler404 = production.handler404
handler500 = production.handler500
