import re
from typing import Any

from rest_framework import serializers

from parcel_post.core.serializers import OneTimeCodeField
from parcel_post.wallet.bank_accounts.banks import Bank, get_banks_by_code, has_valid_check_digit
from parcel_post.wallet.models import BankAccount


class BankSerializer(serializers.Serializer[Bank]):
    code = serializers.CharField()
    name = serializers.CharField()
    legal_name = serializers.CharField()


class BankDetailsSerializer(serializers.Serializer[Any]):
    bank_code = serializers.CharField(help_text="A `code` from GET /banks.")
    account_number = serializers.CharField()
    account_name = serializers.CharField(max_length=100)

    def validate_bank_code(self, bank_code: str) -> str:
        if bank_code not in get_banks_by_code():
            raise serializers.ValidationError("Pick a bank from the list.")
        return bank_code

    def validate_account_number(self, text: str) -> str:
        account_number = re.sub(r"[\s-]", "", text)
        if not re.fullmatch(r"[0-9]{10}", account_number):
            raise serializers.ValidationError("An account number has 10 digits.")
        return account_number

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        bank = get_banks_by_code()[attrs["bank_code"]]
        if not has_valid_check_digit(bank=bank, account_number=attrs["account_number"]):
            message = f"This is not an account number of {bank.name}. Check the digits."
            raise serializers.ValidationError({"account_number": message})
        return attrs


class BankAccountChangeSerializer(BankDetailsSerializer):
    code = OneTimeCodeField(help_text="The code from POST /bank-account/request-code.")


class BankAccountSerializer(serializers.ModelSerializer[BankAccount]):
    class Meta:
        model = BankAccount
        fields = [
            "id",
            "bank_code",
            "bank_name",
            "account_number",
            "account_name",
            "verified",
            "holder_check",
            "rejection_reason",
        ]
        read_only_fields = fields
