"""The garments, customers and phrases of the demo workshop."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from seamline.enums import RejectionReason

# The worker simulator reads the same file.
TARGETS_BY_GARMENT: dict[str, list[dict[str, Any]]] = json.loads(
    Path(__file__).with_name("targets.json").read_text()
)


@dataclass(frozen=True)
class Garment:
    name: str
    id_prefix: str
    department_name: str
    instructions: list[str]
    alterations: list[str]


SHIRT = Garment(
    "Shirt",
    "SH",
    "Shirts",
    [
        "Blue striped poplin. Semi-spread collar, single cuffs, no chest pocket.",
        "Match the stripes at the yoke. Felled side seams, 8 stitches per cm.",
        "Slim fit with two back darts. Allow 1 cm on the left cuff for a watch.",
    ],
    ["Shortened sleeves 1.5 cm", "Took in sides 1 cm", "Added back darts", "Moved cuff buttons"],
)
JACKET = Garment(
    "Jacket",
    "JK",
    "Suits",
    [
        "Navy windowpane wool, half canvas. Two buttons, notch lapel, double vent.",
        "Right shoulder sits 1 cm lower. Working cuff buttons, full lining.",
        "Match the check across the pocket flaps. Pick stitch the lapels.",
    ],
    ["Closed the collar gap", "Shortened sleeves 1 cm", "Took in sides", "Replaced the lining"],
)
TROUSERS = Garment(
    "Trousers",
    "TR",
    "Suits",
    [
        "Sand cotton twill. Flat front, 4 cm turn-ups, half break.",
        "Leave 3 cm of inlay at the back seam. Zip fly with a hook and bar.",
        "Taper from the knee. Line to the knee in viscose.",
    ],
    ["Hemmed 2 cm", "Tapered the legs", "Let out the waist 1.5 cm", "Replaced the zip"],
)
DRESS = Garment(
    "Dress",
    "DR",
    "Dresses",
    [
        "Burgundy dotted crepe. Cap sleeves, invisible back zip, midi length.",
        "Let the skirt hang overnight before hemming. Line the bodice.",
        "French seams throughout. Three brass buttons on the bodice.",
    ],
    ["Took in the waist 1 cm", "Added bust darts", "Hemmed 3 cm", "Moved buttons"],
)
GARMENTS = [SHIRT, JACKET, TROUSERS, DRESS]

UNIFORM_CUSTOMER = "Harbour Hotel uniforms"
UNIFORM_INSTRUCTIONS = "Front desk uniform in blue striped poplin. Sew the size label in the yoke."
CUSTOMERS = [
    "Okafor wedding",
    "Lindqvist & Partners",
    "City Opera wardrobe",
    "Ms. Tanaka",
    "Mr. Haddad",
    "Northgate School",
    "Café Marigold",
    "Dr. Kowalska",
    "Riverside Choir",
    "Mrs. Fernández",
    "Atlas Airways crew",
    "Mr. O'Connell",
    "Papadopoulos family",
]

FORM_NOTES = [
    "",
    "Pressed and on the rail.",
    "The cloth frays easily, so I overlocked all inside edges.",
    "Spare buttons are in the bag with the label.",
    "Measured after pressing.",
]
REWORK_NOTE = "Corrected as asked, and pressed again."
APPROVAL_COMMENTS = ["", "", "", "Clean finish.", "Very good pattern matching."]
# A rejection for a measurement gets a comment that names the measurement.
REJECTION_COMMENTS = {
    RejectionReason.STITCHING: "The left side seam puckers. Unpick and sew it again.",
    RejectionReason.FABRIC_FAULT: "There is a pulled thread on the back panel. Recut it.",
    RejectionReason.STAIN: "Chalk and an oil mark show near the hem.",
    RejectionReason.BUTTONS_OR_ZIP: "The top button is loose and off centre.",
    RejectionReason.PRESSING: "The seams are not pressed flat.",
    RejectionReason.INSTRUCTION_MISSED: "Please read the instructions again and finish as asked.",
}
