from django.urls import path

from parcel_post.wallet.bank_accounts import views

urlpatterns = [
    path("banks", views.BankListView.as_view()),
    path("bank-account", views.BankAccountView.as_view()),
    path("bank-account/request-code", views.BankAccountCodeView.as_view()),
]
