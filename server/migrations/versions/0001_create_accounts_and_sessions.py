"""Create accounts, balls, sessions and putts."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("email", sa.String, nullable=False, unique=True),
        sa.Column("password_hash", sa.String, nullable=False),
        sa.Column("display_name", sa.String, nullable=False),
        sa.Column("role", sa.String(16), nullable=False),
        sa.Column("units", sa.String(16), nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
        sa.Column("last_revision", sa.Integer, nullable=False),
        sa.Column("sync_generation", sa.String, nullable=False),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("token_hash", sa.String, primary_key=True),
        sa.Column("user_id", sa.String, nullable=False, index=True),
        sa.Column("expires_at", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "balls",
        sa.Column("owner_id", sa.String, primary_key=True),
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("firmware", sa.String),
        sa.Column("last_battery", sa.Integer),
        sa.Column("last_seen", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
    )


def create_session_tables() -> None:
    op.create_table(
        "practice_sessions",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("golfer_id", sa.String, nullable=False),
        sa.Column("run_by_id", sa.String, index=True),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("mode", sa.String(16), nullable=False),
        sa.Column("stimp", sa.Double, nullable=False),
        sa.Column("surface", sa.String(16), nullable=False),
        sa.Column("target_distance_m", sa.Double),
        sa.Column("note", sa.String, nullable=False),
        sa.Column("started_at", sa.BigInteger, nullable=False),
        sa.Column("ended_at", sa.BigInteger, nullable=False),
        sa.Column("putt_count", sa.Integer, nullable=False),
        sa.Column("score", sa.Integer),
        sa.Column("avg_speed", sa.Double, nullable=False),
        sa.Column("avg_start_line_deg", sa.Double, nullable=False),
        sa.Column("avg_abs_start_line_deg", sa.Double, nullable=False),
        sa.Column("avg_distance_error_pct", sa.Double),
        sa.Column("speed_sd_pct", sa.Double, nullable=False),
        sa.Column("advice", sa.JSON, nullable=False),
        sa.ForeignKeyConstraint(["golfer_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["run_by_id"], ["users.id"], ondelete="SET NULL"),
        sa.UniqueConstraint("golfer_id", "revision"),
        sa.Index(None, "golfer_id", "started_at", "id"),
    )
    op.create_table(
        "session_tombstones",
        sa.Column("session_id", sa.String, primary_key=True),
        sa.Column("golfer_id", sa.String, primary_key=True),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.ForeignKeyConstraint(["golfer_id"], ["users.id"], ondelete="CASCADE"),
        sa.UniqueConstraint("golfer_id", "revision"),
    )


def create_putt_table() -> None:
    op.create_table(
        "putts",
        sa.Column("session_id", sa.String, primary_key=True),
        sa.Column("seq", sa.Integer, primary_key=True),
        sa.Column("id", sa.String, nullable=False),
        sa.Column("stroke_id", sa.Integer, nullable=False),
        sa.Column("speed_ms", sa.Double, nullable=False),
        sa.Column("launch_deg", sa.Double, nullable=False),
        sa.Column("spin_rpm", sa.Double, nullable=False),
        sa.Column("start_line_deg", sa.Double, nullable=False),
        sa.Column("est_distance_m", sa.Double, nullable=False),
        sa.Column("score", sa.Integer),
        sa.Column("excluded", sa.Boolean, nullable=False),
        sa.Column("at", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["session_id"], ["practice_sessions.id"], ondelete="CASCADE"),
    )


def upgrade() -> None:
    create_account_tables()
    create_session_tables()
    create_putt_table()


def downgrade() -> None:
    op.drop_table("putts")
    op.drop_table("session_tombstones")
    op.drop_table("practice_sessions")
    op.drop_table("balls")
    op.drop_table("auth_tokens")
    op.drop_table("users")
