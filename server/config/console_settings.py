"""Theme of the operations console."""

LOGO_URL = "/static/core/logo.svg"
SHADE_NAMES = ["50", "100", "200", "300", "400", "500", "600", "700", "800", "900", "950"]
PRIMARY_SHADES = (
    "#F0F9F5 #E1F1EA #BFE5D7 #8FD9BE #52D1A5 #14906E #0B6B51 #0A5C46 #0A4F3D #0E2F26 #04241A"
)
BASE_SHADES = (
    "#F3F6F5 #E7EDEA #DCE4E1 #C2CEC9 #9AABA4 #66766F #586862 #3A4944 #1F2B27 #151E1B #0A100E"
)

UNFOLD = {
    "SITE_TITLE": "Parcel Post Operations",
    "SITE_HEADER": "Parcel Post",
    "SITE_SUBHEADER": "Operations",
    "SITE_URL": None,
    "SITE_ICON": LOGO_URL,
    "SITE_FAVICONS": [{"rel": "icon", "type": "image/svg+xml", "href": LOGO_URL}],
    "STYLES": ["/static/console/console.css"],
    "BORDER_RADIUS": "10px",
    "COLORS": {
        "primary": dict(zip(SHADE_NAMES, PRIMARY_SHADES.split(), strict=True)),
        "base": dict(zip(SHADE_NAMES, BASE_SHADES.split(), strict=True)),
    },
    "DASHBOARD_CALLBACK": "parcel_post.console.dashboard.add_work_queues",
    "SIDEBAR": {"navigation": "parcel_post.console.navigation.build_navigation"},
}
