import { z } from "zod";
import { optionalText, text } from "../../../api/fields";
import { COUNTRIES } from "./countries";
import { ask, choice, type Context, words } from "../questions/kinds";
import { stateCode, STATES } from "./states";

const partOf = "Address";
const NO_STATE = "Enter a state, like TX";
const NO_ZIP = "Enter a 5-digit ZIP code";
const STATE = { kind: "state", label: "State", partOf, paired: true } as const;
const ZIP = { kind: "digits", label: "ZIP code", partOf } as const;

const state = z
    .string(NO_STATE)
    .overwrite(stateCode)
    .refine((code) => Object.hasOwn(STATES, code), NO_STATE)
    .describe("Two-letter postal code");
const zip = z
    .string(NO_ZIP)
    .overwrite((typed) => typed.trim().replace(/^(\d{5})[ -]?(\d{4})$/, "$1-$2"))
    .regex(/^\d{5}(-\d{4})?$/, NO_ZIP);

export const addressFields = {
    street: words("Street address", text(100, "Enter the street address"), { partOf }),
    unit: words("Apartment or unit", optionalText(20), { partOf }).optional(),
    city: words("City", text(60, "Enter the city"), { partOf }),
    state: ask(state, STATE),
    zip: ask(zip, ZIP),
};
export const address = z.object(addressFields, "Enter the address");
export type Address = z.infer<typeof address>;

export function isAbroad({ country }: { country?: string }): boolean {
    return Boolean(country) && country !== "US";
}

const atHome = { partOf, when: ({ here }: Context): boolean => !isAbroad(here) } as const;
const abroad = { partOf, when: ({ here }: Context): boolean => isAbroad(here) } as const;

/** Of a home that is not the loan's, and so may be in any country. */
export const addressAnywhere = z.object(
    {
        country: choice("Country, if not the U.S.", COUNTRIES, { partOf }).optional(),
        ...addressFields,
        state: ask(state, { ...STATE, ...atHome, needed: NO_STATE }).optional(),
        zip: ask(zip, { ...ZIP, ...atHome, needed: NO_ZIP }).optional(),
        region: words("Province", optionalText(60), {
            ...abroad,
            paired: true,
        }).optional(),
        postalCode: words("Postal code", optionalText(20), abroad).optional(),
    },
    "Enter the address",
);
export type AddressAnywhere = z.infer<typeof addressAnywhere>;
