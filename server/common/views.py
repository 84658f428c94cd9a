from django.db import connection
from drf_spectacular.utils import extend_schema, inline_serializer
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.schema import describe_errors


class PublicView(APIView):
    """A view that needs no session. Every other view requires one by default."""

    authentication_classes = ()
    permission_classes = ()


class HealthView(PublicView):
    @extend_schema(
        operation_id="getHealth",
        responses={
            200: inline_serializer("Health", {"status": serializers.CharField()}),
            **describe_errors(),
        },
    )
    def get(self, request: Request) -> Response:
        """Report whether the server can query its database."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})
