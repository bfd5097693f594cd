import type { LoanDocument } from "@mortgage/core/api/documents";
import type { Page } from "@mortgage/core/api/fields";
import type { Loan } from "@mortgage/core/api/loans";
import type { Thread } from "@mortgage/core/api/messages";
import type { Milestone } from "@mortgage/core/api/milestones";
import type { PipelineLoan } from "@mortgage/core/api/pipeline";
import { type Member, rightsOf } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import type { PersistedClient } from "@tanstack/query-persist-client-core";
import { dehydrate, type InfiniteData, QueryClient, type QueryKey } from "@tanstack/react-query";
import type { Upgrades } from "../storage/upgrades";
import { readKey } from "./cache";

type Step<Reply> = (old: Reply, userId: string) => Reply;

function each<Item>(step: Step<Item>): Step<Pick<Page<Item>, "items">> {
    return (page, userId) => ({ ...page, items: page.items.map((item) => step(item, userId)) });
}

function adding(fields: object): (old: object) => object {
    return (old) => ({ ...old, ...fields });
}

const unrevised = adding({ revision: 0 });
const letter = adding({ purpose: "purchase", requestedById: null });
const scenario = adding({ revision: "0" });

const loan: Step<Loan> = (old, userId) => {
    const members: Member[] = [
        { userId: old.borrowerId, part: "borrower", shares: old.agentConsent },
        { userId: old.officerId, part: "officer", shares: false },
        { userId: old.agentId ?? "", part: "agent", shares: false },
    ];
    return {
        ...old,
        rights: rightsOf(userId, { status: old.status, members }),
        ...{ coBorrowerId: null, coBorrowerName: null, closingDate: null, financingDate: null },
        consentMissing: old.agentConsent ? [] : ["borrower"],
        waitingFiles: old.submittedConditions,
        finishedAt: isFinal(old.status) ? old.updatedAt : null,
    };
};

const pipelineLoan: Step<PipelineLoan> = (old, userId) => ({
    ...old,
    ...loan(old, userId),
    ...{ estimateMarkedAt: null, incompleteNoticeAt: null, unanswered: null, address: null },
    due: old.needs.map((need) => ({
        need,
        day: (need === "estimate" && old.estimateDue) || old.today,
    })),
});

const thread: Step<Thread> = (old, userId) => {
    const members = old.readers.map(({ id, role }) => ({ userId: id, part: role, shares: true }));
    const rights = rightsOf(userId, { status: old.status, members });
    return { ...old, rights, coBorrowerName: null, toJoin: null };
};

const document: Step<LoanDocument> = (old) => ({
    ...old,
    asks: old.notice && "receipt",
    reviewer: null,
});

const milestone: Step<Milestone> = (old) => ({ ...old, isClosing: old.name === "Closing" });

type WithLoan = { loan: Loan | null; milestones?: Milestone[]; condition?: object | null };

const withLoan: Step<WithLoan> = (old, userId) => ({
    ...old,
    loan: old.loan && loan(old.loan, userId),
    ...(old.milestones && { milestones: old.milestones.map((one) => milestone(one, userId)) }),
});

const standing: Step<WithLoan> = (old, userId) => ({
    ...withLoan(old, userId),
    condition: old.condition && { ...old.condition, template: null, personal: false, who: null },
    preApprovedUpTo: null,
    teammates: [],
    signingStep: null,
    timeline: null,
    closing: null,
    terms: null,
    addition: null,
    contract: null,
});

/** What the replies of version 1 lack. These are near enough to show until the server answers. */
const FROM_VERSION_1: Record<string, ((old: never, userId: string) => unknown) | undefined> = {
    "GET /loans": each(loan),
    "GET /loans/:id": loan,
    "GET /pipeline": each(pipelineLoan),
    "GET /pipeline/counts": adding({ closing_this_week: 0 }),
    "GET /clients": each((old: WithLoan, userId) => ({ ...withLoan(old, userId), address: null })),
    "GET /loans/:id/home": standing,
    "GET /loans/:id/overview": (old: { loan: PipelineLoan }, userId) => ({
        ...standing(old, userId),
        loan: pipelineLoan(old.loan, userId),
        coBorrower: null,
    }),
    "GET /home": (old: { latest: WithLoan | null; news: object | null }, userId) => ({
        ...old,
        invitations: [],
        news: old.news && unrevised(old.news),
        latest: old.latest && standing(old.latest, userId),
    }),
    "GET /loans/:id/application": (old: { items: object[]; amendments: object[] }, userId) => ({
        ...each(adding({ version: 1, yours: null }))(old, userId),
        amendments: old.amendments.map(adding({ consents: [] })),
        ...{ signedCopy: null, yours: null, other: null },
    }),
    "GET /loans/:id/milestones": each(milestone),
    "GET /loans/:id/conditions": each(
        adding({ verdict: "", template: null, who: null, whoName: null }),
    ),
    "GET /loans/:id/documents": each(document),
    "GET /documents/:id": document,
    "GET /loans/:id/letters": each(letter),
    "GET /letters/:id": letter,
    "GET /me/team": adding({ teammates: [] }),
    "GET /officers": each(adding({ managesStaff: false })),
    "GET /invites": each(adding({ lastDay: null })),
    "GET /loans/:id/letter-limits": adding({
        lapsed: false,
        revision: 0,
        minDownPercent: null,
        leanest: null,
        bands: [{ upTo: null, leastPercent: 0 }],
    }),
    "GET /loans/:id/thread": thread,
    "GET /threads": each(thread),
    "GET /listings": each(adding({ listedAt: null, priceCut: null })),
    "GET /news": each(unrevised),
    "GET /news/:id": unrevised,
    "GET /rate-sheet": unrevised,
    "GET /scenarios": each(scenario),
    "GET /scenarios/:id": scenario,
};

function upgradeReply(key: QueryKey, data: unknown, userId: string): unknown {
    const { route, paged } = readKey(key);
    const step = (reply: unknown): unknown =>
        FROM_VERSION_1[route]?.(reply as never, userId) ?? reply;
    const list = data as InfiniteData<unknown>;
    return paged ? { ...list, pages: list.pages.map(step) } : step(data);
}

export function cacheUpgrades(userId: string): Upgrades {
    return {
        1(kept: { key: QueryKey; data: unknown; updatedAt: number }[]): PersistedClient {
            const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
            for (const { key, data, updatedAt } of kept) {
                client.setQueryData(key, upgradeReply(key, data, userId), { updatedAt });
            }
            return { timestamp: Date.now(), buster: "", clientState: dehydrate(client) };
        },
    };
}
