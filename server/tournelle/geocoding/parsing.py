"""Splits a free-text address into its parts, without consulting the address data."""

import re
from dataclasses import dataclass

from tournelle.geocoding.normalization import (
    Words,
    expand_street_words,
    fold_text,
    normalize_suffix,
    split_words,
)
from tournelle.geocoding.vocabulary import (
    COMPLEMENT_WORDS,
    HOUSE_NUMBER_SUFFIXES,
    STOP_WORDS,
    STREET_TYPES,
)

_ORDINAL = r"(?:\d{1,2} ?(?:e|er|ere|eme|ieme|nd|o|°)?|premier|second|dernier|[a-z]+ieme)"
_IDENTIFIER = r"(?:no? ?°? ?)?(?:[a-z]{0,2}\d[a-z0-9]*|[a-z])\b(?!['’])"
_SIDE = r"(?: (?:a |de |en |au )?(?:gauche|droite?|face|fond))?"
_ACCESS_DETAIL = re.compile(
    "|".join(
        [
            rf"\b{_ORDINAL} ?(?:etage|etg|et\.){_SIDE}",
            r"\b(?:bat|batiment|bt|esc|escalier|app?t?|appart|appartement|etage|etg|hall|entree"
            r"|code|digicode|interphone|boite|bal|bp|cs|logement|logt|bloc|chambre|studio)"
            rf"(?:\b[.: ]*|(?=\d)){_IDENTIFIER}{_SIDE}",
            # "porte B", but not "porte d Orléans".
            rf"\bporte (?![dl] [aeiouyh])"
            rf"(?:{_IDENTIFIER}|(?:de |du |en )?(?:gauche|droite|face|fond)\b)",
            rf"\b(?:rdc|rez.de.chaussee)\b{_SIDE}",
            r"\b\d{1,2}(?:e|er|eme) (?:gauche|droite?|face)\b",
            r"\b(?:au )?fond de (?:la )?cour\b",
            r"\bcedex(?: \d{1,2}\b)?",
        ]
    )
)
_SEPARATOR = re.compile(r"[,;\n()]| [-–/] ")
_POSTCODE = re.compile(r"(?<!\d)(?:f-)?(\d{5}|\d\d \d{3}(?!\w))(?!\d)")
_DISTRICT = re.compile(
    r"\b(paris|lyon|marseille) ?(\d{1,2})(?: ?(?:e|er|eme|ieme))?(?: arr[a-z]*\.?)? *(?=,|$)"
)
_DISTRICT_POSTCODE_PREFIXES = {"paris": "750", "lyon": "690", "marseille": "130"}
_NUMBER_SIGN = re.compile(r"\b(?:n ?°|no|numero) ?(?=\d)")
_NUMBER_RANGE = re.compile(r"(?<![\w-])(\d{1,4}) ?[-/] ?\d{1,4}\b")
_COMMA_AFTER_NUMBER = re.compile(r"\b(\d{1,4} ?(?:bis|ter|quater|[a-z])?) *,(?=([^,]*))")
_JOINED_SUFFIX = re.compile(r"(?<=\d)(bis|ter(?!r[ae]))(?=[a-z])")


@dataclass(frozen=True)
class ParsedAddress:
    number: int | None
    suffix: str
    # May end with the town, when no comma or postcode separates the two.
    street_words: Words
    postcode: str | None
    # The text that directly follows the postcode.
    postal_town_words: Words
    # The other comma-separated parts: a town, a hamlet, a building or a host.
    leading_segments: tuple[Words, ...]
    trailing_segments: tuple[Words, ...]


def parse_address(address: str) -> ParsedAddress | None:
    """Return the parts of `address`, or None when it contains no street."""
    text = re.sub(r"[^\S\n]+", " ", fold_text(address))
    text = _SEPARATOR.sub(",", _ACCESS_DETAIL.sub(",", _NUMBER_SIGN.sub("", text)))
    text, postcode, postal_town_words = _extract_postcode(text)
    text = _COMMA_AFTER_NUMBER.sub(_join_house_number, _NUMBER_RANGE.sub(r"\1", text))
    segments = _split_segments(_JOINED_SUFFIX.sub(r"\1 ", text))
    if not segments:
        return None

    segment_index, word_index = _find_street_start(segments)
    segment = segments[segment_index]
    number, suffix, words = _split_house_number(segment[word_index:])
    street_words, complement_words = _split_complement(words)
    return ParsedAddress(
        number=number,
        suffix=suffix,
        street_words=street_words,
        postcode=postcode,
        postal_town_words=postal_town_words,
        leading_segments=tuple(filter(None, [*segments[:segment_index], segment[:word_index]])),
        trailing_segments=tuple(filter(None, [complement_words, *segments[segment_index + 1 :]])),
    )


def _extract_postcode(text: str) -> tuple[str, str | None, Words]:
    """Return the remaining text, the postcode and the words that follow it."""
    postcode = None
    if district := _DISTRICT.search(text):
        postcode = _DISTRICT_POSTCODE_PREFIXES[district[1]] + district[2].zfill(2)
        text = _DISTRICT.sub(r"\1", text)
    matches = list(_POSTCODE.finditer(text))
    if not matches:
        return text, postcode, ()

    match = matches[-1]
    # The town ends at a comma, or at the house number of an address that starts with its town.
    town_text = re.split(r"[,\d]", text[match.end() :].lstrip(", "), maxsplit=1)[0]
    following_text = text[match.end() :].replace(town_text, "", 1)
    return (
        f"{text[: match.start()]},{following_text}",
        match[1].replace(" ", ""),
        next(iter(_split_segments(town_text)), ()),
    )


def _join_house_number(match: re.Match[str]) -> str:
    """Remove the comma of "12, rue Blanche", but not that of "rue du 8 mai 1945, Bondy"."""
    starts_segment = not match.string[: match.start()].rpartition(",")[2].strip()
    is_house_number = starts_segment or _starts_with_street_type(split_words(match[2]))
    return f"{match[1]} " if is_house_number else match[0]


def _split_segments(text: str) -> list[Words]:
    segments = [split_words(segment) for segment in text.split(",")]
    return [segment for segment in segments if segment and segment != ("france",)]


def _starts_with_street_type(words: Words) -> bool:
    return not STREET_TYPES.isdisjoint(expand_street_words(words)[:1])


def _find_street_start(segments: list[Words]) -> tuple[int, int]:
    """Return the segment index and word index of the house number, or else of the street."""
    for segment_index, segment in enumerate(segments):
        for word_index, word in enumerate(segment):
            if word.isdigit() and _starts_with_street_type(
                _split_house_number(segment[word_index:])[2]
            ):
                return segment_index, word_index
    scores = [
        (
            segment[0].isdigit() and len(segment) > 1,
            segment[0] not in COMPLEMENT_WORDS,
            _starts_with_street_type(segment),
        )
        for segment in segments
    ]
    return scores.index(max(scores)), 0


def _split_house_number(words: Words) -> tuple[int | None, str, Words]:
    if not words[0].isdigit():
        return None, "", words
    number, following_words = int(words[0]), words[1:]
    if len(following_words) > 1 and _is_suffix(following_words[0], following_words[1:]):
        suffix = "bis" if following_words[0] in ("bi", "bs", "is") else following_words[0]
        return number, normalize_suffix(suffix), following_words[1:]
    return number, "", following_words


def _is_suffix(word: str, following_words: Words) -> bool:
    # These letters also abbreviate "rue" and "quai", or are an elided article.
    if word in ("r", "q", "d", "l", "bi", "bs", "is"):
        return _starts_with_street_type(following_words)
    return word in HOUSE_NUMBER_SUFFIXES or (len(word) == 1 and word.isalpha())


def _split_complement(words: Words) -> tuple[Words, Words]:
    """Split "rue Blanche chez Mme Roux" before "chez", but leave "rue de la Tour" whole."""
    for index in range(2, len(words) - 1):
        if words[index] in COMPLEMENT_WORDS and words[index - 1] not in STOP_WORDS:
            return words[:index], words[index:]
    return words, ()
