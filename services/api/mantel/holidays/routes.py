import datetime as dt
from functools import lru_cache

import holidays
from flask import Blueprint

from mantel.field_types import MAX_YEAR, MIN_YEAR
from mantel.households.records import ALPHA_2_BY_COUNTRY
from mantel.openapi import ApiModel, declare_operation

blueprint = Blueprint("holidays", __name__, url_prefix="/api/holidays")


class Holiday(ApiModel):
    date: dt.date
    name: str


class HolidayList(ApiModel):
    holidays: list[Holiday]


@blueprint.get(f"/<country>/<int(min={MIN_YEAR}, max={MAX_YEAR}):year>")
@declare_operation("listHolidays", HolidayList)
def list_holidays(country: str, year: int) -> HolidayList:
    """Return the national public holidays of an alpha-3 country, or none if it is not supported."""
    alpha_2 = ALPHA_2_BY_COUNTRY.get(country.upper())
    return HolidayList(holidays=calculate_holidays(alpha_2, year) if alpha_2 else [])


@lru_cache(maxsize=1024)
def calculate_holidays(alpha_2: str, year: int) -> list[Holiday]:
    try:
        names_by_date = holidays.country_holidays(alpha_2, years=year, language="en_US")
    except NotImplementedError:
        return []
    return [Holiday(date=date, name=name) for date, name in sorted(names_by_date.items())]
