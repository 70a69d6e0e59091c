"""Each limit per IP address leaves room for 40 drivers behind one yard router."""

from datetime import timedelta
from uuid import UUID

from winchline.core.rate_limits import RateLimit, RateLimitSubjects

_QUARTER_HOUR = timedelta(minutes=15)
_HOUR = timedelta(hours=1)

# The tight limit includes the IP address, so that one stranger cannot lock a driver out.
LOGIN_FAILURES_PER_EMAIL_AND_ADDRESS = RateLimit("login_email_address", 10, _QUARTER_HOUR)
LOGIN_FAILURES_PER_EMAIL = RateLimit("login_email", 50, _QUARTER_HOUR)
LOGIN_FAILURES_PER_ADDRESS = RateLimit("login_address", 500, _QUARTER_HOUR)
PASSWORD_FAILURES_PER_USER = RateLimit("password_user", 10, _QUARTER_HOUR)
RESET_REQUESTS_PER_EMAIL = RateLimit("reset_request_email", 5, _HOUR)
RESET_REQUESTS_PER_ADDRESS = RateLimit("reset_request_address", 250, _HOUR)
RESET_FAILURES_PER_EMAIL = RateLimit("reset_code_email", 15, _HOUR)
RESET_FAILURES_PER_ADDRESS = RateLimit("reset_code_address", 250, _HOUR)
JOIN_FAILURES_PER_USER = RateLimit("join_user", 10, _QUARTER_HOUR)
JOIN_FAILURES_PER_ADDRESS = RateLimit("join_address", 500, _QUARTER_HOUR)


def get_login_subjects(email: str, address: str) -> RateLimitSubjects:
    return {
        LOGIN_FAILURES_PER_EMAIL_AND_ADDRESS: f"{email} {address}",
        LOGIN_FAILURES_PER_EMAIL: email,
        LOGIN_FAILURES_PER_ADDRESS: address,
    }


def get_password_change_subjects(user_id: UUID) -> RateLimitSubjects:
    return {PASSWORD_FAILURES_PER_USER: str(user_id)}


def get_reset_request_subjects(email: str, address: str) -> RateLimitSubjects:
    return {RESET_REQUESTS_PER_EMAIL: email, RESET_REQUESTS_PER_ADDRESS: address}


def get_reset_code_subjects(email: str, address: str) -> RateLimitSubjects:
    return {RESET_FAILURES_PER_EMAIL: email, RESET_FAILURES_PER_ADDRESS: address}


def get_join_subjects(user_id: UUID, address: str) -> RateLimitSubjects:
    return {JOIN_FAILURES_PER_USER: str(user_id), JOIN_FAILURES_PER_ADDRESS: address}
