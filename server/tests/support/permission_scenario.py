from rollmark_api.database import copy_database
from tests.support.api import (
    WEEK_START,
    create_invite_code,
    create_link,
    create_plan,
    end_link,
    post_redeem,
    sign_up_user,
    store_session,
    sync_ball,
)
from tests.support.database import execute_sql
from tests.support.payloads import (
    BALL_ID,
    PASSWORD,
    build_ball,
    build_plan,
    build_session,
    build_sign_up,
    build_sync_entry,
)

QUERY_PARAMETERS = {"GET /students": {"weekStart": WEEK_START}, "GET /plans": {"authored": True}}


class PermissionScenario:
    """A golfer (the owner) with a ball, and with a session and a plan from each of two coaches."""

    def __init__(self, anonymous_client, database_path):
        self.clients = {
            "anonymous": anonymous_client,
            "stranger": sign_up_user(anonymous_client),
            "unlinked_coach": sign_up_user(anonymous_client, role="coach"),
            "former_coach": sign_up_user(anonymous_client, role="coach"),
            "active_coach": sign_up_user(anonymous_client, role="coach"),
            "owner": sign_up_user(anonymous_client),
        }
        self.owner = self.clients["owner"]
        self.create_former_coach_records()
        self.create_current_records()
        self.database_path = database_path
        self.snapshot_path = database_path.with_name("snapshot.sqlite3")
        copy_database(database_path, self.snapshot_path)

    def create_former_coach_records(self):
        former_coach = self.clients["former_coach"]
        link = create_link(former_coach, self.owner)
        create_plan(former_coach, self.owner.user_id)
        self.session = store_session(former_coach, golferId=self.owner.user_id)
        end_link(self.owner, link)

    def create_current_records(self):
        active_coach = self.clients["active_coach"]
        self.used_code = create_invite_code(active_coach)
        self.link = post_redeem(self.owner, self.used_code).json()
        self.plan = create_plan(active_coach, self.owner.user_id)
        store_session(active_coach, golferId=self.owner.user_id)
        sync_ball(self.owner, build_ball(self.owner.user_id))

    def reset_database(self):
        copy_database(self.snapshot_path, self.database_path)

    def get_path_parameters(self):
        return {
            "session_id": self.session["id"],
            "ball_id": BALL_ID,
            "link_id": self.link["id"],
            "student_id": self.owner.user_id,
            "plan_id": self.plan["id"],
            "item_id": self.plan["items"][0]["id"],
        }

    def build_body(self, operation, caller_id):
        owner_id = self.owner.user_id
        entries = [
            build_sync_entry("session", build_session(owner_id, runById=owner_id)),
            build_sync_entry("session", build_session(owner_id, runById=caller_id)),
            build_sync_entry("ball", build_ball(owner_id, name="Renamed")),
        ]
        return {
            "POST /auth/signup": build_sign_up(email=self.owner.email),
            "POST /auth/login": {"email": self.owner.email, "password": "wrong"},
            "PATCH /me": {"id": owner_id, "displayName": "Renamed"},
            "PUT /me/password": {"currentPassword": PASSWORD, "newPassword": "a new password"},
            "POST /sync": {"entries": entries},
            "POST /invites/redeem": {"code": self.used_code},
            "POST /plans": build_plan(owner_id),
            "PATCH /plan-items/{item_id}": {"done": True},
        }.get(operation)

    def send_request(self, caller_name, operation):
        self.reset_database()
        client = self.clients[caller_name]
        caller_id = self.owner.user_id if caller_name == "anonymous" else client.user_id
        method, path_template = operation.split()
        return client.request(
            method,
            path_template.format(**self.get_path_parameters()),
            params=QUERY_PARAMETERS.get(operation),
            json=self.build_body(operation, caller_id),
        )

    def read_owner_records(self):
        paths = ["/me", "/sessions", "/coach-links", "/plans"]
        balls = execute_sql(self.database_path, "SELECT * FROM balls")
        return [balls, *(self.owner.get(path).json() for path in paths)]
