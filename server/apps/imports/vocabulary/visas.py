from apps.candidates.models import Visa
from apps.imports.vocabulary.text import EnumVocabulary, split_words

FILLER_WORDS = {"visa", "holder", "status", "transfer"}

VISAS = EnumVocabulary(
    {
        Visa.H1B: "H1",
        Visa.GC: "Green Card, US Green Card, Permanent Resident, US Permanent Resident, LPR",
        Visa.USC: "US Citizen, USA Citizen, United States Citizen, American Citizen, Citizen",
        Visa.OPT: "OPT EAD, EAD OPT, F1 OPT, F1 OPT EAD, Initial OPT",
        Visa.STEM_OPT: (
            "OPT STEM, STEM OPT EAD, STEM EAD, F1 STEM OPT, F1 OPT STEM, STEM Extension, "
            "STEM OPT Extension, OPT STEM Extension, OPT EAD STEM, OPT Extension, STEM"
        ),
        Visa.CPT: "F1 CPT, Day 1 CPT",
        Visa.H4_EAD: "EAD H4",
        Visa.GC_EAD: "EAD GC, Green Card EAD, I-485 EAD, AOS EAD",
        Visa.TN: "TN1, TN2, TN Permit",
        Visa.L1: "L1A, L1B",
        Visa.L2_EAD: "EAD L2, L2S",
        Visa.E3: "",
        Visa.OTHER: "Others",
    },
    ambiguous_spellings={
        "EAD": [Visa.H4_EAD, Visa.GC_EAD, Visa.L2_EAD, Visa.OPT, Visa.STEM_OPT],
        "F1, F1 EAD, Student": [Visa.OPT, Visa.STEM_OPT, Visa.CPT],
        "H4": [Visa.H4_EAD, Visa.OTHER],
        "L2": [Visa.L2_EAD, Visa.OTHER],
        "Canadian, Canadian Citizen, Mexican Citizen": [Visa.TN, Visa.OTHER],
        "USC/GC, GC/USC": [Visa.USC, Visa.GC],
    },
)


def parse_visa(text: str) -> str:
    words = [word for word in split_words(text) if word not in FILLER_WORDS]
    return VISAS.parse_value(" ".join(words))
