"""The database tables. Deleting a user removes their records through ON DELETE CASCADE."""

from datetime import date, datetime
from typing import Annotated
from uuid import uuid4

from sqlalchemy import JSON, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rollmark_api.database import create_partial_unique_index
from rollmark_api.enums import CoachLinkStatus, DrillMode, Role, SessionMode, Surface, Units
from rollmark_api.orm import Base


def generate_uuid() -> str:
    return str(uuid4())


GeneratedPrimaryKey = Annotated[str, mapped_column(primary_key=True, default=generate_uuid)]
UserForeignKey = Annotated[str, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Base):
    __tablename__ = "users"

    id: Mapped[GeneratedPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    units: Mapped[Units]
    created_at: Mapped[datetime]
    # The latest revision assigned to one of this user's sessions or tombstones.
    last_revision: Mapped[int] = mapped_column(default=0)
    # Replaced when a restored backup rewinds last_revision, which invalidates earlier cursors.
    sync_generation: Mapped[str] = mapped_column(default=generate_uuid)


class AuthToken(Base):
    __tablename__ = "auth_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class Ball(Base):
    __tablename__ = "balls"

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    firmware: Mapped[str | None]
    last_battery: Mapped[int | None]
    last_seen: Mapped[datetime]


class PracticeSession(Base):
    """A saved session. Active and discarded sessions never leave the phone."""

    __tablename__ = "practice_sessions"
    __table_args__ = (
        UniqueConstraint("golfer_id", "revision"),
        Index(None, "golfer_id", "started_at", "id"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    golfer_id: Mapped[UserForeignKey]
    run_by_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    revision: Mapped[int]
    mode: Mapped[SessionMode]
    stimp: Mapped[float]
    surface: Mapped[Surface]
    target_distance_m: Mapped[float | None]
    note: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    putt_count: Mapped[int]
    score: Mapped[int | None]
    avg_speed: Mapped[float]
    avg_start_line_deg: Mapped[float]
    avg_abs_start_line_deg: Mapped[float]
    avg_distance_error_pct: Mapped[float | None]
    speed_sd_pct: Mapped[float]
    advice: Mapped[list[str]] = mapped_column(JSON)
    plan_item_id: Mapped[str | None] = mapped_column(
        ForeignKey("plan_items.id", ondelete="SET NULL"), index=True
    )


class Putt(Base):
    __tablename__ = "putts"

    # This key keeps a session's putts adjacent. Indexing the random `id` would slow every insert.
    session_id: Mapped[str] = mapped_column(
        ForeignKey("practice_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    seq: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str]
    stroke_id: Mapped[int]
    speed_ms: Mapped[float]
    launch_deg: Mapped[float]
    spin_rpm: Mapped[float]
    start_line_deg: Mapped[float]
    est_distance_m: Mapped[float]
    score: Mapped[int | None]
    excluded: Mapped[bool]
    at: Mapped[datetime]


class SessionTombstone(Base):
    """A deleted session id: other phones download it, and a replayed upload cannot restore it."""

    __tablename__ = "session_tombstones"
    __table_args__ = (UniqueConstraint("golfer_id", "revision"),)

    session_id: Mapped[str] = mapped_column(primary_key=True)
    golfer_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    revision: Mapped[int]


class CoachLink(Base):
    __tablename__ = "coach_links"
    __table_args__ = (
        create_partial_unique_index(
            "uq_coach_links_active_golfer_id", "golfer_id", where="status = 'active'"
        ),
    )

    id: Mapped[GeneratedPrimaryKey]
    coach_id: Mapped[UserForeignKey] = mapped_column(index=True)
    golfer_id: Mapped[UserForeignKey] = mapped_column(index=True)
    status: Mapped[CoachLinkStatus]
    created_at: Mapped[datetime]


class InviteCode(Base):
    __tablename__ = "invite_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    coach_id: Mapped[UserForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]
    used: Mapped[bool] = mapped_column(default=False)


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (Index(None, "coach_id", "golfer_id"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    coach_id: Mapped[UserForeignKey]
    golfer_id: Mapped[UserForeignKey] = mapped_column(index=True)
    title: Mapped[str]
    note: Mapped[str]
    created_at: Mapped[datetime]


class PlanItem(Base):
    __tablename__ = "plan_items"
    __table_args__ = (UniqueConstraint("plan_id", "sort_index"),)

    id: Mapped[GeneratedPrimaryKey]
    plan_id: Mapped[str] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    sort_index: Mapped[int]
    mode: Mapped[DrillMode]
    target_distance_m: Mapped[float | None]
    reps: Mapped[int]
    due_date: Mapped[date | None]
    done: Mapped[bool] = mapped_column(default=False)
