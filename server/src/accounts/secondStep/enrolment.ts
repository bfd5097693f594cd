import type { Enrolment } from "@mortgage/core/api/secondStep";
import { formatInviteCode } from "@mortgage/core/loan/invites";
import { SECOND_STEP_LIFE } from "@mortgage/core/api/limits";
import { Secret, TOTP } from "otpauth";
import type { SignedIn } from "../../http/call";
import { waitIsOver } from "../../platform/database/waits";
import { Refusal } from "../../platform/errors";
import { queueMail } from "../../platform/mail";
import { qrCodeOf } from "../../platform/qrCode";
import type { Services, Tx } from "../../platform/services";
import { loadLender } from "../lender";
import { endSessions } from "../sessions";
import type { UserRow } from "../tables";
import { lockUser } from "../users";
import {
    forgetAuthenticator,
    newRecoveryCodes,
    saveRecoveryCodes,
    stepOfCode,
} from "./authenticator";

type Secrets = Pick<Enrolment, "key" | "recoveryCodes">;

async function secretsOf(services: Services, sessionId: string): Promise<Secrets | undefined> {
    const row = await services.db
        .selectFrom("enrolments")
        .select("sealed")
        .where("id", "=", sessionId)
        .where((eb) => eb.not(waitIsOver(services, "expiresAt", SECOND_STEP_LIFE)))
        .executeTakeFirst();
    return row && services.cipher.open(row.sealed, sessionId);
}

/** One that is under way stays as it is, since its key may be in the app already. */
export async function startEnrolment(
    tx: Tx,
    { id: userId, tokenHash: id }: SignedIn,
): Promise<void> {
    await lockUser(tx, userId);
    if (await secretsOf(tx, id)) return;
    const secrets = { key: new Secret({ size: 20 }).base32, recoveryCodes: newRecoveryCodes() };
    await dropEnrolment(tx, id);
    await tx.db
        .insertInto("enrolments")
        .values({ id, sealed: tx.cipher.seal(secrets, id), expiresAt: tx.now(SECOND_STEP_LIFE) })
        .execute();
}

export async function dropEnrolment({ db }: Tx, sessionId: string): Promise<void> {
    await db.deleteFrom("enrolments").where("id", "=", sessionId).execute();
}

export async function enrolmentOf(services: Services, user: SignedIn): Promise<Enrolment | null> {
    const secrets = await secretsOf(services, user.tokenHash);
    if (!secrets) return null;
    // In an `otpauth:` address a colon parts the issuer from the account.
    const issuer = (await loadLender(services.db)).name.replaceAll(":", "");
    const link = new TOTP({ issuer, label: user.email, secret: secrets.key }).toString();
    const recoveryCodes = secrets.recoveryCodes.map(formatInviteCode);
    return { key: secrets.key, link, qrCode: qrCodeOf(link), recoveryCodes };
}

async function mailChange(tx: Tx, { email }: UserRow, change: string): Promise<void> {
    const { name } = await loadLender(tx.db);
    await queueMail(tx, {
        to: email,
        subject: `Your sign-in for ${name} has changed`,
        text: `${change}\n\nIf you did not expect this, tell whoever runs ${name}'s server at once.\n`,
    });
}

/** The new app and its recovery codes take the place of any earlier ones, and every other sign-in ends. */
export async function finishEnrolment(tx: Tx, user: SignedIn, code: string): Promise<void> {
    const { id, tokenHash } = user;
    await lockUser(tx, id);
    const secrets = await secretsOf(tx, tokenHash);
    if (!secrets)
        throw new Refusal(410, "second_step_expired", "That took too long. Please start again.");
    const usedStep = stepOfCode(tx, secrets.key, code);
    await forgetAuthenticator(tx, id);
    await tx.db
        .insertInto("authenticators")
        .values({ id, sealed: tx.cipher.seal(secrets.key, id), usedStep })
        .execute();
    await saveRecoveryCodes(tx, id, secrets.recoveryCodes);
    await dropEnrolment(tx, tokenHash);
    await endSessions(tx, id, tokenHash);
    await mailChange(tx, user, "An authenticator app was set up for your account.");
}

/** For someone who has lost both their phone and their recovery codes. False if they had no app. */
export async function resetSecondStep(tx: Tx, user: UserRow): Promise<boolean> {
    await lockUser(tx, user.id);
    if (!(await forgetAuthenticator(tx, user.id))) return false;
    await endSessions(tx, user.id);
    await mailChange(tx, user, "Your authenticator app and recovery codes were removed.");
    return true;
}
