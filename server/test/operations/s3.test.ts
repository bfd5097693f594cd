import { readdirSync } from "node:fs";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { loanWithCondition, pdfOf } from "../documents";
import { runCommand } from "../process";
import { KEYS, SEAWEEDFS, startStore } from "../s3Store";
import { emptyInstallation, serve, teamOn, testFolder } from "./installation";

test.runIf(SEAWEEDFS)(
    "two processes share encrypted files in an S3-compatible store",
    { timeout: 240_000 },
    async () => {
        const store = await startStore(testFolder());
        onTestFinished(store.stop);
        const env = await emptyInstallation({ S3_URL: store.bucket, ...KEYS });
        const [one, two] = await Promise.all([serve(env), serve(env)]);
        const team = await teamOn(one);
        const { upload, attempt } = await loanWithCondition(team);
        const file = await pdfOf(3);
        const params = { id: (await upload(file)).id };
        const sent = Buffer.from(await file.arrayBuffer());
        expect(
            (await two.as(team.officer).call("GET /documents/:id/file", { params })).equals(sent),
        ).toBe(true);
        expect(readdirSync(env.DATA_DIR)).not.toContain("files");

        await team.borrower.call("DELETE /documents/:id", { params: { id: (await upload()).id } });
        const keys = await store.keys();
        expect(keys).toHaveLength(1);
        expect(await store.read(`/${keys[0]}`)).not.toContain("%PDF");

        const archive = path.join(testFolder(), "backup.zip");
        expect((await runCommand(["backup", archive], env)).out).toContain("1 stored file");
        const wrongSecret = await runCommand(["serve"], {
            ...env,
            PORT: "0",
            S3_SECRET_ACCESS_KEY: "wrong",
        });
        expect(wrongSecret.err).toContain("The store at S3_URL answered 403 SignatureDoesNotMatch");

        await store.stop();
        expect((await attempt(await pdfOf(2))).json().code).toBe("unavailable");
    },
);
