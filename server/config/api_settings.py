"""Settings of Django REST framework and of the OpenAPI generator."""

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "parcel_post.accounts.authentication.DigestTokenAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["parcel_post.stations.permissions.IsStationOperator"],
    "DEFAULT_PARSER_CLASSES": ["parcel_post.core.parsers.StrictCamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["djangorestframework_camel_case.render.CamelCaseJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "parcel_post.core.exception_handler.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Parcel Post API",
    "DESCRIPTION": "Amounts are integer kobo. Every error has the `Error` schema.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ApplicationStatus": "parcel_post.applications.models.ApplicationStatus",
        "Direction": "parcel_post.parcels.models.Direction",
        "EarningKind": "parcel_post.wallet.models.EarningKind",
        "EarningState": "parcel_post.wallet.models.EarningState",
        "HolderCheck": "parcel_post.wallet.models.HolderCheck",
        "KitStatus": "parcel_post.stations.models.KitStatus",
        "ParcelStatus": "parcel_post.parcels.models.ParcelStatus",
        "PickupStatus": "parcel_post.parcels.models.PickupStatus",
        "Role": "parcel_post.accounts.models.Role",
        "ShopType": "parcel_post.applications.models.ShopType",
        "SizeBand": "parcel_post.parcels.models.SizeBand",
        "StateCode": "parcel_post.places.states.STATE_CHOICES",
        "UploadKind": "parcel_post.applications.models.UploadKind",
        "WithdrawalState": "parcel_post.wallet.models.WithdrawalState",
        "Zone": "parcel_post.parcels.models.Zone",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "parcel_post.core.openapi.add_common_errors",
        "parcel_post.live.openapi.add_socket_messages",
    ],
}
