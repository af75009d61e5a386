"""Settings are read from the environment. Every default is the production value."""

import ssl
from datetime import timedelta
from pathlib import Path

import environ
from celery.schedules import crontab
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
DEBUG = env.bool("DEBUG", default=False)
# SECRET_KEY signs tokens with HS256, which requires a key of at least 256 bits.
if len(SECRET_KEY) < 32 and not DEBUG:
    raise ImproperlyConfigured("SECRET_KEY must have at least 32 characters")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[])
ALLOW_COMPANY_SIGNUP = env.bool("ALLOW_COMPANY_SIGNUP", default=False)

# An app imports only the apps listed before it.
PROJECT_APPS = [
    "apps.core",
    "apps.companies",
    "apps.accounts",
    "apps.events",
    "apps.notifications",
    "apps.candidates",
    "apps.requirements",
    "apps.submissions",
    "apps.interviews",
    "apps.hotlists",
    "apps.leave",
    "apps.attendance",
    "apps.reports",
    "apps.imports",
    "apps.handover",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "corsheaders",
    "rest_framework",
    "django_filters",
    "drf_spectacular",
    *PROJECT_APPS,
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "simple_history.middleware.HistoryRequestMiddleware",
]
ROOT_URLCONF = "config.urls"
TIME_ZONE = "UTC"
USE_I18N = False

# Transport
SECURE_SSL_REDIRECT = not DEBUG
# A load balancer probes each process directly, over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
# The number of trusted reverse proxies. With 0, X-Forwarded-For is ignored.
NUM_PROXIES = env.int("NUM_PROXIES", default=0)
# The header that the proxy always overwrites with the client's scheme, such as X-Forwarded-Proto.
if proxy_https_header := env.str("PROXY_HTTPS_HEADER", default=""):
    SECURE_PROXY_SSL_HEADER = (f"HTTP_{proxy_https_header.upper().replace('-', '_')}", "https")
SECURE_HSTS_SECONDS = 0 if DEBUG else 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CORS_ALLOWED_ORIGIN_REGEXES = env.list("CORS_ALLOWED_ORIGIN_REGEXES", default=[])
CORS_EXPOSE_HEADERS = ["Date", "Content-Disposition", "Retry-After"]

# PostgreSQL
DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["ATOMIC_REQUESTS"] = True
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # Seconds that a request waits for a connection before it responds 503.
    "timeout": 5,
    # Bounds the pool's exponential backoff, which would otherwise outlast an outage by minutes.
    "reconnect_timeout": 5,
}
DATABASES["default"]["OPTIONS"].setdefault("connect_timeout", 5)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Redis and Celery
REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="benchline")
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_KEY_PREFIX}:",
    "socket_connect_timeout": 1,
    "max_retries": 0,
}
if REDIS_URL.startswith("rediss://"):
    # Unlike redis-py, Celery verifies no certificate by default.
    CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
# Workers log through LOGGING, whose formatter omits exception messages.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# Redis redelivers the prefetched tasks of a killed worker only after an hour.
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

CELERY_BEAT_SCHEDULE = {
    "delete-expired-credentials": {
        "task": "apps.accounts.tasks.delete_expired_credentials",
        "schedule": 3600,
    },
    "delete-expired-applied-writes": {
        "task": "apps.companies.tasks.delete_expired_applied_writes",
        "schedule": crontab(hour=7, minute=0),
    },
    "send-due-reminders": {"task": "apps.interviews.tasks.send_due_reminders", "schedule": 60},
    "delete-expired-imports": {
        "task": "apps.imports.tasks.delete_expired_imports",
        "schedule": 3600,
    },
}

# Push
PUSH_RELAY_URL = env.str("PUSH_RELAY_URL", default="")
PUSH_IOS_BUNDLE_ID = env.str("PUSH_IOS_BUNDLE_ID", default="app.benchline")

# Mail
vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Benchline <benchline@localhost>")

# Files
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
FILE_UPLOAD_PERMISSIONS = 0o600
if bucket_name := env.str("S3_BUCKET", default=""):
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": bucket_name,
                "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
                "object_parameters": {"ServerSideEncryption": "AES256"},
            },
        }
    }

# Accounts
AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator",
        "OPTIONS": {"user_attributes": ["email", "full_name"]},
    },
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=30),
}

# API
USER_REQUESTS_PER_MINUTE = env.int("USER_REQUESTS_PER_MINUTE", default=1800)
REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["apps.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["apps.core.throttling.UserRequestThrottle"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["apps.core.parsers.DepthLimitedJsonParser"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "apps.core.pagination.KeysetPagination",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "apps.core.schema.ErrorDocumentingSchema",
    "EXCEPTION_HANDLER": "apps.core.error_responses.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "NUM_PROXIES": NUM_PROXIES,
    "URL_FORMAT_OVERRIDE": None,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Benchline API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    # Without the default hook, enums stay inline and equally named fields cannot collide.
    "POSTPROCESSING_HOOKS": ["apps.events.schema.add_events_operation"],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

SILENCED_SYSTEM_CHECKS = [
    # An email address is unique within a company, and sign-in does not use Django's auth backends.
    "auth.E003",
    # apps.core.response_headers sets X-Frame-Options.
    "security.W002",
    # CSRF requires a credential that browsers send automatically. The API uses only bearer tokens.
    "security.W003",
]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "apps.core.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    # Celery's DEBUG records contain task arguments, such as the text of a mail.
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "redacting", "level": "INFO"}
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # Uvicorn's own handlers would write exception messages and query strings.
        "uvicorn.error": {"handlers": ["console"], "propagate": False},
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
