"""Renders every error as {code, detail, fields?, context?}."""

import sys
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework.exceptions import APIException, ValidationError
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.views import exception_handler

from apps.core.errors import ApiError, RowNotFoundError


def flatten_messages(detail: Any) -> list[str]:
    if isinstance(detail, dict):
        return flatten_messages(list(detail.values()))
    if isinstance(detail, list):
        return [message for item in detail for message in flatten_messages(item)]
    return [str(detail)]


def build_error_body(error: APIException) -> dict[str, Any]:
    if isinstance(error, ValidationError):
        field_errors = as_serializer_error(error)
        return {
            "code": "validation_error",
            "detail": "Some details need a fix.",
            "fields": {name: flatten_messages(detail) for name, detail in field_errors.items()},
        }
    body: dict[str, Any] = {"code": error.default_code, "detail": str(error.detail)}
    if isinstance(error, ApiError) and error.fields:
        body["fields"] = error.fields
    if isinstance(error, ApiError) and error.context:
        body["context"] = error.context
    return body


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = RowNotFoundError()
    response = exception_handler(error, context)
    if response is not None and isinstance(error, APIException):
        response.data = build_error_body(error)
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "detail": "The request is not valid."}, status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "detail": "The route does not exist."}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    # ATOMIC_REQUESTS connects and commits outside the view, beyond DRF's exception handler.
    if isinstance(sys.exception(), OperationalError | InterfaceError):
        detail = "Benchline is unavailable right now. Try again in a moment."
        body = {"code": "service_unavailable", "detail": detail}
        return JsonResponse(body, status=503, headers={"Retry-After": "5"})
    detail = "Something went wrong on our side. Try again."
    return JsonResponse({"code": "server_error", "detail": detail}, status=500)
