import json
from functools import partial
from threading import Event, Thread
from types import SimpleNamespace

import pytest
from pydantic import SecretStr
from werkzeug import Request, Response
from werkzeug.serving import make_server

from mantel.assistant.language_model import INSTRUCTIONS, ChatCompletionsModel
from mantel.database import db
from tests.device import get_error, run_in_parallel

ANSWER = {"message": "Done.", "proposals": [{"type": "task", "title": "Bins", "due_date": None}]}
CONTEXT = """Today: 2027-03-23
Meals:
- 2027-03-23 dinner: Soup
Recipes:
- Soup
  * 500 g carrots
  * 2 leeks
  * salt
- Cake
  * 3 eggs
Shopping list:
- Salt
"""


@pytest.fixture
def user(owner):
    owner.put("/api/account/assistant-consent", {"assistant_consent": True})
    return owner


@pytest.fixture
def endpoint(app):
    """A chat-completions endpoint on loopback, which the application calls through the real adapter."""
    state = SimpleNamespace(requests=[], status=200, content=json.dumps(ANSWER), before_answer=lambda: None)

    @Request.application
    def answer(request):
        state.requests.append((request.headers["Authorization"], request.json))
        state.before_answer()
        return Response(json.dumps({"choices": [{"message": {"content": state.content}}]}), state.status)

    server = make_server("127.0.0.1", 0, answer, threaded=True)
    Thread(target=partial(server.serve_forever, poll_interval=0.01)).start()
    state.url = f"http://127.0.0.1:{server.server_port}/v1/chat/completions"
    app.extensions["language_model"] = ChatCompletionsModel(state.url, "small", SecretStr("key"))
    yield state
    server.shutdown()


def ask(device, prompt="Plan dinners"):
    return device.post("/api/assistant/requests", {"prompt": prompt, "context": CONTEXT})


def get_remaining_count(device):
    return device.get("/api/assistant/status").json["remaining_count"]


def test_answer_has_the_proposals_and_the_remaining_quota(user, endpoint):
    assert ask(user).json == ANSWER | {"remaining_count": 19}


def test_model_receives_only_the_instructions_the_context_and_the_prompt(user, endpoint):
    ask(user)

    messages = [("system", INSTRUCTIONS), ("user", CONTEXT), ("user", "Plan dinners")]
    body = {
        "model": "small",
        "response_format": {"type": "json_object"},
        "messages": [{"role": role, "content": content} for role, content in messages],
    }
    assert endpoint.requests == [("Bearer key", body)]


def test_nothing_is_sent_without_consent(owner, endpoint):
    assert (get_error(ask(owner)), endpoint.requests) == ((403, "consent_required"), [])


def test_consent_can_be_withdrawn(user):
    user.put("/api/account/assistant-consent", {"assistant_consent": False})

    assert get_error(ask(user)) == (403, "consent_required")


def test_status_without_a_model_is_unavailable(app, user):
    app.extensions["language_model"] = None

    assert user.get("/api/assistant/status").json == {
        "is_available": False,
        "remaining_count": 20,
        "daily_limit": 20,
    }


def test_request_without_a_model_is_refused(app, user):
    app.extensions["language_model"] = None

    assert get_error(ask(user)) == (503, "assistant_unavailable")


def test_30_parallel_requests_admit_exactly_20(user):
    codes = [response.json.get("code") for response in run_in_parallel([partial(ask, user)] * 30)]

    assert (codes.count(None), codes.count("daily_limit_reached")) == (20, 10)


def test_quota_returns_on_the_next_day(user, run_sql):
    ask(user)

    run_sql("UPDATE assistant_usage SET request_count = 20, day = day - 1")

    assert ask(user).json["remaining_count"] == 19


@pytest.mark.parametrize(
    ("status", "content"),
    [
        (500, json.dumps(ANSWER)),
        (200, None),
        (200, "Sure, here you go!"),
        (200, json.dumps(ANSWER | {"proposals": [{"type": "delete_household"}]})),
        (200, json.dumps(ANSWER | {"proposals": [{"type": "task", "title": "Bins", "due_date": "soon"}]})),
    ],
)
def test_failed_answer_costs_no_quota(user, endpoint, status, content):
    endpoint.status, endpoint.content = status, content

    assert (get_error(ask(user)), get_remaining_count(user)) == ((502, "assistant_failed"), 20)


def test_timeout_costs_no_quota(app, user, endpoint):
    app.extensions["language_model"] = ChatCompletionsModel(endpoint.url, "small", SecretStr("key"), 0.05)
    release = Event()
    endpoint.before_answer = release.wait

    response = ask(user)
    release.set()

    assert (get_error(response), get_remaining_count(user)) == ((502, "assistant_failed"), 20)


def test_no_connection_is_held_during_the_model_call(app, user, endpoint):
    with app.app_context():
        pool = db.engine.pool
    checked_out_counts = []
    endpoint.before_answer = lambda: checked_out_counts.append(pool.checkedout())

    ask(user)

    assert checked_out_counts == [0]


@pytest.mark.parametrize(
    ("prompt", "first_proposal", "count"),
    [
        ("Build a shopping list from this week's meals", {"name": "Carrots", "quantity": "500 g"}, 2),
        ("Plan dinners", {"date": "2027-03-24", "slot": "dinner", "name": "Cake"}, 6),
        (
            "Add dentist on Friday at 3pm",
            {"title": "Dentist", "date": "2027-03-26", "start_time": "15:00"},
            1,
        ),
        (
            "Remind me to call the plumber tomorrow",
            {"title": "Call the plumber", "due_date": "2027-03-24"},
            1,
        ),
    ],
)
def test_fake_model_proposes_from_the_context(user, prompt, first_proposal, count):
    proposals = ask(user, prompt).json["proposals"]

    assert ({name: proposals[0][name] for name in first_proposal}, len(proposals)) == (first_proposal, count)
