from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partialmethod
from io import BytesIO
from zipfile import ZipFile

from tests.factories import build_change, build_mutation, build_sample_changes, create_id, encode_image

PASSWORD = "correct horse"


class Device:
    """An API client with one session. A path without a leading slash is under its household."""

    def __init__(self, app):
        self.app = app
        self.email = self.access_token = self.refresh_token = self.household_id = self.member_id = None

    def request(self, method, path, json=None, **options):
        if not path.startswith("/"):
            path = f"/api/households/{self.household_id}/{path}".rstrip("/")
        headers = {"Authorization": f"Bearer {self.access_token}"} if self.access_token else {}
        body = {} if json is None else {"json": json}
        options = {"headers": headers, "buffered": True} | body | options
        return self.app.test_client().open(path, method=method, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    delete = partialmethod(request, "DELETE")

    def start_session(self, path, body):
        tokens = get_json(self.post(path, body))
        self.access_token, self.refresh_token = tokens["access_token"], tokens["refresh_token"]
        return self

    def sign_up(self, email):
        self.email = email
        return self.start_session("/api/auth/sign-up", {"email": email, "password": PASSWORD})

    def sign_in_elsewhere(self, password=PASSWORD):
        device = Device(self.app)
        device.email, device.household_id, device.member_id = self.email, self.household_id, self.member_id
        return device.start_session("/api/auth/sign-in", {"email": self.email, "password": password})

    def get_account(self):
        return get_json(self.get("/api/account"))

    def enter_household(self, path, body):
        membership = get_json(self.post(path, body))
        self.household_id, self.member_id = membership["id"], membership["member_id"]
        return self

    def create_household(self, display_name):
        body = {"name": f"{display_name}'s home", "display_name": display_name, "country": "DEU"}
        return self.enter_household("/api/households", body)

    def join_household(self, host, display_name, **values):
        body = {"invite_code": host.get_invite_code(), "display_name": display_name, **values}
        return self.enter_household("/api/households/join", body)

    def get_invite_code(self):
        return self.get_fields(self.household_id)["invite_code"]

    def push(self, *mutations):
        """Return the rejection code of each mutation, or None for one that was accepted."""
        rejections = get_json(self.post("mutations", {"mutations": mutations}))["rejections"]
        codes = {rejection["mutation_id"]: rejection["code"] for rejection in rejections}
        return [codes.get(mutation["id"]) for mutation in mutations]

    def try_write(self, type_name, record_id=None, /, *, age=timedelta(), **fields):
        """Push one change, and return its rejection code."""
        return self.push(build_mutation(build_change(type_name, record_id, **fields), age=age))[0]

    def write(self, type_name, record_id=None, /, **fields):
        record_id = record_id or create_id()
        assert self.try_write(type_name, record_id, **fields) is None
        return record_id

    def write_samples(self):
        changes = build_sample_changes(self.member_id)
        assert self.push(build_mutation(*changes.values())) == [None]
        return changes

    def upload_photo(self, photo_id=None):
        photo_id = photo_id or create_id()
        assert self.put(f"photos/{photo_id}", data=encode_image()).status_code == 204
        return photo_id

    def pull(self, cursor=None):
        return get_json(self.get("records", query_string={"cursor": cursor}))

    def get_records(self, type_name=None):
        return {item["id"]: item for item in self.pull()["records"] if type_name in (None, item["type"])}

    def get_fields(self, record_id):
        return self.get_records()[record_id]["fields"]


def get_json(response):
    assert response.status_code == 200, response.text
    return response.json


def get_error(response):
    return response.status_code, response.json["code"]


def run_in_parallel(functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(lambda function: function(), functions))


def download_export(device):
    """Export the household, and return the files of the ZIP by name."""
    export_id = get_json(device.post("exports"))["id"]
    with ZipFile(BytesIO(device.get(f"exports/{export_id}/file").data)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}
