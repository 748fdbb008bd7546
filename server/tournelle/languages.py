"""The languages in which the server writes to users."""

from typing import Literal

Language = Literal["en", "fr"]

DEFAULT_LANGUAGE: Language = "fr"
