from sqlalchemy import ForeignKeyConstraint


def build_company_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key that can only reference a row of the same company."""
    return ForeignKeyConstraint(
        ["company_id", column_name], [f"{table_name}.company_id", f"{table_name}.id"]
    )
