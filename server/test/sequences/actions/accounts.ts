import { Caller } from "../../../src/demo/caller";
import { LENDER } from "../../access/accounts";
import { lastCode } from "../../outbox";
import {
    borrowersOf,
    changeAgent,
    confides,
    isDraft,
    isUnderway,
    unseat,
    type User,
} from "../model";
import { action, type Actions, type Walk } from "../walk";

export const WANTED = { borrower: 4, agent: 2 };

function haveMet(walk: Walk, ...two: User[]): boolean {
    return walk.loans.some(({ everyone, everNamed }) =>
        two.every((user) => everyone.has(user) || everNamed.has(user)),
    );
}

/** No borrower learns another's name, unless one has named the other on a loan. */
function nameFor(walk: Walk, role: User["role"], whose: () => User): string {
    const mayRead = (user: User): boolean =>
        role !== "borrower" ||
        user.role !== "borrower" ||
        user === whose() ||
        haveMet(walk, user, whose());
    return `Robin ${walk.secrets.plant("a person's name", mayRead)}`;
}

export async function signUp(walk: Walk, role: "borrower" | "agent"): Promise<User> {
    const { app, nobody, dataDir } = walk.server;
    // An application keeps the address that it was given for its co-borrower.
    const mayRead = (user: User): boolean =>
        !joined.gone ||
        walk.loans.some((loan) => loan.everNamed.has(joined) && confides(user, loan));
    const email = `${walk.secrets.plant("a deleted account's address", mayRead)}@example.com`;
    await nobody.call("POST /auth/code", { body: { email } });
    const name = nameFor(walk, role, () => joined);
    const body = { email, role, name, code: lastCode(dataDir, email) };
    const { token, user } = await nobody.call("POST /auth/verify", { body });
    const joined: User = walk.addUser(role, Object.assign(new Caller(app, token), { user }));
    return joined;
}

export default {
    "sign up": action(5, ["POST /auth/code", "POST /auth/verify"], (walk) => {
        const roles = (["borrower", "agent"] as const).filter(
            (role) => walk.present(role).length < WANTED[role],
        );
        return signUp(walk, walk.pick(roles));
    }),

    "change one's profile": action(2, "PATCH /me", (walk) => {
        const user = walk.pickUser();
        const body = walk.pick([
            { name: nameFor(walk, user.role, () => user) },
            { phone: `614555${String(walk.step).padStart(4, "0")}` },
            { emailEnabled: walk.chance(0.7) },
        ]);
        walk.isPrivate = "emailEnabled" in body && user.role !== "agent";
        return walk.send(user, "PATCH /me", { body });
    }),

    "change the lender's details": action(0.7, "PUT /lender", (walk) =>
        walk.send(walk.pickUser("officer"), "PUT /lender", {
            body: { ...LENDER, name: `Lender ${walk.step}`, address: `${walk.step} Main St` },
        }),
    ),

    "delete one's account": action(0.7, "DELETE /me", async (walk) => {
        const user = walk.pickUser("borrower", "agent");
        const own = walk.loans.filter((loan) => borrowersOf(loan).includes(user));
        const added = own.find((loan) => loan.adding && loan.coBorrower === user);
        const refusals = !added && own.some(isUnderway) ? ["loan_open"] : [];
        if (!(await walk.attempt(user, "DELETE /me", {}, refusals))) return;
        Object.assign(user, { gone: true, deletedAt: walk.step });
        if (added) unseat(added);
        for (const draft of own.filter(isDraft)) {
            if (draft.borrower === user) draft.status = "discarded";
            else unseat(draft);
        }
        changeAgent(walk.loans, user, undefined);
        for (const client of walk.users.filter(({ agent }) => agent === user))
            changeAgent(
                walk.loans.filter(({ borrower }) => borrower === client),
                client,
                undefined,
            );
    }),
} satisfies Actions;
