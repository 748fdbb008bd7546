"""The `order` of a visit that the server inserts into a round."""

# The distance between the orders of visits that are one minute apart.
ORDER_STEP = 1024

# The `order` and `time` of each visit of one practitioner on one date, sorted by `order`.
RoundEntries = list[tuple[int, str]]


def insert_by_time(entries: RoundEntries, time: str) -> int:
    """Insert `time` after the last entry that does not start later, and return its order."""
    index = len(entries)
    while index and entries[index - 1][1] > time:
        index -= 1
    lower_order = entries[index - 1][0] if index else 0
    order = max(lower_order + ORDER_STEP, (int(time[:2]) * 60 + int(time[3:])) * ORDER_STEP)
    if index < len(entries) and order >= entries[index][0]:
        order = (lower_order + entries[index][0]) // 2
    entries.insert(index, (order, time))
    return order
