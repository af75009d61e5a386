"""The role sets of the permission matrix. Each app lists its routes in tests/permissions.py."""

ADMIN_ONLY = {"admin"}
RECRUITERS_AND_ADMIN = {"bench_sales", "tech_recruiter", "admin"}
ALL_ROLES = {"bench_sales", "tech_recruiter", "support", "admin"}
PUBLIC = {*ALL_ROLES, "anonymous"}
