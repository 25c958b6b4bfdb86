import unicodedata
from typing import Annotated

from pydantic import AfterValidator

from seamline.schemas import ApiModel, RequestModel, constrain_text
from seamline.staff.schemas import Email, User


def normalize_code(text: str) -> str:
    """Keep only the digits, of any script, so that "123 456" and "١٢٣٤٥٦" match "123456"."""
    return "".join(
        str(unicodedata.decimal(character)) for character in text if character.isdecimal()
    )


class CodeRequest(RequestModel):
    email: Email


class VerifyRequest(CodeRequest):
    code: Annotated[str, constrain_text(1, 32), AfterValidator(normalize_code)]


class SignInResult(ApiModel):
    token: str
    user: User
