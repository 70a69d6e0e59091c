"""Routes events to the sockets of one worker process."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from winchline.accounts.access_tokens import AccessClaims
from winchline.core.errors import ServiceUnavailableError
from winchline.core.events import EventEnvelope, UserAccess
from winchline.realtime.rules import CloseCode
from winchline.realtime.subscriber import Subscriber

SubscriberIndex = dict[UUID, set[Subscriber]]


def _remove_from_index(index: SubscriberIndex, key: UUID, subscriber: Subscriber) -> None:
    index[key].remove(subscriber)
    if not index[key]:
        del index[key]


class EventHub:
    def __init__(self) -> None:
        self._subscribers_by_user: SubscriberIndex = {}
        self._subscribers_by_company: SubscriberIndex = {}
        self._is_open = False

    def open(self) -> None:
        self._is_open = True

    def close(self) -> None:
        """Close every socket, because events and changes of access can now be missed."""
        self._is_open = False
        for subscribers in self._subscribers_by_user.values():
            for subscriber in subscribers:
                subscriber.close(CloseCode.TRY_AGAIN)

    @contextmanager
    def subscribe(self, claims: AccessClaims) -> Iterator[Subscriber]:
        """Until set_access is called, the subscriber receives only changes to its own user."""
        if not self._is_open:
            raise ServiceUnavailableError("the event listener is not connected")
        subscriber = Subscriber(claims)
        self._subscribers_by_user.setdefault(claims.user_id, set()).add(subscriber)
        try:
            yield subscriber
        finally:
            self.set_access(subscriber, None)
            _remove_from_index(self._subscribers_by_user, claims.user_id, subscriber)

    def set_access(self, subscriber: Subscriber, access: UserAccess | None) -> None:
        if subscriber.access and (former_company_id := subscriber.access.company_id):
            _remove_from_index(self._subscribers_by_company, former_company_id, subscriber)
        subscriber.access = access
        if access and access.company_id:
            self._subscribers_by_company.setdefault(access.company_id, set()).add(subscriber)

    def dispatch_event(self, envelope: EventEnvelope) -> None:
        message = envelope.event.model_dump_json(by_alias=True)
        recipients = self._find_recipients(envelope)
        if envelope.user_access is not None:
            changed_subscribers = self._subscribers_by_user.get(envelope.event.id, set())
            recipients -= changed_subscribers
            for subscriber in changed_subscribers:
                self._apply_user_change(subscriber, envelope.user_access, message)
        for subscriber in recipients:
            subscriber.enqueue_message(message)

    def _find_recipients(self, envelope: EventEnvelope) -> set[Subscriber]:
        recipients = {
            subscriber
            for user_id in envelope.user_ids
            for subscriber in self._subscribers_by_user.get(user_id, ())
            if subscriber.role is not None
        }
        if envelope.company_id is not None:
            recipients.update(
                subscriber
                for subscriber in self._subscribers_by_company.get(envelope.company_id, ())
                if subscriber.role in envelope.roles
            )
        return recipients

    def _apply_user_change(self, subscriber: Subscriber, access: UserAccess, message: str) -> None:
        if access.auth_subject != subscriber.claims.auth_subject:
            subscriber.close(CloseCode.UNAUTHORIZED)
            return
        subscriber.enqueue_message(message)
        if subscriber.role is not None and access.role is None:
            subscriber.close(CloseCode.DEACTIVATED)
        self.set_access(subscriber, access)
