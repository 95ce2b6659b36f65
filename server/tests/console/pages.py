"""The console's paths, and the requests that its lists and dialogs make."""

from django.contrib.messages import get_messages


def get_list_path(model):
    return f"/console/{model._meta.app_label}/{model._meta.model_name}/"


def get_row_path(row, view_name="change"):
    return f"{get_list_path(row)}{row.pk}/{view_name}/"


def list_rows(client, model, **query):
    return list(client.get(get_list_path(model), query).context["cl"].result_list)


def submit_dialog(client, path, **fields):
    return client.post(path, {"_form_submitted": True, **fields})


def run_action(client, row, action_name, **fields):
    """Confirm the action's dialog, and reload `row`."""
    response = submit_dialog(client, get_row_path(row, action_name), **fields)
    row.refresh_from_db()
    return response


def read_messages(response):
    return [str(message) for message in get_messages(response.wsgi_request)]
