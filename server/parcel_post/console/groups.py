"""The console's permission groups. Every `migrate` resets them to these lists."""

from django.contrib.auth.models import Group, Permission

PERMISSIONS_BY_GROUP = {
    "Reviewers": [
        "view_application",
        "change_application",
        "view_upload",
        "view_station",
        "change_station",
    ],
    "Dispatchers": [
        "view_station",
        "view_rider",
        "add_rider",
        "change_rider",
        "view_pickup",
        "change_pickup",
        "view_parcel",
        "change_parcel",
        "view_parcelevent",
        "view_inboundparcel",
        "add_inboundparcel",
        "view_unknownparcelreport",
        "change_unknownparcelreport",
        "view_tariff",
        "change_tariff",
        "view_insurancepolicy",
        "change_insurancepolicy",
        "view_courier",
        "add_courier",
        "change_courier",
        "view_platformkey",
        "add_platformkey",
        "change_platformkey",
        "view_outboxmessage",
        "delete_outboxmessage",
    ],
    "Finance": [
        "view_station",
        "view_bankaccount",
        "change_bankaccount",
        "view_withdrawal",
        "change_withdrawal",
        "view_payoutbatch",
        "view_customerpayments",
    ],
}


def sync_groups(**signal_arguments: object) -> None:
    for group_name, codenames in PERMISSIONS_BY_GROUP.items():
        group, _ = Group.objects.get_or_create(name=group_name)
        group.permissions.set(Permission.objects.filter(codename__in=codenames))
