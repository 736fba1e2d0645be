from rollmark_api import models
from rollmark_api.balls.schemas import Ball
from rollmark_api.database import DatabaseSession
from rollmark_api.errors import NotFoundError
from rollmark_api.permissions import require_caller_id


def upsert_ball(db_session: DatabaseSession, caller_id: str, ball: Ball) -> None:
    require_caller_id(caller_id, field_name="ownerId", field_value=ball.owner_id)
    db_session.merge(models.Ball(**ball.model_dump()))


def delete_ball(db_session: DatabaseSession, owner_id: str, ball_id: str) -> None:
    ball = db_session.get(models.Ball, {"owner_id": owner_id, "id": ball_id})
    if ball is None:
        raise NotFoundError("ball", ball_id)
    db_session.delete(ball)
