from tests.support.api import create_link, end_link, get_error, list_students, store_session


def list_links(client):
    return client.get("/coach-links").json()["links"]


def test_golfer_lists_active_link(golfer_client, link):
    assert list_links(golfer_client) == [link]


def test_links_as_coach_are_not_listed(coach_client, link):
    assert list_links(coach_client) == []


def test_link_ended_by_coach_is_not_listed(golfer_client, coach_client, link):
    end_link(coach_client, link)

    assert list_links(golfer_client) == []


def test_link_ended_by_golfer_removes_student(golfer_client, coach_client, link):
    end_link(golfer_client, link)

    assert list_students(coach_client) == []


def test_ended_link_is_not_found(golfer_client, link):
    end_link(golfer_client, link)

    response = golfer_client.delete(f"/coach-links/{link['id']}")

    assert get_error(response) == (404, "not_found")


def test_golfer_can_link_to_another_coach_after_unlink(golfer_client, other_coach_client, link):
    end_link(golfer_client, link)

    new_link = create_link(other_coach_client, golfer_client)

    assert list_links(golfer_client) == [new_link]


def test_student_cannot_read_session_of_their_coach(golfer_client, coach_client, link):
    session = store_session(coach_client)

    response = golfer_client.get(f"/sessions/{session['id']}")

    assert get_error(response) == (404, "not_found")


def test_access_is_not_transitive(golfer_client, coach_client, other_coach_client, link):
    create_link(other_coach_client, coach_client)
    session = store_session(coach_client, golferId=golfer_client.user_id)

    response = other_coach_client.get(f"/sessions/{session['id']}")

    assert get_error(response) == (404, "not_found")
