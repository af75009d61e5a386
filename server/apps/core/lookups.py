from typing import Any

from django.db.models import Lookup


class EqualsAny(Lookup):
    """`lhs = ANY(array)`. Unlike "IN (subquery)", it uses an index inside an OR."""

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        lhs_sql, lhs_params = self.process_lhs(compiler, connection)
        rhs_sql, rhs_params = self.process_rhs(compiler, connection)
        return f"{lhs_sql} = ANY({rhs_sql})", [*lhs_params, *rhs_params]
