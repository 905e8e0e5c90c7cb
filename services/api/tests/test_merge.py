from datetime import timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from mantel.sync.household_write import UNIX_EPOCH, Version
from mantel.sync.merge import merge_change
from mantel.sync.schemas import ChangeBase
from tests.factories import create_id

CHANGED_AT = UNIX_EPOCH + timedelta(days=1)
EDITS = st.lists(
    st.fixed_dictionaries({}, optional={"title": st.text(), "done": st.booleans(), "deleted": st.booleans()})
)


@settings(derandomize=True, deadline=None)
@given(edits=EDITS, data=st.data())
def test_any_arrival_order_gives_each_field_its_latest_value(edits, data):
    values, version = {}, Version()
    for seconds, fields in data.draw(st.permutations(list(enumerate(edits)))):
        change = ChangeBase(type="task", id=create_id(), fields=fields)
        if result := merge_change(change, version, UNIX_EPOCH + timedelta(seconds=seconds), CHANGED_AT):
            values, version = values | result.column_values, result.version

    latest_values = {name: value for fields in edits for name, value in fields.items()}
    assert values | {"deleted": version.deleted_at is not None} == {"deleted": False} | latest_values
