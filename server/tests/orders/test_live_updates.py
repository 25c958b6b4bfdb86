import pytest

from tests.job_requests import get_detail
from tests.sockets import open_subscription, receive_message


@pytest.mark.parametrize(
    ("method", "path_suffix", "fields"),
    [("PATCH", "", {"customerRef": "Renamed"}), ("POST", "/cancel", {"reason": "Withdrawn"})],
)
def test_order_write_publishes_the_changed_rows(
    factory, server_url, manager_client, method, path_suffix, fields
):
    product = factory.create_product()

    with open_subscription(server_url, manager_client.token) as socket:
        manager_client.request(
            method, f"/orders/{product.order_id}{path_suffix}", json={"baseVersion": 1} | fields
        )
        message = receive_message(socket)

    assert message["rows"] == [get_detail(manager_client, product.id)["row"]]
