import { z } from "zod";
import { LIMIT_KINDS } from "../finance/programs/loanLimits";
import { stateCode } from "../loan/application/places/states";
import type { RouteTable } from "./routeSpec";
import { pageOf } from "./fields";

const NO_STATE = "Give the state's two letters";
const NO_COUNTY = "Give the county's three-digit code, such as 053";

export const twoLetterState = z
    .string(NO_STATE)
    .overwrite(stateCode)
    .regex(/^[A-Z]{2}$/, NO_STATE);
/** A county's FIPS code within its state. */
export const countyCode = z
    .string(NO_COUNTY)
    .trim()
    .regex(/^\d{3}$/, NO_COUNTY);

const byUnits = z.array(z.number()).nullable();
const countyLimitsSchema = z.object({
    fha: byUnits,
    conforming: byUnits,
    fhaYear: z.int().nullable(),
    conformingYear: z.int().nullable(),
});

const countySchema = z.object({ code: z.string(), name: z.string(), limits: countyLimitsSchema });
export type County = z.infer<typeof countySchema>;

const limitFileSchema = z.object({ kind: z.enum(LIMIT_KINDS), year: z.int(), counties: z.int() });
export type LimitFile = z.infer<typeof limitFileSchema>;

export const loanLimitRoutes = {
    "GET /loan-limits": {
        summary: "A county's limits for one to four units, or null where no loaded file has it",
        query: z.object({ state: twoLetterState, county: countyCode }),
        response: countyLimitsSchema,
    },
    "GET /loan-limits/counties": {
        summary: "All of a state's loaded counties by name, each with its limits",
        query: z.object({ state: twoLetterState }),
        response: pageOf(countySchema),
    },
    "GET /loan-limits/files": {
        summary: "Which of HUD's two county files are loaded",
        response: pageOf(limitFileSchema),
    },
    "POST /loan-limits/files": {
        summary:
            "Load one of HUD's county files in place of the last of its kind. 409 if it is for an earlier year.",
        access: ["officer"],
        licensed: true,
        form: z.looseObject({}),
        response: limitFileSchema,
    },
} as const satisfies RouteTable;
