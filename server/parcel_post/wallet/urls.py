from django.urls import include, path

from parcel_post.wallet import views

urlpatterns = [
    path("wallet", views.WalletView.as_view()),
    path("earnings", views.EarningListView.as_view()),
    path("earnings/chart", views.EarningChartView.as_view()),
    path("", include("parcel_post.wallet.bank_accounts.urls")),
    path("", include("parcel_post.wallet.withdrawals.urls")),
]
