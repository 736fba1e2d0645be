"""Progress on a plan item, derived from the sessions that refer to it."""

from sqlalchemy import func, select, update

from rollmark_api.database import DatabaseSession
from rollmark_api.models import PlanItem, PracticeSession

# Subqueries correlated with PlanItem. COUNT(score) skips drills that ended early without a score.
COMPLETED_ROUND_COUNT = (
    select(func.count(PracticeSession.score))
    .where(PracticeSession.plan_item_id == PlanItem.id)
    .scalar_subquery()
)
BEST_SCORE = (
    select(func.max(PracticeSession.score))
    .where(PracticeSession.plan_item_id == PlanItem.id)
    .scalar_subquery()
)


def record_completed_rounds(
    db_session: DatabaseSession, item_id: str, new_round_count: int
) -> None:
    """Set `done` if one of the `new_round_count` rounds just stored is the one that reaches `reps`.

    Later rounds change nothing, so an item that the golfer has cleared stays cleared.
    """
    previous_round_count = COMPLETED_ROUND_COUNT - new_round_count
    reaches_reps = PlanItem.reps.between(previous_round_count + 1, COMPLETED_ROUND_COUNT)
    db_session.execute(
        update(PlanItem).where(PlanItem.id == item_id, reaches_reps).values(done=True)
    )
