from django.urls import path

from apps.reports.views.rankings import RankingsView, ScoreRecordsView

urlpatterns = [
    path("rankings", RankingsView.as_view()),
    path("rankings/<uuid:pk>/records", ScoreRecordsView.as_view()),
]
