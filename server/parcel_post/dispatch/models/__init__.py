from parcel_post.dispatch.models.courier import Courier, PlatformKey
from parcel_post.dispatch.models.rider import Rider

__all__ = ["Courier", "PlatformKey", "Rider"]
