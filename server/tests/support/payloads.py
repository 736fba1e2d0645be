"""Valid request bodies. Keyword arguments replace fields by their JSON names."""

from uuid import uuid4

PASSWORD = "correct horse battery"
BALL_ID = "C4:7F:51:0A:22:9E"


def generate_id():
    return str(uuid4())


def build_sign_up(**overrides):
    return {
        "email": f"{generate_id()}@example.com",
        "password": PASSWORD,
        "displayName": "Test User",
        "role": "golfer",
    } | overrides


def build_putt(session_id, seq, **overrides):
    return {
        "id": generate_id(),
        "sessionId": session_id,
        "seq": seq,
        "strokeId": 100 + seq,
        "speedMs": 1.5,
        "launchDeg": 1.2,
        "spinRpm": 45,
        "startLineDeg": -0.3,
        "estDistanceM": 2.0478366030636925,
        "score": None,
        "excluded": False,
        "at": "2027-01-05T09:01:00.250Z",
    } | overrides


def build_session(golfer_id, *, putt_count=2, **overrides):
    session_id = overrides.get("id", generate_id())
    return {
        "id": session_id,
        "golferId": golfer_id,
        "runById": golfer_id,
        "mode": "free",
        "stimp": 10,
        "surface": "indoor",
        "targetDistanceM": None,
        "planItemId": None,
        "note": "",
        "startedAt": "2027-01-05T09:00:00.000Z",
        "endedAt": "2027-01-05T09:10:00.999Z",
        "status": "saved",
        "puttCount": putt_count,
        "score": None,
        "avgSpeed": 1.5,
        "avgStartLineDeg": -0.3,
        "avgAbsStartLineDeg": 0.3,
        "avgDistanceErrorPct": None,
        "speedSdPct": 0,
        "advice": ["withinThresholds"],
        "putts": [build_putt(session_id, seq) for seq in range(1, putt_count + 1)],
    } | overrides


def build_ball(owner_id, **overrides):
    return {
        "id": BALL_ID,
        "ownerId": owner_id,
        "name": "Rollmark 229E",
        "firmware": "1.4.0",
        "lastBattery": 80,
        "lastSeen": "2027-01-05T09:10:00.000Z",
    } | overrides


def build_sync_entry(entity, payload):
    return {"id": generate_id(), "entity": entity, "payload": payload}


def build_plan_item(**overrides):
    return {"mode": "distance", "targetDistanceM": 3, "reps": 2, "dueDate": None} | overrides


def build_plan(golfer_id, **overrides):
    return {
        "id": generate_id(),
        "golferId": golfer_id,
        "title": "Lag putting",
        "note": "",
        "items": [build_plan_item()],
    } | overrides
