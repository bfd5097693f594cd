import type { Applicant } from "@mortgage/core/loan/application/applicants";
import type { Demographics } from "@mortgage/core/loan/application/schema";
import * as codes from "./codes";
import { money, ulad, type Tree } from "./tree";

function yesOrNo(answer: unknown): string {
    return answer ? "Yes" : "No";
}

export function declarationTree({ declarations: said, citizenship }: Applicant): Tree {
    const { ownedHome } = said;
    return {
        DECLARATION_DETAIL: {
            BankruptcyIndicator: said.bankruptcy !== null,
            CitizenshipResidencyType: codes.CITIZENSHIP[citizenship],
            HomeownerPastThreeYearsType: yesOrNo(ownedHome),
            IntentToOccupyType: yesOrNo(said.willLiveThere),
            OutstandingJudgmentsIndicator: said.judgments,
            PartyToLawsuitIndicator: said.lawsuit,
            PresentlyDelinquentIndicator: said.federalDebt,
            PriorPropertyDeedInLieuConveyedIndicator: said.deedInLieu,
            PriorPropertyForeclosureCompletedIndicator: said.foreclosure,
            PriorPropertyShortSaleCompletedIndicator: said.shortSale,
            PriorPropertyTitleType: ownedHome && codes.TITLE[ownedHome.title],
            PriorPropertyUsageType: ownedHome && codes.USAGE[ownedHome.occupancy],
            PropertyProposedCleanEnergyLienIndicator: said.priorityLien,
            UndisclosedBorrowedFundsAmount: money(said.borrowedMoney?.amount),
            UndisclosedBorrowedFundsIndicator: said.borrowedMoney !== null,
            UndisclosedComakerOfNoteIndicator: said.coSigner,
            UndisclosedCreditApplicationIndicator: said.newCredit,
            UndisclosedMortgageApplicationIndicator: said.otherMortgage,
            EXTENSION: ulad("DECLARATION_DETAIL", {
                "ULAD:SpecialBorrowerSellerRelationshipIndicator": said.tiedToSeller,
            }),
        },
    };
}

function genderOf(sex: Demographics["sex"]): string {
    const [female, male] = [sex.includes("female"), sex.includes("male")];
    if (female && male) return "ApplicantSelectedBothMaleAndFemale";
    return female ? "Female" : male ? "Male" : "InformationNotProvidedUnknown";
}

/** Only what was ticked: a category is never inferred from one of its details. */
export function monitoringTree({ ethnicity, race, sex, ...written }: Demographics): Tree {
    const ethnicities = ethnicity.map((answer) => codes.ETHNICITY[answer]);
    return {
        GOVERNMENT_MONITORING_DETAIL: {
            HMDAEthnicityCollectedBasedOnVisualObservationOrSurnameIndicator: false,
            HMDAEthnicityRefusalIndicator: ethnicity.includes("declined"),
            HMDAGenderCollectedBasedOnVisualObservationOrNameIndicator: false,
            HMDAGenderRefusalIndicator: sex.includes("declined"),
            HMDARaceCollectedBasedOnVisualObservationOrSurnameIndicator: false,
            HMDARaceRefusalIndicator: race.includes("declined"),
            EXTENSION: ulad("GOVERNMENT_MONITORING_DETAIL", {
                "ULAD:ApplicationTakenMethodType": "Internet",
                "ULAD:HMDAGenderType": genderOf(sex),
            }),
        },
        HMDA_ETHNICITY_ORIGINS: {
            HMDA_ETHNICITY_ORIGIN: ethnicities.map(({ detail }) => ({
                HMDAEthnicityOriginType: detail,
                HMDAEthnicityOriginTypeOtherDescription:
                    detail === "Other" ? written.otherHispanic : null,
            })),
        },
        HMDA_RACES: {
            HMDA_RACE: race.map((answer) => ({
                HMDA_RACE_DESIGNATIONS: {
                    HMDA_RACE_DESIGNATION: {
                        EXTENSION: ulad("HMDA_RACE_DESIGNATION", {
                            "ULAD:HMDARaceDesignationOtherAsianDescription":
                                answer === "other_asian" ? written.otherAsian : null,
                            "ULAD:HMDARaceDesignationOtherPacificIslanderDescription":
                                answer === "other_pacific_islander"
                                    ? written.otherPacificIslander
                                    : null,
                            "ULAD:HMDARaceDesignationType": codes.RACE[answer].detail,
                        }),
                    },
                },
                HMDA_RACE_DETAIL: {
                    HMDARaceType: codes.RACE[answer].category,
                    HMDARaceTypeAdditionalDescription:
                        answer === "american_indian" ? written.tribe : null,
                },
            })),
        },
        EXTENSION: ulad("GOVERNMENT_MONITORING", {
            "ULAD:HMDA_ETHNICITIES": {
                "ULAD:HMDA_ETHNICITY": ethnicities.map(({ category }) => ({
                    "ULAD:HMDAEthnicityType": category,
                })),
            },
        }),
    };
}
