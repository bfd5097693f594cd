import { RECOVERY_CODE_LENGTH } from "@mortgage/core/api/secondStep";
import { DAY, MINUTE } from "@mortgage/core/time/days";
import { Secret, TOTP } from "otpauth";
import { tell } from "../../events/publish";
import { countAttempt, refundAttempt, type AttemptLimit } from "../../platform/attempts";
import type { Db, Tables } from "../../platform/database/types";
import { newCode } from "../../platform/ids";
import type { Services, Tx } from "../../platform/services";
import { wrongCode } from "../codes";
import { lockUser } from "../users";

const RECOVERY_CODES = 10;

const refusal = "Too many wrong codes. A recovery code still works.";
const APP_GUESSES: AttemptLimit[] = [
    { name: "app codes", most: 5, window: 15 * MINUTE, refusal },
    { name: "app codes a day", most: 15, window: DAY, refusal },
];
/** Counted apart, so that someone who guesses at the app's codes does not shut their owner out. */
const RECOVERY_GUESSES: AttemptLimit[] = [
    { name: "recovery codes", most: 10, window: 15 * MINUTE },
];

/** A step that far beyond the present was used while the server's clock ran ahead. */
const FAR_AHEAD = 10;

const WRONG =
    "That code is wrong. Check that it is this account's, and that your phone sets its time automatically.";
const USED = "That code has been used. Wait for the app to show the next one.";
const WRONG_RECOVERY = "That recovery code is wrong or has been used.";

export function authenticatorOf(db: Db, id: string): Promise<Tables["authenticators"] | undefined> {
    return db.selectFrom("authenticators").selectAll().where("id", "=", id).executeTakeFirst();
}

/** The 30-second step that a code is from: the present one, or one either side. Others are refused. */
export function stepOfCode({ now }: Pick<Services, "now">, key: string, code: string): number {
    const timestamp = Date.parse(now());
    const secret = Secret.fromBase32(key);
    const drift = TOTP.validate({ token: code, secret, digits: 6, timestamp, window: 1 });
    if (drift === null) throw wrongCode(WRONG);
    return TOTP.counter({ timestamp }) + drift;
}

export function newRecoveryCodes(): string[] {
    return Array.from({ length: RECOVERY_CODES }, () => newCode(RECOVERY_CODE_LENGTH));
}

/** They take the place of the user's earlier ones. */
export async function saveRecoveryCodes(tx: Tx, userId: string, codes: string[]): Promise<void> {
    await tx.db.deleteFrom("recoveryCodes").where("userId", "=", userId).execute();
    await tx.db
        .insertInto("recoveryCodes")
        .values(codes.map((code) => ({ userId, codeHash: tx.cipher.digest(userId, code) })))
        .execute();
    await tell(tx, [userId], "peopleChanged", {});
}

type Spend = (tx: Tx) => Promise<void>;

function checkAppCode(services: Services, row: Tables["authenticators"], code: string): Spend {
    const step = stepOfCode(services, services.cipher.open(row.sealed, row.id), code);
    return async ({ db }) => {
        const { numUpdatedRows } = await db
            .updateTable("authenticators")
            .set({ usedStep: step })
            .where("id", "=", row.id)
            .where("sealed", "=", row.sealed)
            .where((eb) => eb("usedStep", "<", step).or("usedStep", ">", step + FAR_AHEAD))
            .executeTakeFirst();
        if (numUpdatedRows === 0n) throw wrongCode(USED);
    };
}

async function checkRecoveryCode(services: Services, userId: string, code: string): Promise<Spend> {
    const codeHash = services.cipher.digest(userId, code);
    const known = await services.db
        .selectFrom("recoveryCodes")
        .select("userId")
        .where("codeHash", "=", codeHash)
        .executeTakeFirst();
    if (!known) throw wrongCode(WRONG_RECOVERY);
    return async (tx) => {
        const { numDeletedRows } = await tx.db
            .deleteFrom("recoveryCodes")
            .where("codeHash", "=", codeHash)
            .executeTakeFirst();
        if (numDeletedRows === 0n) throw wrongCode(WRONG_RECOVERY);
        await tell(tx, [userId], "peopleChanged", {});
    };
}

/**
 * Refuses a wrong code and counts the guess, so call it outside a transaction. It gives the step
 * that uses the code up, which refuses one of two who race with it.
 */
export async function checkSecondStep(
    services: Services,
    row: Tables["authenticators"],
    code: string,
): Promise<Spend> {
    const isRecovery = code.length === RECOVERY_CODE_LENGTH;
    const limits = isRecovery ? RECOVERY_GUESSES : APP_GUESSES;
    // Counted by the key, so that a new one starts with no wrong guesses.
    for (const limit of limits) await countAttempt(services, limit, row.sealed);
    const spend = isRecovery
        ? await checkRecoveryCode(services, row.id, code)
        : checkAppCode(services, row, code);
    for (const limit of limits) await refundAttempt(services, limit, row.sealed);
    return async (tx) => {
        await lockUser(tx, row.id);
        await spend(tx);
    };
}

/** The recovery codes go with it. False if there was none. */
export async function forgetAuthenticator({ db }: Tx, userId: string): Promise<boolean> {
    const { numDeletedRows } = await db
        .deleteFrom("authenticators")
        .where("id", "=", userId)
        .executeTakeFirst();
    return numDeletedRows > 0n;
}
