import pytest

from apps.attendance.tests.requests import post_check_in, post_check_out


def test_check_in_at_99_m_is_accepted(dallas_user):
    assert post_check_in(dallas_user, lat=32.90089).status_code == 201


@pytest.mark.parametrize(
    ("lat", "expected_distance_m"), [(32.900902, 101), (32.90091, 101), (32.9045, 500)]
)
def test_check_in_outside_radius_returns_distance(dallas_user, lat, expected_distance_m):
    response = post_check_in(dallas_user, lat=lat)

    assert (response.status_code, response.json()["code"]) == (400, "outside_radius")
    assert response.json()["context"]["distanceM"] == expected_distance_m


def test_distance_scales_longitude_by_latitude(dallas_user):
    assert post_check_in(dallas_user, lng=-96.94).json()["context"]["distanceM"] == 934


def test_accuracy_of_100_m_is_accepted(dallas_user):
    assert post_check_in(dallas_user, accuracyM=100).status_code == 201


@pytest.mark.parametrize("accuracy_m", [100.1, 0, -1, None])
def test_low_accuracy_is_refused(dallas_user, accuracy_m):
    response = post_check_in(dallas_user, accuracyM=accuracy_m)

    assert response.json() == {"code": "low_accuracy", "detail": "Move to open sky and retry"}


def test_missing_accuracy_is_refused(dallas_user, recruiter_client):
    response = recruiter_client.post("/attendance/check-in", {"lat": 32.9, "lng": -96.95})

    assert response.json()["code"] == "low_accuracy"


def test_mocked_position_is_refused(dallas_user):
    assert post_check_in(dallas_user, mocked=True).json()["code"] == "mocked_location"


@pytest.mark.parametrize("lat", [90.1, "NaN", "Infinity", None])
def test_invalid_latitude_is_refused(dallas_user, lat):
    assert list(post_check_in(dallas_user, lat=lat).json()["fields"]) == ["lat"]


def test_check_out_outside_radius_stores_the_distance(dallas_user):
    post_check_in(dallas_user)

    row = post_check_out(dallas_user, lat=32.9045).json()

    assert (row["checkOutDistanceM"], row["isCheckOutOutsideRadius"]) == (500, True)
