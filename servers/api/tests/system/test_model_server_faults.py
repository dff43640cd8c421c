import pytest

from dev.sample_requests import AI_PATHS
from dev.server_process import wait_until
from tests.support.api_calls import get_error, post_sample, start_request

for_each_path = pytest.mark.parametrize("path", AI_PATHS)


@for_each_path
@pytest.mark.parametrize("behavior", ["drop", "echo_as_500", "echo_as_200"])
def test_model_server_failure_is_a_retryable_error(model_backed_api, model_server, path, behavior):
    model_server.behavior = behavior

    response = post_sample(model_backed_api, path)

    assert get_error(response) == (503, "engine_unavailable")
    assert "Retry-After" in response.headers


@for_each_path
def test_client_disconnect_cancels_the_model_request(model_backed_api, model_server, path):
    model_server.behavior = "hold"
    connection = start_request(model_backed_api, path)
    wait_until(lambda: model_server.held_requests)
    log_before_disconnect = model_backed_api.read_log()

    connection.close()

    wait_until(lambda: not model_server.held_requests)
    # Had the request run until its timeout, the engine would have logged that.
    assert model_backed_api.read_log() == log_before_disconnect
