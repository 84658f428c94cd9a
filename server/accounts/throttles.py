from django.conf import settings
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView


class FixedWindowThrottle(SimpleRateThrottle):
    """Counts requests by client address with the cache's atomic increment.

    The base class reads and rewrites a list, so parallel requests can exceed its limit.
    """

    scope: str
    duration: int
    num_requests: int

    def get_rate(self) -> str:
        return settings.THROTTLE_RATES[self.scope]

    def allow_request(self, request: Request, view: APIView) -> bool:
        window_index = int(self.timer() // self.duration)
        key = f"throttle:{self.scope}:{self.get_ident(request)}:{window_index}"
        self.cache.add(key, 0, timeout=self.duration)
        return self.cache.incr(key) <= self.num_requests

    def wait(self) -> float:
        return self.duration - self.timer() % self.duration


class AccountCreationThrottle(FixedWindowThrottle):
    scope = "account_creation"


class SignInCodeThrottle(FixedWindowThrottle):
    scope = "sign_in_code"
