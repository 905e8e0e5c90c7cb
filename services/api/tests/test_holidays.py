import pytest


@pytest.mark.parametrize(
    ("country", "holiday"),
    [
        ("DEU", {"date": "2027-10-03", "name": "German Unity Day"}),
        ("fra", {"date": "2027-03-29", "name": "Easter Monday"}),
        ("GBR", {"date": "2027-12-25", "name": "Christmas Day"}),
    ],
)
def test_holidays_have_english_names(owner, country, holiday):
    assert holiday in owner.get(f"/api/holidays/{country}/2027").json["holidays"]


@pytest.mark.parametrize("path", ["ZZZ/2027", "DEU/2200"])
def test_unsupported_country_or_year_has_no_holidays(owner, path):
    assert owner.get(f"/api/holidays/{path}").json == {"holidays": []}
