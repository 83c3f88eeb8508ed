import logging

import pytest

from ringmark.restore.models import RestoreCode
from tests.support.api_client import (
    EMAIL,
    INSTALL_ID,
    NO_ENTITLEMENT,
    OTHER_INSTALL_ID,
    get_error,
)
from tests.support.concurrency import run_concurrently
from tests.support.databases import read_rows
from tests.support.stubs import get_time_in

INVALID_CODE_ERROR = (403, "invalid_restore_code")
UNKNOWN_EMAIL = "unknown@example.com"


@pytest.fixture
def code(api, mailer):
    api.subscribe()
    api.request_code()
    return mailer.get_latest_code()


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_code_links_second_install(api, code):
    response = api.redeem_code(code, EMAIL.upper())

    assert (response.status_code, response.json["status"]) == (200, "active")
    assert [api.get_status(INSTALL_ID), api.get_status(OTHER_INSTALL_ID)] == ["active", "active"]


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_responses_are_same_for_every_email(api, email):
    api.subscribe()

    responses = [api.request_code(email) for _ in range(6)]

    assert [(r.status_code, r.json) for r in responses[:5]] == [(202, NO_ENTITLEMENT)] * 5
    assert get_error(responses[5]) == (429, "rate_limited")


def test_wrong_code_looks_like_unknown_email(api, wrong_code):
    api.request_code(UNKNOWN_EMAIL)

    assert api.redeem_code(wrong_code).json == api.redeem_code(wrong_code, UNKNOWN_EMAIL).json


def test_only_subscriber_is_mailed(api, mailer):
    api.subscribe()
    api.start_checkout(OTHER_INSTALL_ID, "unpaid@example.com")

    for email in (UNKNOWN_EMAIL, "unpaid@example.com", EMAIL):
        api.request_code(email)

    assert [message.recipients for message in mailer.messages] == [[EMAIL]]


def test_sandbox_subscription_is_not_mailed(api, mailer):
    api.subscribe(is_sandbox=True)

    api.request_code()

    assert mailer.messages == []


def test_mail_is_retried(api, mailer):
    api.subscribe()
    mailer.remaining_failure_count = 2

    api.request_code()

    assert len(mailer.messages) == 1


def test_code_is_single_use(api, code):
    responses = run_concurrently(lambda _: api.redeem_code(code), 4)

    assert sorted(response.status_code for response in responses) == [200, 403, 403, 403]


def test_code_expires_after_ten_minutes(api, code, time_machine):
    time_machine.move_to(get_time_in(minutes=10, seconds=1))

    assert get_error(api.redeem_code(code)) == INVALID_CODE_ERROR


def test_code_is_bound_to_its_email(api, code):
    api.subscribe("other", OTHER_INSTALL_ID, "other@example.com")

    assert get_error(api.redeem_code(code, "other@example.com")) == INVALID_CODE_ERROR


def test_resend_replaces_code(api, monkeypatch):
    random_values = iter([7, 8])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    api.subscribe()
    api.request_code()
    api.request_code()

    assert [api.redeem_code(code).status_code for code in ("000007", "000008")] == [403, 200]


@pytest.mark.parametrize(("failure_count", "expected_status_code"), [(4, 200), (5, 403)])
def test_code_allows_five_attempts(api, code, wrong_code, failure_count, expected_status_code):
    for _ in range(failure_count):
        api.redeem_code(wrong_code)

    assert api.redeem_code(code).status_code == expected_status_code


def test_concurrent_guesses_get_five_attempts_in_all(api, code, wrong_code, monkeypatch):
    compared_codes = []
    monkeypatch.setattr(
        "ringmark.restore.codes.is_matching_code",
        lambda _record, _email, guess: compared_codes.append(guess),
    )

    responses = run_concurrently(lambda _: api.redeem_code(wrong_code), 12)

    assert {get_error(response) for response in responses} == {INVALID_CODE_ERROR}
    assert len(compared_codes) == 5


def test_daily_cap_resets_after_a_day(api, time_machine):
    for _ in range(5):
        api.request_code()
    time_machine.move_to(get_time_in(days=1, seconds=1))

    assert api.request_code().status_code == 202


def test_store_outage_does_not_use_up_code(api, store, mailer, time_machine):
    api.subscribe()
    time_machine.move_to(get_time_in(days=31))
    store.update_subscription(current_period_end=get_time_in(days=29))
    api.request_code()
    store.is_available = False
    assert api.redeem_code(mailer.get_latest_code()).status_code == 503

    store.is_available = True

    assert api.redeem_code(mailer.get_latest_code()).json["status"] == "active"


def test_code_without_install_id_is_rejected(api, code):
    assert get_error(api.post("/restore", email=EMAIL, code=code)) == (422, "validation_failed")


def test_table_holds_neither_email_nor_code(app, code):
    [record] = read_rows(app, RestoreCode)

    assert not {EMAIL, code} & {record.email_digest, record.code_digest}


def test_logs_hold_no_email_or_install_id(api, mailer, caplog):
    caplog.set_level(logging.INFO)
    api.subscribe()
    mailer.remaining_failure_count = 1
    api.request_code()
    api.redeem_code(mailer.get_latest_code())

    assert "send_restore_code" in caplog.text
    assert not any(secret in caplog.text for secret in (EMAIL, INSTALL_ID, OTHER_INSTALL_ID))
