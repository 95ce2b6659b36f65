from typing import Any

from django.http import HttpRequest
from django.urls import reverse

# Each link is a title, a Material Symbols icon and the model whose list it opens.
LINKS_BY_SECTION = {
    "Partners": [
        ("Applications", "fact_check", "applications.application"),
        ("Stations", "storefront", "stations.station"),
    ],
    "Dispatch": [
        ("Pickups", "moped", "parcels.pickup"),
        ("Riders", "sports_motorsports", "dispatch.rider"),
        ("Parcels", "package_2", "parcels.parcel"),
        ("Inbound parcels", "move_to_inbox", "parcels.inboundparcel"),
        ("Unknown parcels", "help", "parcels.unknownparcelreport"),
        ("Outbox messages", "sms_failed", "notifications.outboxmessage"),
    ],
    "Finance": [
        ("Withdrawals", "payments", "wallet.withdrawal"),
        ("Bank accounts", "account_balance", "wallet.bankaccount"),
        ("Payout batches", "download", "wallet.payoutbatch"),
        ("Customer payments", "point_of_sale", "console.customerpayments"),
    ],
    "Set-up": [
        ("Tariffs", "sell", "parcels.tariff"),
        ("Insurance limit", "verified_user", "parcels.insurancepolicy"),
        ("Couriers", "local_shipping", "dispatch.courier"),
        ("Platform keys", "key", "dispatch.platformkey"),
        ("Users", "group", "accounts.user"),
    ],
}


def can_view_model(request: HttpRequest, model_label: str) -> bool:
    return request.user.has_perm(model_label.replace(".", ".view_"))


def get_list_url(model_label: str) -> str:
    return reverse(f"admin:{model_label.replace('.', '_')}_changelist")


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    home = {"title": "Needs attention", "icon": "notifications", "link": reverse("admin:index")}
    sections: list[dict[str, Any]] = [{"items": [home]}]
    for section_title, links in LINKS_BY_SECTION.items():
        items = [
            {"title": title, "icon": icon, "link": get_list_url(model_label)}
            for title, icon, model_label in links
            if can_view_model(request, model_label)
        ]
        if items:
            sections.append({"title": section_title, "items": items})
    return sections
