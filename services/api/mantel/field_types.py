"""Validated value types that several features share."""

import datetime as dt
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, StringConstraints
from pydantic_core import PydanticCustomError

MIN_YEAR = 1900
MAX_YEAR = 2200
# PostgreSQL cannot store NUL in text or jsonb.
WITHOUT_NUL = r"^[^\x00]*$"


def validate_year(value: dt.date) -> dt.date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise PydanticCustomError("year_out_of_range", "year must be between 1900 and 2200")
    return value


Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120, pattern=WITHOUT_NUL)
]
Line = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=300, pattern=WITHOUT_NUL)
]
LongText = Annotated[str, StringConstraints(max_length=20_000, pattern=WITHOUT_NUL)]
HexColor = Annotated[str, StringConstraints(to_lower=True, pattern=r"^#[0-9a-fA-F]{6}$")]
Date = Annotated[dt.date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year)]
