def assert_error(response, status_code, code, field=None):
    assert response.status_code == status_code, response.text
    assert response.json()["code"] == code
    if field:
        assert response.json()["field"] == field


def read_json(response):
    """Return the body of a successful response."""
    assert response.is_success, response.text
    return response.json()
