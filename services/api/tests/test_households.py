import re
from functools import partial

import pytest

from tests.device import get_error, get_json, run_in_parallel
from tests.factories import build_change, build_mutation, create_id


@pytest.fixture
def child_id(owner):
    return owner.write("member", display_name="Cleo", color="#83399a")


def join(device, invite_code, **values):
    return device.post("/api/households/join", {"invite_code": invite_code, "display_name": "Ben", **values})


def fill_household(owner):
    children = [build_change("member", display_name="Child", color="#83399a") for _ in range(29)]
    assert owner.push(build_mutation(*children)) == [None]


def test_new_household_has_its_owner_and_a_groceries_list(owner):
    fields = {record["type"]: record["fields"] for record in owner.pull()["records"]}

    assert (fields["household"]["owner_id"], fields["member"]["display_name"], fields["list"]["name"]) == (
        owner.member_id,
        "Ana",
        "Groceries",
    )


def test_account_reports_its_membership(member):
    assert member.get_account()["membership"] == {
        "household_id": member.household_id,
        "member_id": member.member_id,
    }


def test_unknown_country_is_refused(create_user):
    response = create_user().post(
        "/api/households", {"name": "Home", "display_name": "Ana", "country": "XYZ"}
    )

    assert response.json["details"] == [{"field": "country", "code": "unknown_country"}]


def test_parallel_creations_make_one_household(create_user):
    body = {"name": "Home", "display_name": "Ana", "country": "DEU"}

    responses = run_in_parallel([partial(create_user().post, "/api/households", body)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_invite_code_has_no_confusable_characters(owner):
    assert re.fullmatch("[A-HJKMNP-Z2-9]{8}", owner.get_invite_code())


@pytest.mark.parametrize("template", ["{} {}", " {}-{}\n", "{}\N{EN DASH}{}"])
def test_invite_code_is_accepted_as_typed(owner, create_user, template):
    code = owner.get_invite_code().lower()

    assert get_json(join(create_user(), template.format(code[:4], code[4:])))["id"] == owner.household_id


@pytest.mark.parametrize("code", ["", "AAAA", "AAAAAAAA", "\x00"])
def test_unknown_invite_code_is_refused(create_user, code):
    assert get_error(join(create_user(), code)) == (404, "invite_code_not_found")


def test_guessing_invite_codes_is_throttled(owner, create_user):
    guesser = create_user()
    for _ in range(20):
        guesser.post("/api/households/join-preview", {"invite_code": "AAAAAAAA"})

    assert get_error(join(guesser, owner.get_invite_code())) == (429, "rate_limited")


def test_user_cannot_join_a_second_household(owner, outsider):
    assert get_error(join(outsider, owner.get_invite_code())) == (409, "already_in_household")


def test_new_member_gets_an_unused_color(member):
    assert member.get_fields(member.member_id)["color"] == "#2b5cb0"


def test_preview_lists_members_without_an_account(owner, child_id, create_user):
    response = create_user().post("/api/households/join-preview", {"invite_code": owner.get_invite_code()})

    assert response.json == {
        "name": "Ana's home",
        "claimable_members": [{"id": child_id, "display_name": "Cleo", "color": "#83399a"}],
        "used_colors": ["#12706b", "#83399a"],
    }


def test_claiming_links_the_account_to_the_existing_member(owner, child_id, create_user):
    cleo = create_user().join_household(owner, "Cleo", claimed_member_id=child_id)

    assert owner.get_fields(child_id)["user_id"] == cleo.get_account()["id"]


def test_only_one_of_two_parallel_claims_succeeds(owner, child_id, create_user):
    claims = [
        partial(join, create_user(), owner.get_invite_code(), claimed_member_id=child_id) for _ in range(2)
    ]

    assert {response.json.get("code") for response in run_in_parallel(claims)} == {
        None,
        "member_already_claimed",
    }


def test_removed_member_cannot_be_claimed(owner, member, create_user):
    member.post("leave")

    response = join(create_user(), owner.get_invite_code(), claimed_member_id=member.member_id)

    assert get_error(response) == (409, "member_already_claimed")


def test_full_household_refuses_a_join(owner, create_user):
    fill_household(owner)

    assert get_error(join(create_user(), owner.get_invite_code())) == (409, "household_full")


def test_full_household_refuses_another_child(owner):
    fill_household(owner)

    assert owner.try_write("member", display_name="Child", color="#83399a") == "household_full"


def test_removed_member_keeps_the_name_and_loses_the_account(owner, member):
    owner.delete(f"members/{member.member_id}")

    fields = owner.get_fields(member.member_id)
    assert (fields["display_name"], fields["user_id"], bool(fields["removed_at"])) == ("Ben", None, True)


def test_leaving_replaces_the_invite_code(owner, member):
    known_code = member.get_invite_code()

    member.post("leave")

    assert get_error(join(member, known_code)) == (404, "invite_code_not_found")


def test_replaced_invite_code_reaches_members(owner, member):
    cursor = member.pull()["cursor"]

    invite_code = owner.post("invite-code").json["invite_code"]

    assert [record["fields"]["invite_code"] for record in member.pull(cursor)["records"]] == [invite_code]


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "members/{}"), ("PUT", "owner"), ("POST", "invite-code"), ("DELETE", "")]
)
def test_administration_is_for_the_owner_only(member, child_id, method, path):
    response = member.request(method, path.format(child_id), {"member_id": member.member_id})

    assert get_error(response) == (403, "owner_only")


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "leave"), ("DELETE", "members/{}"), ("DELETE", ""), ("DELETE", "/api/account")],
)
def test_owner_must_transfer_ownership_before_going(owner, member, method, path):
    response = owner.request(method, path.format(owner.member_id))

    assert get_error(response) == (409, "ownership_transfer_required")


def test_new_owner_can_remove_the_former_one(owner, member):
    owner.put("owner", {"member_id": member.member_id})

    assert member.delete(f"members/{owner.member_id}").status_code == 204


def test_ownership_cannot_pass_to_a_member_without_an_account(owner, child_id):
    assert get_error(owner.put("owner", {"member_id": child_id})) == (409, "member_has_no_account")


def test_removing_an_unknown_member_is_refused(owner):
    assert get_error(owner.delete(f"members/{create_id()}")) == (404, "member_not_found")


def test_owner_who_deletes_the_household_can_join_another(owner, child_id, outsider):
    owner.delete("")

    assert join(owner, outsider.get_invite_code()).status_code == 200
