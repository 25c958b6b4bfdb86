"""Case-insensitive substring search on trigram indexes."""

import re

from sqlalchemy import ColumnElement, Index, SQLColumnExpression, func

# A trigram index cannot serve a shorter substring, but it can serve a shorter prefix.
MIN_SUBSTRING_LENGTH = 3

LIKE_ESCAPES = str.maketrans({"\\": r"\\", "%": r"\%", "_": r"\_"})

# An apostrophe inside a word separates too, because keyboards type either U+0027 or U+2019.
WORD_SEPARATORS = re.compile(r"\s+|(?<=\w)['\u2019](?=\w)")


def create_search_index(name: str, column: SQLColumnExpression[str]) -> Index:
    # Indexing lower(column) keeps the planner from using this index for joins on the column.
    return Index(
        name,
        func.lower(column).label("text"),
        postgresql_using="gin",
        postgresql_ops={"text": "gin_trgm_ops"},
    )


def build_search_condition(
    column: SQLColumnExpression[str], query: str, *, ignores_accents: bool = False
) -> ColumnElement[bool]:
    """Match the words of `query` literally and in order; a short `query` must be a prefix.

    With `ignores_accents`, `column` must hold the result of the SQL function `remove_accents`.
    """
    leading_wildcard = "%" if len(query) >= MIN_SUBSTRING_LENGTH else ""
    words = WORD_SEPARATORS.split(query.translate(LIKE_ESCAPES))
    pattern = f"{leading_wildcard}{'%'.join(words)}%"
    compared_pattern = func.remove_accents(pattern) if ignores_accents else pattern
    return func.lower(column).like(func.lower(compared_pattern))
