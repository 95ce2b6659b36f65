from parcel_post.wallet.models.bank_account import BankAccount, HolderCheck
from parcel_post.wallet.models.earning import Earning, EarningKind, EarningState
from parcel_post.wallet.models.withdrawal import PayoutBatch, Withdrawal, WithdrawalState

__all__ = [
    "BankAccount",
    "Earning",
    "EarningKind",
    "EarningState",
    "HolderCheck",
    "PayoutBatch",
    "Withdrawal",
    "WithdrawalState",
]
