import type { Received, RouteKey } from "@mortgage/core/api/routes";
import { NO_PROCESSOR } from "../access/team";
import {
    cameLater,
    confides,
    follows,
    isStaffOn,
    readsMessage,
    seesFinances,
    talks,
} from "./model";
import type { Loan, User } from "./model";

/** One reply that a person could have on screen. */
export interface Screen {
    route: RouteKey;
    url: string;
    loan?: Loan;
    /** Whether their part allows it. Left out where the model does not say. */
    allowed?: boolean;
    status: number;
    text: string;
}

type Role = User["role"];
const ALL: Role[] = ["borrower", "agent", "officer"];

const OWN: [route: RouteKey, roles: Role[], query?: string][] = [
    ["GET /me", ALL],
    ["GET /me/team", ALL],
    ["GET /me/deletion", ALL],
    ["GET /lender", ALL],
    ["GET /invites", ALL],
    ["GET /notifications/inbox", ALL],
    ["GET /threads", ALL],
    ["GET /loans", ALL],
    ["GET /news", ALL],
    ["GET /rate-sheet", ALL],
    ["GET /loan-limits", ["borrower"], "?state=TX&county=453"],
    ["GET /loan-limits/counties", ["agent"], "?state=TX"],
    ["GET /loan-limits/files", ["officer"]],
    ["GET /scenarios", ALL],
    ["GET /listings", ALL],
    ["GET /saved-searches", ALL],
    ["GET /home", ["borrower"]],
    ["GET /clients", ["agent"]],
    ["GET /review-queue", ["officer"]],
    ["GET /leads", ["officer"]],
    ["GET /me/invite-link", ["agent", "officer"]],
    ["GET /partnerships", ["agent", "officer"]],
    ["GET /officers", ["officer"]],
    ["GET /me/teammates", ["officer"]],
    ["GET /me/handover", ["officer"]],
    ["GET /pipeline", ["officer"]],
    ["GET /pipeline", ["officer"], "?view=needs_me"],
    ["GET /pipeline/counts", ["officer"]],
];

const manages = (user: User, loan: Loan): boolean => follows(user, loan) && isStaffOn(user, loan);

const OF_A_LOAN: [route: RouteKey, may: typeof follows, query?: string][] = [
    ["GET /loans/:id", follows],
    ["GET /loans/:id/home", follows],
    ["GET /loans/:id/teammates", follows],
    ["GET /loans/:id/milestones", follows],
    ["GET /loans/:id/conditions", follows],
    ["GET /loans/:id/documents", follows],
    ["GET /loans/:id/deliveries", follows],
    ["GET /loans/:id/paperless", follows],
    ["GET /loans/:id/letters", follows],
    ["GET /loans/:id/contract", follows],
    ["GET /loans/:id/letter-limits", follows],
    ["GET /loans/:id/timeline", follows],
    ["GET /loans/:id/closing", follows],
    ["GET /loans/:id/closing/checks", manages],
    ["GET /loans/:id/disclosures", seesFinances],
    ["GET /loans/:id/readings", seesFinances],
    ["GET /loans/:id/signing", seesFinances],
    ["GET /loans/:id/thread", talks],
    ["GET /loans/:id/messages", talks],
    ["GET /loans/:id/overview", manages],
    ["GET /loans/:id/co-borrower", seesFinances],
    ["GET /loans/:id/added-part", seesFinances],
    ["GET /loans/:id/verified", manages],
    ["GET /loans/:id/notes", manages],
    ["GET /loans/:id/sent-checks", manages],
    ["GET /loans/:id/application", seesFinances],
    ["GET /loans/:id/qualification", seesFinances],
    ["GET /loans/:id/terms", (user, loan) => seesFinances(user, loan) && loan.status !== "draft"],
    ["GET /loans/:id/application", seesFinances, "?version=signed"],
    ["GET /loans/:id/history", seesFinances],
    ["GET /loans/:id/denial", (user, loan) => confides(user, loan) && loan.status === "denied"],
];

/** Single records, by the list that leads to them. */
const OF_A_LIST: [route: RouteKey, list: RouteKey][] = [
    ["GET /news/:id", "GET /news"],
    ["GET /listings/:id", "GET /listings"],
    ["GET /scenarios/:id", "GET /scenarios"],
    ["GET /letters/:id", "GET /loans/:id/letters"],
];

export const SCREEN_ROUTES: RouteKey[] = [
    ...[...OWN, ...OF_A_LOAN, ...OF_A_LIST].map(([route]) => route),
    "GET /documents/:id",
    "GET /documents/:id/reading",
    "GET /loans/:id/messages/:messageId",
];

/** What one person has on screen after a step. */
export class Screens {
    readonly all: Screen[] = [];

    constructor(
        readonly user: User,
        readonly loans: Loan[],
    ) {}

    /** A reply's JSON, if it was read and allowed. */
    get<Key extends RouteKey>(
        route: Key,
        loan?: Loan,
        query = "",
    ): Received<Key, "response"> | undefined {
        const screen = this.all.find(
            (each) => each.route === route && each.loan === loan && each.url.endsWith(query),
        );
        return screen?.status === 200 ? JSON.parse(screen.text) : undefined;
    }
}

type Fetch = (url: string, token: string) => Promise<{ statusCode: number; body: string }>;

export async function readScreens(fetch: Fetch, user: User, loans: Loan[]): Promise<Screens> {
    const screens = new Screens(user, loans);
    const read = async (route: RouteKey, ids: string[], more: Partial<Screen>, query = "") => {
        const url = route.slice("GET ".length).replace(/:\w+/g, () => ids.shift()!) + query;
        const { statusCode: status, body: text } = await fetch(url, user.caller.token!);
        screens.all.push({ ...more, route, url, status, text });
    };
    for (const [route, roles, query] of OWN) {
        const isProcessor = user.role === "processor";
        const allowed = !isProcessor || !NO_PROCESSOR.includes(route);
        if (roles.includes(isProcessor ? "officer" : user.role))
            await read(route, [], { allowed }, query);
    }
    for (const loan of loans) {
        for (const [route, may, query] of OF_A_LOAN)
            await read(route, [loan.id], { loan, allowed: may(user, loan) }, query);
        const [file, message] = [loan.files.at(-1), loan.messages.at(-1)];
        if (file)
            await read("GET /documents/:id", [file.id], { loan, allowed: follows(user, loan) });
        if (file)
            await read("GET /documents/:id/reading", [file.id], {
                loan,
                allowed: seesFinances(user, loan) && !cameLater(user, loan, file.id),
            });
        if (!message) continue;
        const allowed = readsMessage(user, loan, message);
        await read("GET /loans/:id/messages/:messageId", [loan.id, message.id], { loan, allowed });
    }
    for (const [route, list] of OF_A_LIST) {
        for (const { text, loan } of screens.all.filter((screen) => screen.route === list)) {
            const first = JSON.parse(text).items?.[0];
            if (first) await read(route, [first.id], { loan, allowed: true });
        }
    }
    return screens;
}
