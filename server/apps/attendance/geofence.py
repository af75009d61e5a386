from dataclasses import dataclass
from math import asin, cos, radians, sin, sqrt

from apps.attendance.errors import LowAccuracyError, MockedLocationError, OutsideRadiusError
from apps.companies.models import Office

EARTH_RADIUS_M = 6_371_000
MAX_ACCURACY_M = 100


@dataclass(frozen=True)
class Position:
    lat: float
    lng: float
    accuracy_m: float | None = None
    mocked: bool | None = None


def calculate_distance_m(office: Office, position: Position) -> float:
    """Return the haversine distance between `office` and `position`."""
    office_lat, position_lat = radians(office.lat), radians(position.lat)
    lng_difference = radians(position.lng - office.lng)
    haversine = (
        sin((position_lat - office_lat) / 2) ** 2
        + cos(office_lat) * cos(position_lat) * sin(lng_difference / 2) ** 2
    )
    # Rounding can push the haversine of antipodal points above 1.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def validate_position(position: Position) -> None:
    if position.mocked:
        raise MockedLocationError
    if position.accuracy_m is None or not 0 < position.accuracy_m <= MAX_ACCURACY_M:
        raise LowAccuracyError


def validate_distance(office: Office, position: Position) -> None:
    distance_m = calculate_distance_m(office, position)
    if distance_m > office.radius_m:
        # A refused distance must not round down to the radius.
        reported_distance_m = max(round(distance_m), office.radius_m + 1)
        raise OutsideRadiusError(
            f"You're {reported_distance_m:,} m from the office",
            context={
                "distanceM": reported_distance_m,
                "radiusM": office.radius_m,
                "officeName": office.name,
            },
        )
