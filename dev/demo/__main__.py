"""Loads the demo companies once. Run with the server's Python: python -m demo"""

from importlib import import_module
from importlib.util import find_spec

import django
from django.conf import settings
from django.db import transaction


def load_demo_data() -> None:
    # Models can be imported only after django.setup().
    from apps.companies.models import Company
    from demo.teams import LOGINS, create_demo_company

    module_names = [app_name.replace("apps.", "demo.") for app_name in settings.PROJECT_APPS]
    # Notifications refer to the rows of every other app, so they load last.
    module_names.sort(key=lambda name: name == "demo.notifications")
    for login in LOGINS["companies"]:
        if Company.objects.filter(code=login["code"]).exists():
            continue
        with transaction.atomic():
            demo = create_demo_company(login)
            for module_name in filter(find_spec, module_names):
                import_module(module_name).load_rows(demo)


django.setup()
load_demo_data()
