from django.urls import path

from apps.reports.views.home import HomeView
from apps.reports.views.insights import BreakdownView, PersonInsightsView, TeamInsightsView
from apps.reports.views.rankings import RankingsView, ScoreRecordsView

urlpatterns = [
    path("home", HomeView.as_view()),
    path("rankings", RankingsView.as_view()),
    path("rankings/<uuid:pk>/records", ScoreRecordsView.as_view()),
    path("insights", TeamInsightsView.as_view()),
    path("insights/breakdown", BreakdownView.as_view()),
    path("insights/<uuid:pk>", PersonInsightsView.as_view()),
]
