from django.urls import path

from apps.attendance.views.attendance import AttendanceViewSet
from apps.attendance.views.corrections import CorrectionViewSet
from apps.attendance.views.offices import OfficeViewSet
from apps.attendance.views.team import TeamDayView, TeamMonthView
from apps.core.routers import create_router

router = create_router()
router.register("attendance", AttendanceViewSet)
router.register("corrections", CorrectionViewSet)
router.register("admin/offices", OfficeViewSet)

urlpatterns = [
    *router.urls,
    path("attendance/team-day", TeamDayView.as_view()),
    path("attendance/team-month", TeamMonthView.as_view()),
]
