import { z } from "zod";
import { WHO } from "../loan/application/steps";
import { PROGRAMS, PURPOSES } from "../loan/kinds";
import { RIGHTS } from "../loan/rights";
import { LOAN_STATUSES } from "../loan/status";
import type { RouteTable } from "./routeSpec";
import { denialFields } from "./denials";
import { day, done, id, instant, pageOf, pageQuery } from "./fields";
import { letterLimitFields } from "./letters";

/** What everyone on a loan may see of it. The figures are null until Submit. */
export const loanSchema = z.object({
    id,
    borrowerId: id,
    borrowerName: z.string(),
    coBorrowerId: id.nullable().default(null).describe("Once they have signed in and joined"),
    coBorrowerName: z.string().nullable().default(null),
    agentId: id.nullable(),
    agentConsent: z.boolean(),
    consentMissing: z
        .array(z.enum(WHO))
        .default([])
        .describe("The borrowers who have signed in and do not share it with the agent"),
    officerId: id,
    purpose: z.enum(PURPOSES),
    program: z.enum(PROGRAMS),
    amount: z.number().nullable(),
    price: z.number().nullable(),
    downPayment: z.number().nullable(),
    status: z.enum(LOAN_STATUSES),
    letterMaxPrice: z.number().nullable(),
    letterMinDown: z.number().nullable(),
    currentMilestone: z.string().nullable(),
    /** Open and rejected ones: those that wait for the borrower. */
    openConditions: z.number(),
    submittedConditions: z.number(),
    clearedConditions: z.number(),
    waitingFiles: z.number().default(0),
    requestedLetters: z.number(),
    closingDate: day.nullable().default(null),
    financingDate: day.nullable().default(null),
    createdAt: instant,
    submittedAt: instant.nullable(),
    estimateSentAt: instant.nullable(),
    finishedAt: instant
        .nullable()
        .default(null)
        .describe("When it closed, or was withdrawn or denied"),
    updatedAt: instant,
    rights: z.array(z.enum(RIGHTS)).default([]).describe("What the caller may do on it"),
});
export type Loan = z.infer<typeof loanSchema>;

const historyEntry = z.object({
    id,
    summary: z.string(),
    /** Null for a command or the passing of time. */
    actorName: z.string().nullable(),
    at: instant,
});

export const copyQuery = z.object({ version: z.enum(["current", "signed"]).optional() });

export const loanRoutes = {
    "POST /loans": {
        summary: "Start a draft. A borrower who has a draft gets that one.",
        access: ["borrower"],
        body: z.object({}),
        response: loanSchema,
    },
    "GET /loans": {
        summary: "The loans that the user may see, newest first",
        query: pageQuery,
        response: pageOf(loanSchema),
    },
    "GET /loans/:id": { summary: "One loan", response: loanSchema },
    "PATCH /loans/:id": {
        summary:
            "Officer: move the loan one status on or end it, and set its letter limits. " +
            "Waiting letters that the limits then cover are issued.",
        body: z.object({
            status: z.enum(LOAN_STATUSES, "That is not a status").optional(),
            ...denialFields,
            ...letterLimitFields,
        }),
        response: loanSchema,
    },
    "DELETE /loans/:id": {
        summary: "Borrower: discard a draft, with its answers and its thread",
        response: done,
    },
    "POST /loans/:id/withdrawal": {
        summary: "Borrower: ask the officer to withdraw the loan",
        response: done,
    },
    "DELETE /loans/:id/withdrawal": {
        summary: "Borrower or officer: drop that request and go on with the loan",
        response: done,
    },
    "POST /loans/:id/estimate-sent": {
        summary: "Officer: record that the Loan Estimate went out",
        response: loanSchema,
    },
    "DELETE /loans/:id/estimate-sent": {
        summary: "Officer: take that record back. An uploaded Loan Estimate still counts.",
        response: loanSchema,
    },
    "GET /loans/:id/history": {
        summary: "Borrower or officer: every change, with who and when, newest first",
        query: pageQuery,
        response: pageOf(historyEntry),
    },
    "GET /loans/:id/export/pdf": {
        summary: "Officer: the application as a PDF. The loan's history records it.",
        query: copyQuery,
        produces: "application/pdf",
    },
    "GET /loans/:id/export/mismo": {
        summary: "Officer: the application as MISMO 3.4 XML. The loan's history records it.",
        produces: "application/xml",
    },
} as const satisfies RouteTable;
