from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from rollmark_api import models
from rollmark_api.dependencies import DatabaseDep
from rollmark_api.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(database: DatabaseDep) -> Health:
    """Answers 503 `service_unavailable` when the database cannot be read."""
    with database.begin_read() as db_session:
        db_session.scalar(select(models.User.id).limit(1))
    return Health(status="ok")
