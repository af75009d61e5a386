"""Invented demo data. A module named after a server app defines load_rows(demo) for that app."""
