from http import HTTPStatus

from fastapi import APIRouter

from rollmark_api.balls import service
from rollmark_api.dependencies import CallerDep, DatabaseDep

router = APIRouter(tags=["balls"])


@router.delete("/balls/{ball_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_ball(ball_id: str, caller: CallerDep, database: DatabaseDep) -> None:
    """Answers 404 when the caller has no ball with this id."""
    with database.begin_write() as db_session:
        service.delete_ball(db_session, caller.user_id, ball_id)
