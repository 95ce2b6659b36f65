from parcel_post.stations.models import Station


class CustomerPayments(Station):
    """Gives Finance's report of customer payments its own console page and permission."""

    class Meta:
        proxy = True
        default_permissions = ["view"]
        verbose_name = verbose_name_plural = "customer payments"
