from parcel_post.core.errors import ForbiddenError, InvalidInputError


# These are 400s, because a 401 signs the app out.
class CodeExpiredError(InvalidInputError):
    code = "code_expired"
    message = "This code no longer works. Ask for a new one."


class TooManyAttemptsError(InvalidInputError):
    code = "too_many_attempts"
    message = "Too many wrong tries. Ask for a new code."


class AccountDisabledError(ForbiddenError):
    code = "account_disabled"
    message = "This account is switched off. Contact Parcel Post."
