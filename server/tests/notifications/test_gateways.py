import pytest

from parcel_post.notifications.models import OutboxMessage
from parcel_post.notifications.services import queue_message
from parcel_post.notifications.tasks import send_due_messages

pytestmark = pytest.mark.django_db

THREE_SEGMENT_TEXT = "0123456_-" * 51


def send_text(body, recipient="08165550119"):
    queue_message(recipient=recipient, subject="Your code", body=body)
    send_due_messages()


def test_sms_reaches_international_number_through_kannel(kannel):
    send_text("004217 is your code")

    assert kannel.read_segments(1) == [("ParcelPost", "+2348165550119", "004217 is your code")]


def test_accented_text_arrives_readable(kannel):
    send_text("Ọ̀yọ́ Mama’s [Store]")

    [(_, _, text)] = kannel.read_segments(1)
    assert text == "Oyo Mama's (Store)"


def test_text_of_three_segments_arrives_complete(kannel):
    send_text(THREE_SEGMENT_TEXT)

    assert "".join(text for _, _, text in kannel.read_segments(3)) == THREE_SEGMENT_TEXT


def test_text_that_kannel_would_truncate_is_not_sent(kannel):
    send_text(f"{THREE_SEGMENT_TEXT}!")

    assert "460 characters, limit 459" in OutboxMessage.objects.get().last_error


def test_kannel_refusal_is_recorded_without_code_or_password(kannel, settings):
    settings.KANNEL_URL = kannel.url.replace("test-password", "wrong-password")

    send_text("004217 is your code")

    assert OutboxMessage.objects.get().last_error == (
        "SmsGatewayError: Kannel returned 403: Authorization failed for sendsms"
    )


def test_email_reaches_smtp_server_unchanged(received_emails):
    send_text("004217 is your code, Ọlá", "bisi@example.com")

    [email] = received_emails
    assert (email["To"], email["Subject"]) == ("bisi@example.com", "Your code")
    assert email.get_content().strip() == "004217 is your code, Ọlá"
