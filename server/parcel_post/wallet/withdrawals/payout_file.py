import csv
import io

from parcel_post.core.money import convert_to_naira
from parcel_post.wallet.models import PayoutBatch

HEADER = ["Reference", "Bank code", "Bank", "Account number", "Account name", "Amount", "Narration"]
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def render_payout_file(*, batch: PayoutBatch) -> str:
    """Return the batch as CSV. The content is the same on every download."""
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(HEADER)
    for withdrawal in batch.withdrawals.order_by("requested_at", "pk"):
        writer.writerow(
            [
                withdrawal.pk,
                withdrawal.bank_code,
                withdrawal.bank_name,
                withdrawal.account_number,
                _escape_formula(withdrawal.account_name),
                f"{convert_to_naira(withdrawal.amount):.2f}",
                "Parcel Post earnings",
            ]
        )
    return output.getvalue()


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text
