from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import pytest
from sqlalchemy import Engine, event, text

from dev.database import derive_database_url, prepare_database
from dev.environment import build_environment, build_settings
from dev.mailbox import Mailbox, find_free_port
from dev.processes import start_api, stop_process, wait_for_api
from mantel.app import create_app
from mantel.database import Base, db
from tests.device import Device
from tests.fake_language_model import FakeLanguageModel
from tests.sockets import SocketClient


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    database_url = derive_database_url("_test")
    prepare_database(database_url, reset=True)
    directory = tmp_path_factory.mktemp("server")
    return build_environment(database_url, "https://mantel.example.com", directory, find_free_port()) | {
        "CELERY_BROKER_URL": "memory://",
        "ADDRESS_LIMIT_FACTOR": "1",
    }


@pytest.fixture(scope="session")
def session_app(environment):
    app = create_app(build_settings(environment))
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(scope="session")
def session_mailbox(environment, tmp_path_factory):
    mailbox = Mailbox(tmp_path_factory.mktemp("mail"))
    receiver = mailbox.start_receiver(int(environment["MAIL_PORT"]))
    yield mailbox
    receiver.stop()


@pytest.fixture
def mailbox(session_mailbox, tmp_path):
    session_mailbox.directory = tmp_path / "mail"
    return session_mailbox


@pytest.fixture
def app(session_app, mailbox):
    """The application on an empty database. Its jobs run in the request that queues them."""
    session_app.extensions["language_model"] = FakeLanguageModel()
    session_app.extensions["celery"].conf.task_always_eager = True
    session_app.extensions["celery"].set_current()
    yield session_app
    with session_app.app_context():
        db.session.execute(text("DELETE FROM households"))
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def run_sql(app):
    """Run a statement in a transaction of its own, and return its rows."""

    def run(statement, **parameters):
        with app.app_context(), db.engine.begin() as connection:
            result = connection.execute(text(statement), parameters)
            return [tuple(row) for row in result] if result.returns_rows else None

    return run


@pytest.fixture
def statements():
    """The SQL statements run since the list was last cleared, with COMMIT and without savepoints."""
    recorded = []

    def record_statement(_connection, _cursor, statement, *_):
        if "SAVEPOINT" not in statement:
            recorded.append(statement)

    def record_commit(_connection):
        recorded.append("COMMIT")

    event.listen(Engine, "before_cursor_execute", record_statement)
    event.listen(Engine, "commit", record_commit)
    yield recorded
    event.remove(Engine, "before_cursor_execute", record_statement)
    event.remove(Engine, "commit", record_commit)


@pytest.fixture
def anonymous(app):
    return Device(app)


@pytest.fixture
def create_user(app):
    return lambda email=None: Device(app).sign_up(email or f"{uuid4().hex}@example.com")


@pytest.fixture
def owner(create_user):
    return create_user("ana@example.com").create_household("Ana")


@pytest.fixture
def member(create_user, owner):
    return create_user("ben@example.com").join_household(owner, "Ben")


@pytest.fixture
def outsider(create_user):
    """The owner of another household."""
    return create_user("olga@example.com").create_household("Olga")


@pytest.fixture(scope="session")
def server_url(environment):
    """The production entry under gunicorn, in another process on the same database."""
    address = f"127.0.0.1:{find_free_port()}"
    process = start_api("mantel.main", address, 2, environment)
    try:
        wait_for_api(f"http://{address}", process)
        yield f"http://{address}"
    finally:
        stop_process(process)


@pytest.fixture
def connect_socket(server_url, app):
    sockets = []

    def connect(device, **overrides):
        auth = {"token": device.access_token, "household_id": device.household_id} | overrides
        sockets.append(SocketClient(server_url, auth))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()


@pytest.fixture
def list_files(environment):
    """Return the names of a household's stored files."""
    directory = Path(environment["UPLOAD_DIRECTORY"])
    return lambda device: sorted(path.name for path in (directory / device.household_id).glob("*/*"))


@pytest.fixture
def lose_messages(app):
    """A context in which queued jobs reach no worker."""

    @contextmanager
    def lose():
        app.extensions["celery"].conf.task_always_eager = False
        yield
        app.extensions["celery"].conf.task_always_eager = True

    return lose
