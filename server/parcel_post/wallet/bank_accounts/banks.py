"""The institutions that a payout file can name: those with a CBN code or a transfer code."""

import functools
from dataclasses import dataclass

import naija_data


@dataclass(frozen=True)
class Bank:
    code: str
    name: str
    legal_name: str
    is_commercial: bool


@functools.cache
def get_banks_by_code() -> dict[str, Bank]:
    """Return commercial banks first, each group in name order."""
    banks = [
        Bank(code, bank.short_name or bank.name, bank.name, bank.type == "commercial")
        for bank in naija_data.banks()
        if (code := bank.cbn_code or bank.nip_code)
    ]
    banks.sort(key=lambda bank: (not bank.is_commercial, bank.name.casefold()))
    return {bank.code: bank for bank in banks}


def has_valid_check_digit(*, bank: Bank, account_number: str) -> bool:
    # Other institutions issue numbers that need not follow NUBAN, such as phone numbers.
    return not bank.is_commercial or naija_data.is_valid_nuban(account_number, bank.code)
