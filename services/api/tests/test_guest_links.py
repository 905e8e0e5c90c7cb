import re
from datetime import UTC, datetime, timedelta

import pytest

from mantel.guests.pages import ScheduleText, format_schedule
from tests.device import get_error, get_json
from tests.factories import build_schedule, create_id


@pytest.fixture
def event_id(owner):
    schedule = build_schedule(end="2127-03-23T18:30")
    return owner.write(
        "event", title="Party", schedule=schedule, location="Park Street 4", notes="Bring a hat"
    )


def create_invite(device, event_id):
    return get_json(device.post(f"events/{event_id}/invites"))


def open_page(device, invite):
    return device.get(invite["url"].removeprefix("https://mantel.example.com"))


def read_page(device, invite):
    body = open_page(device, invite).text.partition("<body>")[2]
    return " ".join(re.sub("<[^>]*>", " ", body).split())


def build_past_schedule(days):
    return build_schedule(f"{datetime.now(UTC) - timedelta(days=days):%Y-%m-%dT%H:%M}", time_zone="UTC")


def test_page_shows_title_time_location_and_notes_only(owner, anonymous, event_id):
    owner.write("event", event_id, participant_ids=[owner.member_id])

    assert read_page(anonymous, create_invite(owner, event_id)) == (
        "You\N{RIGHT SINGLE QUOTATION MARK}re invited Party When Sunday 23 March 2127 "
        "17:00 \N{EN DASH} 18:30 Berlin time (UTC+01:00) Where Park Street 4 Notes Bring a hat "
        "Shared from Mantel"
    )


def test_invite_has_a_32_character_token(owner, event_id):
    url = create_invite(owner, event_id)["url"]

    assert re.fullmatch(r"https://mantel\.example\.com/invite\?token=[\w-]{32}", url)


@pytest.mark.parametrize(
    ("schedule", "expires_at"),
    [(build_schedule(), "2127-03-30T16:00:00Z"), (build_schedule("2127-07-14"), "2127-07-22T00:00:00Z")],
)
def test_expiry_is_seven_days_after_the_events_current_end(owner, event_id, schedule, expires_at):
    invite = create_invite(owner, event_id)

    owner.write("event", event_id, schedule=schedule)

    assert owner.get(f"events/{event_id}/invites").json == {"invites": [invite | {"expires_at": expires_at}]}


def test_page_follows_edits_and_escapes_them(owner, anonymous, event_id):
    invite = create_invite(owner, event_id)

    owner.write("event", event_id, title="<script>", location="<script>", notes="<script>")

    assert open_page(anonymous, invite).text.count("&lt;script&gt;") == 4


def test_page_is_not_cached_indexed_or_referred(owner, anonymous, event_id):
    headers = open_page(anonymous, create_invite(owner, event_id)).headers

    assert [headers[name] for name in ("Cache-Control", "X-Robots-Tag", "Referrer-Policy")] == [
        "no-store",
        "noindex, nofollow",
        "no-referrer",
    ]


def test_page_loads_only_files_that_the_server_has(owner, anonymous, event_id):
    paths = re.findall('(?:href|src)="([^"]*)"', open_page(anonymous, create_invite(owner, event_id)).text)
    paths += [
        f"/static/{path}" for path in re.findall(r'url\("(.*)"\)', anonymous.get("/static/page.css").text)
    ]

    assert [(path[:8], anonymous.get(path).status_code) for path in paths] == [("/static/", 200)] * 5


def test_revoked_link_is_expired(owner, anonymous, event_id):
    invite = create_invite(owner, event_id)

    owner.delete(f"events/{event_id}/invites/{invite['id']}")

    assert read_page(anonymous, invite).startswith("Link expired")


@pytest.mark.parametrize(
    ("fields", "status_code"),
    [
        ({"deleted": True}, 410),
        ({"schedule": build_past_schedule(8)}, 410),
        ({"schedule": build_past_schedule(6)}, 200),
    ],
)
def test_link_ends_with_its_event(owner, anonymous, event_id, fields, status_code):
    invite = create_invite(owner, event_id)

    owner.write("event", event_id, **fields)

    assert open_page(anonymous, invite).status_code == status_code


def test_link_to_an_occurrence_ends_with_its_series(owner, anonymous, event_id):
    invite = create_invite(
        owner, owner.write("event", title="Once", schedule=build_schedule(), series_id=event_id)
    )

    owner.write("event", event_id, deleted=True)

    assert open_page(anonymous, invite).status_code == 410


@pytest.mark.parametrize("token", ["", "a" * 32, "%00" * 32])
def test_unknown_token_is_expired(anonymous, token):
    assert read_page(anonymous, {"url": f"/invite?token={token}"}).startswith("Link expired")


@pytest.mark.parametrize(
    ("event_creator", "link_creator", "revoker", "status_code"),
    [
        ("member", "member", "owner", 204),
        ("member", "owner", "member", 204),
        ("owner", "member", "member", 204),
        ("owner", "owner", "member", 403),
    ],
)
def test_owner_and_creators_can_revoke(owner, member, event_creator, link_creator, revoker, status_code):
    devices = {"owner": owner, "member": member}
    event_id = devices[event_creator].write("event", title="Party", schedule=build_schedule())
    invite = create_invite(devices[link_creator], event_id)

    assert devices[revoker].delete(f"events/{event_id}/invites/{invite['id']}").status_code == status_code


@pytest.mark.parametrize(
    ("schedule", "code"),
    [
        (build_schedule(recurrence_rule="FREQ=DAILY"), "event_repeats"),
        (build_past_schedule(8), "event_ended"),
    ],
)
def test_link_that_could_not_work_is_refused(owner, event_id, schedule, code):
    owner.write("event", event_id, schedule=schedule)

    assert get_error(owner.post(f"events/{event_id}/invites")) == (409, code)


def test_event_has_at_most_50_links(owner, event_id):
    for _ in range(50):
        create_invite(owner, event_id)

    assert get_error(owner.post(f"events/{event_id}/invites")) == (409, "too_many_invites")


def test_link_needs_a_pushed_event(owner):
    assert get_error(owner.post(f"events/{create_id()}/invites")) == (404, "event_not_found")


@pytest.mark.parametrize(
    ("schedule", "expected"),
    [
        (build_schedule("2027-07-14"), ScheduleText("Wednesday 14 July 2027", "All day")),
        (
            build_schedule("2027-07-14", "2027-07-15"),
            ScheduleText("Wednesday 14 July 2027", "until Thursday 15 July 2027"),
        ),
        (
            build_schedule("2027-07-14T09:00", time_zone="UTC"),
            ScheduleText("Wednesday 14 July 2027", "09:00", "UTC"),
        ),
        (
            build_schedule("2027-07-14T22:00", "2027-07-15T02:00", time_zone="America/New_York"),
            ScheduleText(
                "Wednesday 14 July 2027, 22:00",
                "until Thursday 15 July 2027, 02:00",
                "New York time (UTC-04:00)",
            ),
        ),
    ],
)
def test_schedule_is_worded(schedule, expected):
    assert format_schedule(schedule) == expected
