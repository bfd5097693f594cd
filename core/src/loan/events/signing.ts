import { NOTICE_NAMES } from "../../documents/kinds";
import { formatDay, type Day } from "../../time/days";
import type { DisclosureKind } from "../clocks/disclosures";
import { rule, type EventRule, type Notices, type Wording } from "./rule";

type Named = { name: string };
type Titled = { title: string };
type Intent = Named & { by: "app" | "phone" | "paper"; givenOn: Day };

/** No agent learns of any of these. One about no single document has the loan's id as its `refId`. */
function privately<Data>(history: EventRule<Data>["history"], to: Notices<Data>): EventRule<Data> {
    return { seenBy: "finances", stale: ["loan"], history, notifies: { as: "document", to } };
}

function toAll<Data>(say: (data: Data) => Wording): Notices<Data> {
    return { borrower: say, officer: say };
}

export const INTENT_WORDS = { app: "in the app", phone: "by phone", paper: "on paper" } as const;

export const SIGNING_EVENTS = {
    /** For the borrower whom another event leaves out. */
    signingChanged: rule({ seenBy: "finances", stale: ["loan"] }),
    eConsentGiven: privately<Named & { delivered: boolean }>(
        () => "Consented to electronic records",
        {
            officer: ({ name, delivered }) => ({
                title: `${name} takes disclosures in the app`,
                body: delivered
                    ? "What you sent now counts as given, so it needs no paper."
                    : undefined,
            }),
        },
    ),
    eConsentWithdrawn: privately<Named>(() => "Chose paper instead of electronic records", {
        officer: ({ name }) => ({
            title: `Send paper to ${name}`,
            body: "They don't consent to electronic records. Give disclosures and anything to sign on paper.",
        }),
    }),
    paperNeeded: privately<{ kind: DisclosureKind; names: string[] }>(undefined, {
        officer: ({ kind, names }) => ({
            title: `Send paper to ${names.join(" and ")}`,
            body: `Without their electronic consent, the ${NOTICE_NAMES[kind]} counts only once you record a paper copy.`,
        }),
    }),
    signatureAsked: privately<Titled>(({ title }) => `Sent for signature: ${title}`, {
        borrower: ({ title }) => ({ title: "A document to sign", body: title }),
    }),
    signatureCancelled: privately<Titled>(({ title }) => `Took back: ${title}`, {
        borrower: ({ title }) => ({
            title: "A document was taken back",
            body: `${title} needs nothing more from you.`,
        }),
    }),
    documentSigned: privately<Named & Titled>(
        ({ title }) => `Signed: ${title}`,
        toAll(({ name, title }) => ({ title: `${name} signed a document`, body: title })),
    ),
    signatureDeclined: privately<Named & Titled & { note: string }>(
        ({ title }) => `Declined to sign: ${title}`,
        {
            officer: ({ name, title, note }) => ({
                title: `${name} declined to sign`,
                body: `${title} · ${note}`,
            }),
        },
    ),
    intentGiven: privately<Intent>(
        ({ name, by, givenOn }) =>
            by === "app"
                ? "Gave intent to proceed"
                : `Recorded that ${name} gave intent to proceed ${INTENT_WORDS[by]} on ${formatDay(givenOn)}`,
        toAll(({ name, by }) => ({
            title: `${name} intends to proceed`,
            body: `Given ${INTENT_WORDS[by]}`,
        })),
    ),
    intentUnrecorded: privately<object>(() => "Took back the record of an intent to proceed", {
        borrower: () => ({ title: "The record of your intent to proceed was taken back" }),
    }),
    waiverRecorded: privately<{ signedOn: Day }>(
        ({ signedOn }) => `Recorded an emergency waiver, signed on paper on ${formatDay(signedOn)}`,
        { borrower: () => ({ title: "Your emergency waiver is on the loan" }) },
    ),
};
