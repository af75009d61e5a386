from django.urls import path

from apps.core.routers import create_router
from apps.imports.exports import list_views
from apps.imports.exports.attendance import AttendanceExportView
from apps.imports.exports.rankings import RankingsExportView
from apps.imports.views import ImportViewSet

router = create_router()
router.register("imports", ImportViewSet)

urlpatterns = [
    *router.urls,
    path("exports/candidates", list_views.CandidateExportView.as_view()),
    path("exports/submissions", list_views.SubmissionExportView.as_view()),
    path("exports/interviews", list_views.InterviewExportView.as_view()),
    path("exports/placements", list_views.PlacementExportView.as_view()),
    path("exports/leave", list_views.LeaveExportView.as_view()),
    path("exports/rankings", RankingsExportView.as_view()),
    path("exports/attendance", AttendanceExportView.as_view()),
]
