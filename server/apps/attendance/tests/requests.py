"""API requests that `user` sends while the server's clock is at `instant`."""

import time_machine

from tests.clients import create_client

AT_OFFICE = {"lat": 32.9, "lng": -96.95, "accuracyM": 10}


def send_get(user, instant, path):
    with time_machine.travel(instant, tick=False):
        return create_client(user).get(path)


def send_post(user, instant, path, body=None):
    with time_machine.travel(instant, tick=False):
        return create_client(user).post(path, body)


def send_patch(user, instant, path, body):
    with time_machine.travel(instant, tick=False):
        return create_client(user).patch(path, body)


def post_check_in(user, instant="2027-02-09T15:30Z", **position):
    return send_post(user, instant, "/attendance/check-in", {**AT_OFFICE, **position})


def post_check_out(user, instant="2027-02-10T00:30Z", **position):
    return send_post(user, instant, "/attendance/check-out", {**AT_OFFICE, **position})
