from django.urls import path

from parcel_post.wallet.withdrawals import views

urlpatterns = [path("withdrawals", views.WithdrawalListView.as_view())]
