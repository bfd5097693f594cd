import { otherThan, OWN_STEPS } from "@mortgage/core/loan/application/joint/ownParts";
import { leftInWords } from "@mortgage/core/loan/application/joint/progress";
import { draftFrom, STEPS, type Who } from "@mortgage/core/loan/application/steps";
import { type Day, HOUR } from "@mortgage/core/time/days";
import { lenderToday, loadLender } from "../accounts/lender";
import { activeUser } from "../accounts/users";
import type { UserTx } from "../http/call";
import { recordEvent } from "../loan/events";
import { holderOf, type LoanRecord } from "../loan/store";
import { type AttemptLimit, countAttempt } from "../platform/attempts";
import { conflict } from "../platform/errors";
import { queueMail } from "../platform/mail";
import { ownPartOf, partOf, progressIn, withPartState } from "./parts";
import { readSteps, type StoredStep, writeStep } from "./store";

type News = "readyToSign" | "otherSigned" | "bothSigned" | "signatureLapsed";

/** What the draft now asks of one borrower. */
function newsFor(who: Who, steps: StoredStep[], today: Day): News | undefined {
    const own = progressIn(steps, who, today);
    if (own.signature === "lapsed") return "signatureLapsed";
    const other = progressIn(steps, otherThan(who), today);
    const isSharedDone = STEPS.every(
        (step) =>
            OWN_STEPS.includes(step) || steps.some((each) => each.step === step && each.complete),
    );
    if (!isSharedDone || own.toDo.length + other.toDo.length > 0) return undefined;
    if (own.signature === "signed") return other.signature === "signed" ? "bothSigned" : undefined;
    return other.signature === "signed" ? "otherSigned" : "readyToSign";
}

function firstNameOf(tx: UserTx, steps: StoredStep[], who: Who): string {
    return draftFrom(steps).people?.[who]?.firstName || tx.user.name;
}

function tellOther(
    tx: UserTx,
    loan: LoanRecord,
    type: News | "nudged",
    name: string,
): Promise<void> {
    return recordEvent(tx, loan, type, { name }, { only: (userId) => userId !== tx.user.id });
}

/** After a save, tells the other borrower that it is their turn: each kind of news once for a signature. */
export async function tellOfTurn(tx: UserTx, loan: LoanRecord): Promise<void> {
    const who = ownPartOf(tx.user.id, loan);
    if (!who) return;
    const steps = await readSteps(tx, loan.id);
    const statements = steps.find(({ step }) => step === 6);
    if (!statements) return;
    const other = otherThan(who);
    const news = newsFor(other, steps, await lenderToday(tx));
    const { told = [] } = partOf(statements, other);
    if (!news || told.includes(news)) return;
    await writeStep(tx, withPartState(statements, other, { told: [...told, news] }));
    await tellOther(tx, loan, news, firstNameOf(tx, steps, who));
}

const NUDGES: AttemptLimit = {
    name: "nudge",
    most: 1,
    window: 4 * HOUR,
    refusal: "You sent a reminder a little while ago.",
};

export async function nudge(tx: UserTx, loan: LoanRecord): Promise<void> {
    const who = ownPartOf(tx.user.id, loan);
    const other = who && (await activeUser(tx.db, holderOf(loan, otherThan(who))));
    if (!who || !other)
        throw conflict("not_joined", "No co-borrower has signed in. Send the invite again.");
    const steps = await readSteps(tx, loan.id);
    const left = leftInWords(progressIn(steps, otherThan(who), await lenderToday(tx)));
    if (!left) throw conflict("nothing_left", `${other.name} has nothing left to do.`);
    await countAttempt(tx, NUDGES, `${loan.id} ${tx.user.id}`);
    await tellOther(tx, loan, "nudged", firstNameOf(tx, steps, who));
    if (!other.emailEnabled) return;
    await queueMail(tx, {
        to: other.email,
        subject: `A reminder about your application with ${(await loadLender(tx.db)).name}`,
        text: `The person you are applying with is waiting for your ${left}.\n\nOpen the app to go on:\n${tx.publicUrl()}/app/\n`,
    });
}
