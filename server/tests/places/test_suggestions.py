import pytest


@pytest.fixture
def suggest_places(owner_client):
    return lambda text: owner_client.get("/places/suggest", {"q": text}).json()


@pytest.fixture
def suggest_addresses(suggest_places):
    return lambda text: [place["address"] for place in suggest_places(text)]


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("14 Commercial Avenue, Yab", "14 Commercial Avenue, Yaba, Lagos"),
        ("14 commercial avenue yaba lagos", "14 commercial avenue, Yaba, Lagos"),
        ("5 Allen Avenue, IKEJA, Lagos State, Nigeria.", "5 Allen Avenue, Ikeja, Lagos"),
        ("5 Allen Avenue, Ikeja,", "5 Allen Avenue, Ikeja, Lagos"),
        ("5 Allen Avenue, Ikeja, La", "5 Allen Avenue, Ikeja, Lagos"),
        ("3 Adeola Odeku, Victoria Island", "3 Adeola Odeku, Victoria Island, Lagos"),
        ("Area 11, Garki, FCT", "Area 11, Garki, Abuja"),
        ("Plot 5, Wuse Zone 4, Abuja", "Plot 5, Wuse Zone 4, Abuja"),
        ("45 Aba Road, Port-Harcourt, Rivers State", "45 Aba Road, Port Harcourt, Rivers"),
        ("Ring Road, Ìbàdàn, Ọ̀yọ́", "Ring Road, Ibadan, Oyo"),
        ("10 Sapele Road, Benin", "10 Sapele Road, Benin City, Edo"),
        ("Oron Road, Uyo, Akwa-Ibom State", "Oron Road, Uyo, Akwa Ibom"),
        ("Opp. First Bank, Sabon Gari, Zaria", "Opp. First Bank, Sabon Gari, Zaria, Kaduna"),
        ("Surulere", "Surulere, Lagos"),
        ("Surulere, Oyo State", "Surulere, Oyo"),
        ("12 Gana Street, Maitama", "12 Gana Street, Maitama, Abuja"),
        ("Magodo", "Magodo, Lagos"),
        ("Gbagada", "Gbagada, Lagos"),
    ],
)
def test_first_suggestion_completes_locality_and_keeps_street(
    suggest_addresses, text, expected_address
):
    assert suggest_addresses(text)[0] == expected_address


@pytest.mark.parametrize(
    ("text", "expected_state_code"),
    [
        ("Sango Ota", "OG"),
        ("Ado Ekiti", "EK"),
        ("5 Allen Avenue, Ikeja, Lagos 100271", "LA"),
        ("Area 11, Garki, F.C.T.", "FC"),
        ("Marian Road, Calabar, Cross Rivers State", "CR"),
        ("Jos Road, Lafia, Nassarawa State", "NA"),
        ("9 Aba Road, Portharcourt", "RI"),
        ("9 Aba Road, PH", "RI"),
        ("2 Adeola Odeku, V.I.", "LA"),
        ("5 Allen Avenue, Ikeja-Lagos", "LA"),
    ],
)
def test_common_spelling_finds_its_state(suggest_places, text, expected_state_code):
    assert [place["stateCode"] for place in suggest_places(text)[:1]] == [expected_state_code]


@pytest.mark.parametrize(
    ("text", "expected_state"),
    [
        ("7 Aminu Kano Crescent, Wuse 2", "Abuja"),
        ("7 Aminu Kano Crescent, Wuse II", "Abuja"),
        ("12 Admiralty Way, Lekki Phase 1", "Lagos"),
    ],
)
def test_numbered_district_keeps_its_number(suggest_addresses, text, expected_state):
    assert f"{text}, {expected_state}" in suggest_addresses(text)


def test_no_address_is_suggested_twice(suggest_addresses):
    addresses = suggest_addresses("14 Commercial Avenue, Yaba, Lagos")

    assert len(addresses) == len(set(addresses))


def test_suggestion_has_coordinates_of_its_locality(suggest_places):
    place = suggest_places("45 Aba Road, Port Harcourt")[0]

    assert (place["lat"], place["lon"]) == pytest.approx((4.8, 7.0), abs=0.1)


def test_short_prefix_gives_at_most_five_suggestions(suggest_places):
    assert len(suggest_places("Ik")) == 5


@pytest.mark.parametrize("text", ["", " , ", "Y", "14", "Zzyzx Qqq"])
def test_text_without_locality_gives_no_suggestion(suggest_places, text):
    assert suggest_places(text) == []
