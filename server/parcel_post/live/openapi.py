"""Describes the messages of /ws/updates, so that the app's types for them are generated too."""

from typing import Any

from parcel_post.core.updates import Topic


def add_socket_messages(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    topic = {"$ref": "#/components/schemas/Topic"}
    result["components"]["schemas"] |= {
        "Topic": {"type": "string", "enum": Topic.values},
        "PushMessage": {
            "type": "object",
            "required": ["title", "body", "topic", "parcelId"],
            "properties": {
                "title": {"type": "string"},
                "body": {"type": "string"},
                "topic": topic,
                "parcelId": {"type": "string", "format": "uuid", "nullable": True},
            },
        },
        "SocketMessage": {
            "type": "object",
            "description": (
                "A message from /ws/updates. Only an `update` has the other fields. "
                "`ready` follows authentication, and repeats when updates may have been lost."
            ),
            "required": ["type"],
            "properties": {
                "type": {"type": "string", "enum": ["ready", "heartbeat", "update"]},
                "topics": {"type": "array", "items": topic},
                "message": {
                    "allOf": [{"$ref": "#/components/schemas/PushMessage"}],
                    "nullable": True,
                },
            },
        },
    }
    return result
