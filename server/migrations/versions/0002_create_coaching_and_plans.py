"""Create coach links, invite codes and plans."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def create_coaching_tables() -> None:
    op.create_table(
        "coach_links",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("coach_id", sa.String, nullable=False, index=True),
        sa.Column("golfer_id", sa.String, nullable=False, index=True),
        sa.Column("status", sa.String(16), nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["coach_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["golfer_id"], ["users.id"], ondelete="CASCADE"),
        sa.Index(
            "uq_coach_links_active_golfer_id",
            "golfer_id",
            unique=True,
            sqlite_where=sa.text("status = 'active'"),
        ),
    )
    op.create_table(
        "invite_codes",
        sa.Column("code", sa.String, primary_key=True),
        sa.Column("coach_id", sa.String, nullable=False, index=True),
        sa.Column("expires_at", sa.BigInteger, nullable=False),
        sa.Column("used", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(["coach_id"], ["users.id"], ondelete="CASCADE"),
    )


def create_plan_tables() -> None:
    op.create_table(
        "plans",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("coach_id", sa.String, nullable=False),
        sa.Column("golfer_id", sa.String, nullable=False, index=True),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("note", sa.String, nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["coach_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["golfer_id"], ["users.id"], ondelete="CASCADE"),
        sa.Index(None, "coach_id", "golfer_id"),
    )
    op.create_table(
        "plan_items",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("plan_id", sa.String, nullable=False),
        sa.Column("sort_index", sa.Integer, nullable=False),
        sa.Column("mode", sa.String(16), nullable=False),
        sa.Column("target_distance_m", sa.Double),
        sa.Column("reps", sa.Integer, nullable=False),
        sa.Column("due_date", sa.Date),
        sa.Column("done", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], ondelete="CASCADE"),
        sa.UniqueConstraint("plan_id", "sort_index"),
    )


def upgrade() -> None:
    create_coaching_tables()
    create_plan_tables()
    with op.batch_alter_table("practice_sessions") as batch:
        batch.add_column(sa.Column("plan_item_id", sa.String))
        batch.create_index("ix_practice_sessions_plan_item_id", ["plan_item_id"])
        batch.create_foreign_key(
            "fk_practice_sessions_plan_item_id",
            "plan_items",
            ["plan_item_id"],
            ["id"],
            ondelete="SET NULL",
        )


def downgrade() -> None:
    with op.batch_alter_table("practice_sessions") as batch:
        batch.drop_index("ix_practice_sessions_plan_item_id")
        batch.drop_column("plan_item_id")
    op.drop_table("plan_items")
    op.drop_table("plans")
    op.drop_table("invite_codes")
    op.drop_table("coach_links")
