import pytest

from tests.factories import REMINDER_REPORT


def list_reports(device):
    return device.get("reminder-reports").json["reports"]


def test_member_sees_another_members_report(owner, member):
    member.put("reminder-report", REMINDER_REPORT)

    (report,) = list_reports(owner)

    assert report == REMINDER_REPORT | {"member_id": member.member_id, "reported_at": report["reported_at"]}


def test_report_replaces_the_devices_earlier_one(owner):
    owner.put("reminder-report", REMINDER_REPORT)
    owner.put("reminder-report", REMINDER_REPORT | {"can_trigger_alarms": True})

    assert [report["can_trigger_alarms"] for report in list_reports(owner)] == [True]


def test_each_device_has_its_own_report(owner):
    owner.put("reminder-report", REMINDER_REPORT)
    owner.sign_in_elsewhere().put("reminder-report", REMINDER_REPORT)

    assert len(list_reports(owner)) == 2


@pytest.mark.parametrize("path", ["/api/auth/sign-out", "leave"])
def test_report_ends_with_the_devices_access(owner, member, path):
    member.put("reminder-report", REMINDER_REPORT)

    member.post(path)

    assert list_reports(owner) == []


def test_report_is_not_shown_to_another_household(owner, outsider):
    owner.put("reminder-report", REMINDER_REPORT)

    assert list_reports(outsider) == []
