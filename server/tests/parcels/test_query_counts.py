import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import BankAccountFactory, ParcelFactory, StationFactory, WithdrawalFactory
from tests.sms import read_code


def count_queries(send_request, *arguments):
    with CaptureQueriesContext(connection) as queries:
        result = send_request(*arguments)
    assert "code" not in result, f"request was refused: {result}"
    return len(queries)


@pytest.mark.parametrize(
    "path", ["/parcels", "/stored-parcels", "/shelves", "/earnings?period=day", "/withdrawals"]
)
def test_query_count_is_constant_in_page_size(counter, station, path):
    bank_account = BankAccountFactory(station=station)

    def measure_list(added_row_count):
        ParcelFactory.create_batch(
            added_row_count, station=station, status="at_station", shelf="A1"
        )
        WithdrawalFactory.create_batch(added_row_count, bank_account=bank_account, state="failed")
        return count_queries(counter.get_json, path)

    assert measure_list(1) == measure_list(20)


def test_query_counts_are_constant_in_parcels_of_pickup(counter, station):
    def measure_hand_off(parcel_count_per_direction):
        for _ in range(parcel_count_per_direction):
            ParcelFactory(station=station, destination_station=StationFactory())
            ParcelFactory(station=station, status="returned", shelf="A1")
        pickup = counter.schedule_pickup()
        send = pickup.parcels.filter(direction="send").first()
        counter.scan_parcels(pickup, pickup.parcels.all())
        return {
            "read": count_queries(counter.get_pickup),
            "undo": count_queries(counter.undo_scan, pickup, send),
            "scan": count_queries(counter.scan_parcel, pickup, send),
            "finish": count_queries(counter.finish_pickup, pickup, read_code(pickup.rider_phone)),
        }

    assert measure_hand_off(1) == measure_hand_off(5)
