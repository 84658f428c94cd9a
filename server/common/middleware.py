import logging
import time
from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]

logger = logging.getLogger("iscrivo.requests")


def disable_caching(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Cache-Control"] = "no-store"
        return response

    return handle_request


def log_requests(get_response: Handler) -> Handler:
    """Log the route pattern in place of the URL, which can hold a search term."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        start_time = time.perf_counter()
        response = get_response(request)
        duration_ms = (time.perf_counter() - start_time) * 1000
        route = request.resolver_match.route if request.resolver_match else "<unmatched>"
        logger.info("%s /%s %d %.0f ms", request.method, route, response.status_code, duration_ms)
        return response

    return handle_request
