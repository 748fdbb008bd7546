"""French address vocabulary, in lower case and without accents."""


def _split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


def _index_abbreviations(abbreviations_by_word: dict[str, str]) -> dict[str, str]:
    return {
        abbreviation: word
        for word, abbreviations in abbreviations_by_word.items()
        for abbreviation in abbreviations.split()
    }


# Expanded only as the first word of a street, where "pas" cannot be part of a name.
_STREET_TYPE_ABBREVIATIONS = {
    "allee": "al all allees",
    "avenue": "av ave aven avn",
    "boulevard": "bd bld blvd boul bvd blv",
    "carrefour": "car carr",
    "chaussee": "chs",
    "chemin": "ch che chem chm",
    "cite": "",
    "clos": "",
    "cour": "cours crs cr",
    "domaine": "dom",
    "esplanade": "esp espl",
    "galerie": "",
    "hameau": "ham",
    "impasse": "imp",
    "lotissement": "lot lotis",
    "mail": "",
    "montee": "mte",
    "parvis": "prv",
    "passage": "pas pass psg pge",
    "place": "pl plc",
    "pont": "",
    "port": "",
    "porte": "",
    "promenade": "prom",
    "quai": "q qu",
    "quartier": "qua quart",
    "residence": "res resid",
    "rondpoint": "rpt rdpt",
    "route": "rte rt",
    "rue": "r",
    "ruelle": "rle",
    "sente": "",
    "sentier": "sen sent",
    "square": "sq sqr",
    "traverse": "tra trav",
    "venelle": "ven",
    "villa": "vla",
    "voie": "",
}
STREET_TYPES = frozenset(_STREET_TYPE_ABBREVIATIONS)
STREET_TYPE_BY_ABBREVIATION = _index_abbreviations(_STREET_TYPE_ABBREVIATIONS)

WORD_BY_ABBREVIATION = _index_abbreviations(
    {
        "capitaine": "cne capt",
        "colonel": "cel",
        "commandant": "cdt cmdt",
        "docteur": "dr doct",
        "faubourg": "fg fbg faub",
        "general": "gal gen gl",
        "grand": "gd",
        "grande": "gde",
        "jean": "jn",
        "lieutenant": "lt",
        "marechal": "mal",
        "monseigneur": "mgr",
        "notre dame": "nd",
        "porte": "pte",
        "president": "pdt",
        "professeur": "pr prof",
        "saint": "st",
        "sainte": "ste",
        "sous": "ss",
        "zone artisanale": "za",
        "zone industrielle": "zi",
        # Dates and regnal numbers, which are written both ways.
        "premier": "1er ier",
        "deux": "2 ii",
        "trois": "3 iii",
        "quatre": "4 iv",
        "cinq": "5",
        "six": "6",
        "sept": "7",
        "huit": "8",
        "onze": "11",
        "quatorze": "14 xiv",
        "dix huit": "18",
        "dix neuf": "19",
        "vingt neuf": "29",
    }
)

STOP_WORDS = _split_words("a au aux d de des du en et l la le les")

# Words that separate a town's usual name from its qualifier, as in "Aulnay-sous-Bois".
TOWN_QUALIFIER_WORDS = _split_words("sur sous au aux en les le la de du")

CIVILITIES = _split_words("m mr mme mlle monsieur madame")

# Words that start free text about a building or a host, as in "résidence Les Lilas".
COMPLEMENT_WORDS = CIVILITIES | _split_words(
    "bat batiment chez ehpad foyer imm immeuble lotissement maison pavillon res residence tour"
)

# Titles and first names, which people leave out: "avenue Leclerc", "rue Gambetta".
OPTIONAL_NAME_WORDS = _split_words(
    """
    abbe amiral capitaine cardinal colonel commandant docteur general lieutenant marechal
    monseigneur president professeur
    adolphe albert alexandre alfred alphonse ambroise anatole andre antoine aristide armand
    arthur auguste camille charles claude denis edgar edmond edouard emile ernest etienne eugene
    felix ferdinand fernand francois frederic gabriel gaston georges guillaume gustave guy hector
    henri honore jacques jean joseph jules leon louis louise lucien marc marcel marie maurice
    michel nicolas paul philippe pierre raymond rene robert roger victor vincent
    """
)

HOUSE_NUMBER_SUFFIXES = {"bis": "b", "ter": "t", "quater": "q", "quinquies": "quinquies"}
