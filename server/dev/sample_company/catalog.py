"""The fictional people, units, customers and loads of the sample company."""

from typing import NamedTuple

from winchline.assets.rules import AssetType
from winchline.jobs.rules import RouteState

TIME_ZONE = "America/Chicago"


class Unit(NamedTuple):
    unit_number: str
    type: AssetType
    length_ft: float
    height_ft: float
    axles: int
    empty_weight_lb: int
    width_ft: float = 8.5


class Crew(NamedTuple):
    driver_name: str
    truck: str
    trailer: str


class Load(NamedTuple):
    load_desc: str
    load_length_ft: float
    load_width_ft: float
    load_height_ft: float
    load_weight_lb: int
    rate: int


class Route(NamedTuple):
    customer: str
    po_number: str
    signer_name: str
    pickup: str
    dropoff: str
    notes: str
    route_states: tuple[RouteState, ...] = (RouteState.TX,)


UNITS = (
    Unit("T-288", AssetType.TRUCK, 24, 11, 3, 19_800),
    Unit("T-305", AssetType.TRUCK, 23, 10.5, 3, 18_200),
    Unit("T-410", AssetType.TRUCK, 24, 11, 3, 19_400),
    Unit("T-417", AssetType.TRUCK, 24, 11, 3, 18_900),
    Unit("T-422", AssetType.TRUCK, 25, 11.5, 4, 20_100),
    Unit("T-431", AssetType.TRUCK, 24, 11, 3, 19_100),
    Unit("T-436", AssetType.TRUCK, 24, 11, 3, 19_300),
    Unit("W-12", AssetType.TRUCK, 25, 11.5, 3, 24_600),
    Unit("F-22", AssetType.FLOAT, 48, 5, 3, 13_800),
    Unit("F-27", AssetType.FLOAT, 48, 5, 3, 13_600),
    Unit("F-31", AssetType.FLOAT, 45, 5, 2, 12_400),
    Unit("F-35", AssetType.FLOAT, 45, 5, 2, 12_200),
    Unit("L-08", AssetType.TRAILER, 53, 2, 3, 21_500),
    Unit("L-11", AssetType.TRAILER, 48, 2, 2, 14_900),
    Unit("L-14", AssetType.TRAILER, 48, 3.5, 2, 12_900),
)
RETIRED_UNIT_NUMBER = "T-288"

# The first two drivers have the logins of dev/accounts.json.
VEGA = Crew("Marco Vega", "T-410", "F-22")
WHITAKER = Crew("Dale Whitaker", "T-417", "L-11")
CARRASCO = Crew("Luis Carrasco", "T-422", "F-27")
SUTTON = Crew("Brandi Sutton", "T-305", "F-31")
MUNOZ = Crew("Adrian Muñoz", "T-436", "L-14")
RAINEY = Crew("Curtis Rainey", "T-431", "F-35")
CREWS = (VEGA, WHITAKER, CARRASCO, SUTTON, MUNOZ, RAINEY)

PENDING_USER_NAME = "Travis Boyd"

DOGHOUSE = Load("Doghouse", 28, 8.5, 8.5, 24_000, 2_400)
DRILL_PIPE = Load("Drill pipe, 120 joints", 31, 8, 5, 44_500, 1_950)
CASING = Load("9-5/8 casing, 26 joints", 42, 8, 5.5, 43_700, 1_850)
CATWALK = Load("Catwalk", 45, 8, 4, 31_000, 2_150)
BOP_STACK = Load("BOP stack", 14, 8, 8, 38_000, 2_750)
RIG_MATS = Load("Rig mats", 40, 8, 6, 42_000, 1_600)
GENERATOR_HOUSE = Load("Generator house", 40, 12.5, 9, 52_000, 4_200)
MUD_PUMP = Load("Mud pump skid", 26, 10, 8.5, 46_000, 3_850)
SHAKER_TANK = Load("Shaker tank", 44, 10, 8.5, 46_000, 3_400)
FRAC_TANK = Load("Frac tank", 46, 9.5, 9, 29_500, 2_900)
SUCTION_TANK = Load("Suction tank", 45, 13, 8.5, 48_000, 4_450)
SUBSTRUCTURE = Load("Substructure", 46, 15 + 4 / 12, 11.5, 88_000, 7_800)

LOVING_RIG_MOVE = Route(
    "Pecos Basin Drilling",
    "27-0114",
    "R. Dunlap",
    "Rig 214, Loving County",
    "Mentone 12H, Loving County",
    "From Mentone, 6 mi north on CR 300, left at the second cattle guard. Check in with Dunlap.",
)
ODESSA_TO_RIG = Route(
    "Pecos Basin Drilling",
    "27-0098",
    "R. Dunlap",
    "Odessa yard",
    "Rig 214, Loving County",
    "SH 302 west through Kermit. Rig sign on the right, 4 mi before Mentone.",
)
MIDLAND_TO_EDDY = Route(
    "Llano Energy",
    "AFE 55210",
    "J. Ortega",
    "Midland pipe yard",
    "Salado 7H, Eddy County",
    "NM 128 west from Jal. H2S monitor required on location.",
    (RouteState.TX, RouteState.NM),
)
MONAHANS_TO_REEVES = Route(
    "Red Bluff Operating",
    "RB-4471",
    "B. Mullen",
    "Monahans yard",
    "Toyah Creek 3H, Reeves County",
    "Gate guard has the list. Lease speed limit is 15 mph.",
)
MIDLAND_TO_MARTIN = Route(
    "Sandhills Well Service",
    "PO 80362",
    "L. Bradley",
    "Midland pipe yard",
    "Tarzan 21H, Martin County",
    "SH 349 north, east on SH 176. Forklift on location until 6 PM.",
)
ROUTES = (LOVING_RIG_MOVE, ODESSA_TO_RIG, MIDLAND_TO_EDDY, MONAHANS_TO_REEVES, MIDLAND_TO_MARTIN)
