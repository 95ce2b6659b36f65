from parcel_post.parcels.models import InsurancePolicy


def get_cover_limit() -> int:
    return InsurancePolicy.objects.get().cover_limit
