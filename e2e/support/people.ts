import type { Loan } from "@mortgage/core/api/loans";
import {
    sampleApplication,
    type SampleKind,
    type SampleOptions,
} from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { caller, type Person, person } from "./api";
import type { TestServer } from "./server";

export type DemoAccount = "officer" | "agent" | "borrower" | "new";

export interface Team {
    officer: Person;
    agent: Person;
    borrower: Person;
}

export interface LoanOptions extends SampleOptions {
    sample?: SampleKind;
    /** `draft` has every step filled in. The default is `processing`. */
    status?: "draft" | "submitted" | "processing";
}

export type People = Awaited<ReturnType<typeof peopleOf>>;

let made = 0;

export function freshEmail(name = "someone"): string {
    return `${name.toLowerCase().replace(/[^a-z]+/g, ".")}${++made}@example.com`;
}

/** The newest sign-in code mailed to the address, once more than `seen` have arrived. */
export async function codeFor(server: TestServer, email: string, seen = 0): Promise<string> {
    for (const began = Date.now(); Date.now() - began < 30_000;) {
        const codes = server
            .mailTo(email)
            .flatMap((mail) => /code is (\d{6})/.exec(mail)?.[1] ?? []);
        if (codes.length > seen) return codes.at(-1)!;
        await new Promise((resolve) => setTimeout(resolve, 15));
    }
    throw new Error(`No code was mailed to ${email}`);
}

export async function signInToDemo(server: TestServer, account: DemoAccount): Promise<Person> {
    const body = { email: `${account}@example.com`, password: "demo-password" };
    return person(server.url, await caller(server.url).call("POST /auth/verify", { body }));
}

/** Fills in a draft as the borrower, then takes it as far as `status`. */
export async function makeLoan(
    { borrower, officer }: Pick<Team, "borrower" | "officer">,
    { sample, status = "processing", ...options }: LoanOptions = {},
): Promise<Loan> {
    const { name, email, agentId } = borrower.user;
    const shareWithAgent = agentId !== null;
    const answers = sampleApplication(sample, { name, email, shareWithAgent, ...options });
    const params = { id: (await borrower.call("POST /loans", { body: {} })).id };
    for (const step of STEPS) {
        await borrower.call("PUT /loans/:id/application/:step", {
            params: { ...params, step: String(step) },
            body: { payload: answers[STEP_KEYS[step]], complete: true },
        });
    }
    if (status !== "draft") await borrower.call("POST /loans/:id/submit", { params, body: {} });
    if (status === "processing")
        await officer.call("PATCH /loans/:id", { params, body: { status } });
    return borrower.call("GET /loans/:id", { params });
}

/** Sets the server up, then makes fresh people on it through the real routes. */
export async function peopleOf(server: TestServer) {
    const nobody = caller(server.url);
    await nobody.call("GET /lender");
    await nobody.call("POST /setup", {
        body: {
            token: (await server.setupLink()).searchParams.get("token")!,
            officer: { name: "Ruth Calloway", email: "first@example.com", nmls: "100200" },
            lender: {
                name: "Prairie Home Lending",
                address: "400 Elm Street, Springfield, IL 62701",
                nmls: "300400",
                timeZone: "America/Chicago",
                regulator: "Federal Trade Commission, Washington, DC 20580",
            },
        },
    });

    /** Signs in by code. With a role and a name, it makes the account. */
    async function signIn(
        email: string,
        profile: { role?: "borrower" | "agent"; name?: string; inviteCode?: string } = {},
    ): Promise<Person> {
        const seen = server.mailTo(email).filter((mail) => mail.includes("code is")).length;
        await nobody.call("POST /auth/code", { body: { email } });
        const body = { email, code: await codeFor(server, email, seen), ...profile };
        return person(server.url, await nobody.call("POST /auth/verify", { body }));
    }

    async function join(role: "borrower" | "agent", name: string, inviter?: Person) {
        const kind = role === "agent" ? "agent" : "client";
        const invite = await inviter?.call("POST /invites", { body: { kind } });
        return signIn(freshEmail(name), { role, name, inviteCode: invite?.code });
    }

    async function officer(name = "Dana Whitfield"): Promise<Person> {
        const email = freshEmail(name);
        await server.addOfficer({ email, name, nmls: "184523" });
        return signIn(email);
    }

    /** With an officer, their active partner. */
    async function agent(partner?: Person, name = "Luis Ortega"): Promise<Person> {
        const joined = await join("agent", name, partner);
        if (!partner) return joined;
        const [{ id }] = (await joined.call("GET /partnerships")).items;
        await partner.call("PATCH /partnerships/:id", {
            params: { id },
            body: { status: "active" },
        });
        return Object.assign(joined, { user: await joined.call("GET /me") });
    }

    /** With an agent or an officer, their client. */
    function borrower(inviter?: Person, name = "Maya Okafor"): Promise<Person> {
        return join("borrower", name, inviter);
    }

    /** A new officer, their partner agent and that agent's client, who has no loan yet. */
    async function team(): Promise<Team> {
        const lender = await officer();
        const partner = await agent(lender);
        return { officer: lender, agent: partner, borrower: await borrower(partner) };
    }

    async function teamWithLoan(options?: LoanOptions): Promise<Team & { loan: Loan }> {
        const members = await team();
        return { ...members, loan: await makeLoan(members, options) };
    }

    return { signIn, officer, agent, borrower, team, teamWithLoan };
}
