from parcel_post.core.errors import InvalidInputError, NotFoundError, ServiceError


class BankAccountNotFoundError(NotFoundError):
    code = "bank_account_not_found"
    message = "No bank account yet"


class BankAccountRequiredError(ServiceError):
    code = "bank_account_required"
    message = "Add a bank account before you withdraw."


class BankAccountUnverifiedError(ServiceError):
    code = "bank_account_unverified"
    message = "Your bank account is not verified, so you cannot withdraw to it."


class HolderAlreadyCheckedError(ServiceError):
    code = "holder_already_checked"
    message = "This account was already confirmed or rejected."


class BelowMinimumError(InvalidInputError):
    code = "below_minimum"
    message = "The amount is below the minimum withdrawal."


class InsufficientBalanceError(ServiceError):
    code = "insufficient_balance"
    message = "The amount is more than your available balance."


class WithdrawalInProgressError(ServiceError):
    code = "withdrawal_in_progress"
    message = "A withdrawal is already on its way. You can make another once it is paid."


class WithdrawalIdConflictError(ServiceError):
    code = "withdrawal_id_conflict"
    message = "This withdrawal was already requested with another amount."


class WithdrawalStateError(ServiceError):
    code = "invalid_withdrawal_state"
    message = "The withdrawal's state does not allow this."


class NothingToExportError(ServiceError):
    code = "nothing_to_export"
    message = "No requested withdrawal has a confirmed bank account."
