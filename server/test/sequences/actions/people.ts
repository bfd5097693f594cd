import { changeAgent, giveToOfficer, isDraft, isUnderway, type User } from "../model";
import { action, type Actions, type Walk } from "../walk";

const REDEEM = "POST /invites/:code/redeem";

function invite(walk: Walk, sender: User, kind: "client" | "agent" | "app") {
    const name = walk.secrets.plant("whom an invite is for", (user) => user === sender);
    return walk.send(sender, "POST /invites", { body: { kind, name } });
}

export async function inviteClient(walk: Walk, sender: User, borrower: User): Promise<void> {
    await redeemAsClient(walk, sender, borrower, (await invite(walk, sender, "client")).code);
}

export async function redeemAsClient(
    walk: Walk,
    sender: User,
    borrower: User,
    code: string,
): Promise<void> {
    const params = { code };
    const { officerChange } = await borrower.caller.call("GET /me/invites/:code", { params });
    const moveTo = walk.chance(0.6) ? officerChange?.toId : undefined;
    const refusals = [
        "invite_other_officer",
        "invite_changes_officer",
        "invite_not_needed",
        "invite_not_yours",
    ];
    if (!(await walk.attempt(borrower, REDEEM, { params, body: { moveTo } }, refusals))) return;
    if (sender.role === "agent") changeAgent(walk.loans, borrower, sender);
    // An invite moves a draft if the borrower agrees, and never a submitted loan.
    const draft = walk.loans.find((loan) => loan.borrower === borrower && isDraft(loan));
    if (draft && moveTo) giveToOfficer(draft, walk.userWithId(moveTo));
}

export default {
    "invite a client": action(2.5, ["POST /invites", REDEEM], (walk) =>
        inviteClient(walk, walk.pick(walk.present("agent", "officer")), walk.pickUser("borrower")),
    ),

    "make an invite that nobody uses": action(0.5, "POST /invites", (walk) =>
        invite(walk, walk.pickUser(), "app"),
    ),

    "cancel an invite": action(1, "DELETE /invites/:code", async (walk) => {
        const user = walk.pickUser();
        const { code } = walk.pick((await walk.read(user, "GET /invites")).items);
        await walk.send(user, "DELETE /invites/:code", { params: { code } });
    }),

    "ask to be a partner": action(1.5, ["POST /invites", REDEEM], async (walk) => {
        const { code } = await invite(walk, walk.pick(walk.present("officer")), "agent");
        await walk.attempt(walk.pickUser("agent"), REDEEM, { params: { code } }, [
            "invite_not_needed",
        ]);
    }),

    "accept or end a partnership": action(3, "PATCH /partnerships/:id", async (walk) => {
        const user = walk.pick(walk.present("officer", "agent"));
        const { id, status: now } = walk.pick((await walk.read(user, "GET /partnerships")).items);
        const accepts = user.role === "officer" && now === "pending" && walk.chance(0.9);
        const body = { status: accepts ? "active" : "ended" } as const;
        await walk.send(user, "PATCH /partnerships/:id", { params: { id }, body });
    }),

    "share a loan": action(4, "PUT /loans/:id/consent", async (walk) => {
        const loan = walk.pickLoan(
            (each) =>
                !isDraft(each) && !each.shared && each.agent && each.agent === each.borrower.agent,
        );
        await walk.send(loan.borrower, "PUT /loans/:id/consent", { loan, body: { consent: true } });
        loan.shared = true;
    }),

    "stop sharing a loan": action(1.5, "PUT /loans/:id/consent", async (walk) => {
        const loan = walk.pickLoan(({ shared }) => shared);
        await walk.send(loan.borrower, "PUT /loans/:id/consent", {
            loan,
            body: { consent: false },
        });
        loan.shared = false;
    }),

    "remove one's agent": action(0.4, "DELETE /me/agent", async (walk) => {
        const borrower = walk.pickUser("borrower");
        await walk.send(borrower, "DELETE /me/agent");
        changeAgent(walk.loans, borrower, undefined);
    }),

    "hand a loan over": action(1.5, "POST /loans/:id/handover", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const heir = walk.pick(walk.present("officer").filter((user) => user !== loan.officer));
        const body = { officerId: heir.id };
        await walk.send(loan.officer, "POST /loans/:id/handover", { loan, body });
        giveToOfficer(loan, heir);
    }),
} satisfies Actions;
