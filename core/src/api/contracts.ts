import { z } from "zod";
import { address } from "../loan/application/places/addresses";
import { CONTRACT_STATUSES, PROPOSAL_KINDS, TERMS } from "../loan/contracts";
import type { RouteTable } from "./routeSpec";
import { amount, amountOrZero, day, id, instant, phone, text } from "./fields";

export const MAX_CONTRACT_FILES = 20;

/** Left out of a change, an optional term stays. Null takes it away. */
export const contractFields = z.object({
    address,
    price: amount,
    downPayment: amountOrZero,
    closingDate: day,
    financingDate: day.nullish(),
    earnestMoney: amountOrZero.nullish(),
    sellerCredit: amountOrZero.nullish(),
    titleCompany: text(120).nullish(),
    titlePhone: phone.nullish(),
});
export type ContractFields = z.infer<typeof contractFields>;

export const contractReason = z.object({ reason: text(500, "Say why") });

const contractSchema = z.object({
    id,
    loanId: id,
    kind: z.enum(PROPOSAL_KINDS),
    status: z.enum(CONTRACT_STATUSES),
    address: z.object({
        street: z.string(),
        unit: z.string().optional(),
        city: z.string(),
        state: z.string(),
        zip: z.string(),
    }),
    price: z.number(),
    downPayment: z.number(),
    closingDate: day,
    financingDate: day.nullable(),
    earnestMoney: z.number().nullable(),
    sellerCredit: z.number().nullable(),
    titleCompany: z.string().nullable(),
    titlePhone: z.string().nullable(),
    changed: z.array(z.enum(TERMS)).describe("The terms that accepting it sets"),
    documentIds: z.array(id),
    letterId: id.nullable(),
    reason: z.string().nullable().describe("Why it was declined, or fell through"),
    proposedById: id,
    proposedByName: z.string(),
    createdAt: instant,
    decidedAt: instant.nullable(),
});
export type Contract = z.infer<typeof contractSchema>;

const loanContracts = z.object({
    current: contractSchema.nullable().describe("The contract that stands"),
    waiting: contractSchema.nullable().describe("What waits for the officer"),
    earlier: z.array(contractSchema).describe("The last 50, newest first"),
    revision: z.string(),
    today: day.describe("In the lender's time zone"),
    applied: contractSchema
        .pick({ address: true, earnestMoney: true, sellerCredit: true })
        .nullable()
        .describe("The home that the application names. Never given to an agent."),
});
export type LoanContracts = z.infer<typeof loanContracts>;

/** What Loan home says of the latest one. */
export const contractSummary = contractSchema
    .pick({ kind: true, status: true })
    .extend({ street: z.string() });
export type ContractSummary = z.infer<typeof contractSummary>;

const offerId = id.optional().describe("The waiting one as it was shown. Any other answers 409.");
const revision = z
    .string()
    .max(200)
    .optional()
    .describe("As it was shown. If someone else has changed anything since, 409.");

export const contractRoutes = {
    "GET /loans/:id/contract": {
        summary: "A purchase's contract, what waits for the officer, and what came before",
        response: loanContracts,
    },
    "POST /loans/:id/contract": {
        summary:
            "Report an accepted offer, or propose a change to the contract. It waits for the " +
            "officer, in place of any that was waiting.",
        body: contractFields.extend({
            documentIds: z
                .array(id)
                .max(MAX_CONTRACT_FILES, `Add at most ${MAX_CONTRACT_FILES} files`)
                .optional()
                .describe("The contract, uploaded for no condition"),
            letterId: id.nullish(),
            accept: z.boolean().optional().describe("Officer: accept it at once"),
            revision,
        }),
        response: contractSchema,
    },
    "POST /loans/:id/contract/accept": {
        summary:
            "Officer: accept what waits. It amends the application, files the contract and sets the dates.",
        body: z.object({ offerId }),
        response: contractSchema,
    },
    "POST /loans/:id/contract/decline": {
        summary: "Officer: decline what waits, with a reason that the agent also reads",
        body: contractReason.extend({ offerId }),
        response: contractSchema,
    },
    "POST /loans/:id/contract/withdraw": {
        summary: "Its sender or a borrower: take back what waits",
        body: z.object({ offerId }),
        response: contractSchema,
    },
    "POST /loans/:id/contract/end": {
        summary:
            "Say that the contract fell through. The officer's word resumes the search, and " +
            "anyone else's waits for the officer.",
        body: contractReason.extend({ revision }),
        response: contractSchema,
    },
} as const satisfies RouteTable;
