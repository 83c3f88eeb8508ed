"""Derives an entitlement from subscription records."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Executable, bindparam, select

from ringmark.clock import get_current_time
from ringmark.database import fetch_rows
from ringmark.stores.base import PREMIUM_STATUSES, EntitlementStatus, Plan
from ringmark.subscriptions.models import InstallLink, Subscription
from ringmark.subscriptions.reconciliation import recheck_subscription
from ringmark.subscriptions.schemas import Entitlement

NO_ENTITLEMENT = Entitlement(status=EntitlementStatus.NONE, plan=None, expires_at=None)


class SubscriptionSummary(NamedTuple):
    id: int
    status: EntitlementStatus
    plan: Plan
    current_period_end: datetime
    auto_renews: bool

    def is_premium(self, now: datetime) -> bool:
        return self.status in PREMIUM_STATUSES and self.current_period_end > now

    def is_renewal_due(self, now: datetime) -> bool:
        return self.status in PREMIUM_STATUSES and self.auto_renews and not self.is_premium(now)


SUMMARIES = select(*(getattr(Subscription, field) for field in SubscriptionSummary._fields)).where(
    Subscription.status != EntitlementStatus.NONE, Subscription.current_period_end.is_not(None)
)
SUMMARIES_BY_INSTALL = SUMMARIES.join(InstallLink).where(
    InstallLink.install_id == bindparam("install_id")
)
# App Review buys in the sandbox for free, so an e-mail never restores a sandbox subscription.
SUMMARIES_BY_EMAIL = SUMMARIES.where(
    Subscription.email == bindparam("email"), Subscription.is_sandbox.is_(False)
)


def get_entitlement(install_id: UUID) -> Entitlement:
    summary = find_best_subscription(SUMMARIES_BY_INSTALL, {"install_id": install_id})
    if summary is None:
        return NO_ENTITLEMENT
    is_premium = summary.is_premium(get_current_time())
    return Entitlement(
        status=summary.status if is_premium else EntitlementStatus.EXPIRED,
        plan=summary.plan,
        expires_at=summary.current_period_end,
    )


def has_restorable_subscription(email: str) -> bool:
    return bool(read_summaries(SUMMARIES_BY_EMAIL, {"email": email}))


def find_restorable_subscription(email: str) -> SubscriptionSummary | None:
    return find_best_subscription(SUMMARIES_BY_EMAIL, {"email": email})


def find_best_subscription(
    query: Executable, parameters: Mapping[str, Any]
) -> SubscriptionSummary | None:
    """Prefer a premium subscription, then the latest period end.

    A renewal must not look like a lapse: without a premium subscription, any that should have
    renewed by now is re-checked first, which can raise `StoreUnavailableError`.
    """
    now = get_current_time()
    summaries = read_summaries(query, parameters)
    due_summaries = [summary for summary in summaries if summary.is_renewal_due(now)]
    if due_summaries and not any(summary.is_premium(now) for summary in summaries):
        for summary in due_summaries:
            recheck_subscription(summary.id)
        summaries = read_summaries(query, parameters)
    return max(
        summaries,
        key=lambda summary: (summary.is_premium(now), summary.current_period_end),
        default=None,
    )


def read_summaries(
    query: Executable, parameters: Mapping[str, Any]
) -> Sequence[SubscriptionSummary]:
    return [SubscriptionSummary(*row) for row in fetch_rows(query, parameters)]
