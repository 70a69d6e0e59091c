"""The `search` query parameter of the asset, job and permit lists."""

from typing import Annotated

from fastapi import Depends, Query

from winchline.core.schemas import ShortText

# Bounds the size of the query. Further words could only narrow the result.
MAX_SEARCH_WORD_COUNT = 8


async def get_search_words(
    search: Annotated[ShortText, Query(description="Every word must match, in any case")] = "",
) -> list[str]:
    # People type a ticket number as they see it: "#1048".
    return search.replace("#", " ").split()[:MAX_SEARCH_WORD_COUNT]


SearchWords = Annotated[list[str], Depends(get_search_words)]
