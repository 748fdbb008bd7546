import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from tests.fixtures.addresses import ADDRESSES, get_position
from tournelle.geocoding.geocoder import locate_address
from tournelle.geocoding.repository import AddressRepository


@pytest.fixture
def geocode_address(session, loaded_addresses):
    def geocode_near_practice(address, practice_postcode="75011"):
        repository = AddressRepository(session)
        return locate_address(repository, address=address, practice_postcode=practice_postcode)

    return geocode_near_practice


@pytest.mark.parametrize(
    ("address", "label"),
    [
        ("12 rue Oberkampf, 75011 Paris", "oberkampf"),
        ("12, RUE OBERKAMPF\n75011 PARIS\nFRANCE", "oberkampf"),
        ("12 rue Oberkampf Paris", "oberkampf"),
        ("12 rue Oberkampf Paris France", "oberkampf"),
        ("12 rue Oberkampf 75 011", "oberkampf"),
        ("n°12 rue Oberkampf Paris 11e", "oberkampf"),
        ("12-14 rue Oberkampf 75543 Paris Cedex 11", "oberkampf"),
        ("75011 Paris 12 rue Oberkampf", "oberkampf"),
        ("3 impasse du sacre coeur paris", "coeur"),
        ("8 rue de la Tour d’Auvergne, Paris", "tour"),
        ("25 rue d'Amiens, Aulnay s/ Bois", "amiens"),
        ("25 rue d'Amiens Aulnay", "amiens"),
    ],
)
def test_accepts_usual_address_formats(geocode_address, address, label):
    assert geocode_address(address) == get_position(label)


@pytest.mark.parametrize(
    ("address", "label"),
    [
        ("30 r. fbg St-Antoine 75011", "faubourg"),
        ("1 bd Voltaire Paris", "voltaire start"),
        ("60 av du Gal Leclerc Paris", "leclerc"),
        ("60 avenue Leclerc Paris", "leclerc"),
        ("2 av pte d orleans Paris", "orleans"),
        ("5 ter rue du Huit Mai 1945, Bondy", "mai ter"),
        ("12 Oberkampf Paris", "oberkampf"),
    ],
)
def test_expands_abbreviated_streets(geocode_address, address, label):
    assert geocode_address(address) == get_position(label)


@pytest.mark.parametrize(
    "address",
    [
        "12 rue Oberkamf Paris",
        "12 rue Oberkanpf 75011",
        "12 rue Obrekampf",
        "12 rueOberkampf Pari",
        "12 rue OberkampfParis",
        "12 rue Oberkampf 7011",
    ],
)
def test_tolerates_a_typo(geocode_address, address):
    assert geocode_address(address) == get_position("oberkampf")


@pytest.mark.parametrize(
    ("address", "label"),
    [
        ("12 bis rue Oberkampf Paris", "oberkampf bis"),
        ("12B, rue Oberkampf Paris", "oberkampf bis"),
        ("5T rue du 8 mai 1945 Bondy", "mai ter"),
        ("12 r Oberkampf Paris", "oberkampf"),
    ],
)
def test_distinguishes_house_number_suffixes(geocode_address, address, label):
    assert geocode_address(address) == get_position(label)


@pytest.mark.parametrize(
    "address",
    [
        "12 rue Oberkampf, bât. B, 3e étage gauche, 75011 Paris",
        "12 rue Oberkampf 3ème étage 75011",
        "12 rue Oberkampf bâtiment 2 étage 3 porte 14 Paris",
        "12 rue Oberkampf (code 25801)",
        "Appt 31 12 rue Oberkampf",
        "EHPAD Les Jardins du Marais 12, rue Oberkampf Paris",
        "12 rue Oberkampf résidence Les Tilleuls Paris",
        "12 rue Oberkampf, chez Mme Roux",
        "12 rue Oberkampf, 75011 Paris, sonner fort",
    ],
)
def test_ignores_building_details(geocode_address, address):
    assert geocode_address(address) == get_position("oberkampf")


@pytest.mark.parametrize(
    "address",
    [
        "12 rue Oberkampf, 44000 Nantes",
        "12 rue Oberkampf 44000",
        "12 rue Oberkampf Nantes",
        "12 rue Oberkampf, Nantes",
        "12 rue Oberkampf Pau",
        "Nantes, 12 rue Oberkampf",
        "12 rue Oberkampf chez Mme Roux Nantes",
        "12 rue Oberkampf 75011 Nantes",
        "12 rue Oberkampf 44000 Paris",
    ],
)
def test_rejects_a_town_that_is_not_loaded(geocode_address, address):
    assert geocode_address(address) is None


@pytest.mark.parametrize(
    "address",
    [
        "12 avenue Oberkampf Paris",
        "12 rue Oberkampf Bondy",
        "14 rue Oberkampf Paris",
        "12 ter rue Oberkampf Paris",
        "9 rue des Vergers",
        "5 ter rue du 8 mai 1944 Bondy",
        "boulevard Voltaire Paris",
        "75011 Paris",
        "12 rue",
        "",
    ],
)
def test_rejects_a_weak_match(geocode_address, address):
    assert geocode_address(address) is None


@pytest.mark.parametrize(
    "address",
    ["35 rue Durantn Paris", "23 rue Jules Guesde", "2 rue de l'Église, Tourouvre-au-Perche"],
)
def test_rejects_an_ambiguous_match(geocode_address, address):
    assert geocode_address(address) is None


@pytest.mark.parametrize(
    ("practice_postcode", "label"), [("75011", "pasteur paris"), ("93140", "pasteur bondy")]
)
def test_prefers_the_practice_postcode_when_no_town_is_named(
    geocode_address, practice_postcode, label
):
    assert geocode_address("4 rue Pasteur", practice_postcode) == get_position(label)


def test_searches_the_neighbouring_towns_when_no_town_is_named(geocode_address):
    assert geocode_address("25 rue d'Amiens", "93140") == get_position("amiens")


def test_does_not_search_far_from_the_practice_when_no_town_is_named(geocode_address):
    assert geocode_address("25 rue d'Amiens", "61190") is None


def test_accepts_the_postcode_of_another_district(geocode_address):
    assert geocode_address("12 rue Oberkampf 75009 Paris") == get_position("oberkampf")


def test_uses_the_former_municipality_to_settle_homonymous_streets(geocode_address):
    assert geocode_address("2 rue de l'Église 61190 Randonnai") == get_position("church randonnai")


def test_locates_a_hamlet_without_a_number(geocode_address):
    assert geocode_address("Lieu-dit La Grande Bruyère, 61190 Tourouvre") == get_position("farm")


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture], deadline=None)
@given(st.text(max_size=80) | st.from_regex(r"((12|bis|rue|chez|75011|ld|paris|,) ){1,8}"))
@example("lieu dit")
def test_returns_only_loaded_positions_for_arbitrary_text(geocode_address, address):
    assert geocode_address(address) in (None, *map(get_position, ADDRESSES))
