"""Product requests over HTTP. Keyword arguments override fields of the request."""

from tests.assertions import read_json

CHEST_TARGET = {"name": "Chest", "value": 40.1, "tolerance": 0.6, "unit": "cm"}


def create_products(client, factory, ids, headers=None, **fields):
    body = {
        "ids": ids,
        "orderId": factory.order.id,
        "garmentType": "Jacket",
        "instructions": "Shorten the sleeves",
        "priority": "normal",
        "dueDate": "2040-05-01",
        "departmentId": factory.department.id,
        "targets": [],
    }
    return client.post("/products", json=body | fields, headers=headers)


def update_product(client, product_id, **fields):
    return client.patch("/product", params={"id": product_id}, json={"baseVersion": 1} | fields)


def delete_product(client, product_id):
    return client.delete("/product", params={"id": product_id, "baseVersion": 1})


def cancel_product(client, product_id, reason="The customer withdrew"):
    body = {"baseVersion": 1, "reason": reason}
    return client.post("/product/cancel", params={"id": product_id}, json=body)


def search_ids(client, **parameters):
    return [row["id"] for row in read_json(client.get("/products", params=parameters))["rows"]]


def transpose_columns(columns):
    return [
        dict(zip(columns, values, strict=True)) for values in zip(*columns.values(), strict=True)
    ]


def get_working_set_rows(client):
    working_set = read_json(client.get("/working-set"))
    jobs = {job.pop("productId"): job for job in transpose_columns(working_set["jobs"])}
    products = transpose_columns(working_set["products"])
    return [product | {"job": jobs.get(product["id"])} for product in products]
