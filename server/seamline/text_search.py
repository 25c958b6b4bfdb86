"""Case-insensitive substring search on trigram indexes."""

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, func

# A trigram index cannot serve a shorter substring, but it can serve a shorter prefix.
MIN_SUBSTRING_LENGTH = 3

LIKE_ESCAPES = str.maketrans({"\\": r"\\", "%": r"\%", "_": r"\_"})


def create_search_index(name: str, column: SQLColumnExpression[str]) -> Index:
    # Indexing lower(column) keeps the planner from using this index for joins on the column.
    return Index(
        name,
        func.lower(column).label("text"),
        postgresql_using="gin",
        postgresql_ops={"text": "gin_trgm_ops"},
    )


def build_search_condition(column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match `query` literally, as a substring or, if it is short, as a prefix."""
    leading_wildcard = "%" if len(query) >= MIN_SUBSTRING_LENGTH else ""
    pattern = f"{leading_wildcard}{query.translate(LIKE_ESCAPES)}%"
    return func.lower(column).like(func.lower(pattern))
