import { expect, test } from "vitest";
import { draftLoan, submittedLoan } from "../../src/demo/application";
import { pdfOf } from "../documents";
import { emptyInstallation, serve } from "./installation";

const ROUNDS = Number(process.env.RACE_ROUNDS ?? 3);

const statuses = (replies) => replies.map(({ statusCode }) => statusCode).sort();

test(
    "two processes that start together and share the data give one right outcome",
    { timeout: 600_000 },
    async () => {
        const env = await emptyInstallation();
        const both = await Promise.all([serve(env), serve(env)]);
        const [one, two] = both;
        const officer = await one.person("officer");

        for (let round = 0; round < ROUNDS; round++) {
            const rivals = [await one.person("borrower"), await two.person("borrower")];
            const { code } = await officer.call("POST /invites", { body: { kind: "client" } });
            const redeemed = await Promise.all(
                rivals.map((rival) =>
                    rival.attempt("POST /invites/:code/redeem", { params: { code } }),
                ),
            );
            expect(
                redeemed.map((reply) => reply.json().message).filter(Boolean),
                "one invite",
            ).toEqual(["Invite already used"]);

            const borrower = rivals[0];
            const onBoth = both.map((server) => server.as(borrower));
            const drafts = await Promise.all(onBoth.map((each) => each.call("POST /loans")));
            expect(drafts[0].id, "one draft").toBe(drafts[1].id);

            const params = { id: (await draftLoan(borrower)).id };
            await Promise.all(
                onBoth.map((each) => each.attempt("POST /loans/:id/submit", { params })),
            );
            const listed = async (route, id) =>
                (await officer.call(route, { params: { id } })).items.length;
            const alone = await submittedLoan(rivals[1]);
            for (const route of [
                "GET /loans/:id/conditions",
                "GET /loans/:id/milestones",
                "GET /loans/:id/history",
            ]) {
                expect(await listed(route, params.id), `one submit: ${route}`).toBe(
                    await listed(route, alone.id),
                );
            }

            const condition = await officer.call("POST /loans/:id/conditions", {
                params,
                body: { title: "Returns" },
            });
            const upload = async (who, pages: number) =>
                who.attempt("POST /documents", {
                    form: {
                        loanId: params.id,
                        conditionId: condition.id,
                        file: await pdfOf(pages),
                    },
                });
            await upload(borrower, 15);
            const uploads = await Promise.all(onBoth.map((each, index) => upload(each, 4 + index)));
            expect(
                statuses(uploads).map((status) => Math.floor(status / 100)),
                "the last pages",
            ).toEqual([2, 4]);

            await officer.call("PATCH /loans/:id", {
                params,
                body: { status: "processing", letterMaxPrice: 500_000 },
            });
            await Promise.all([
                two.as(borrower).attempt("POST /loans/:id/letters", {
                    params,
                    body: { price: 400_000, downPayment: 80_000 },
                }),
                new Promise((resolve) => setTimeout(resolve, (round % 5) * 8)).then(() =>
                    officer.call("PATCH /loans/:id", { params, body: { status: "withdrawn" } }),
                ),
            ]);
            const letters = (await borrower.call("GET /loans/:id/letters", { params })).items;
            expect(
                letters.filter(({ standing }) => standing !== "void"),
                "a letter against a withdrawal",
            ).toEqual([]);
        }

        const { nextCursor } = await two.as(officer).call("GET /notifications");
        const late = await one.person("borrower");
        await draftLoan(late);
        const held = two
            .as(officer)
            .call("GET /notifications", { query: { since: nextCursor, wait: 25 } });
        const limit = new Promise((resolve) => setTimeout(resolve, 24_000, "never woken").unref());
        const { id } = await submittedLoan(late);
        expect(await Promise.race([held, limit])).toMatchObject({ items: [{ loanId: id }] });

        const guess = (server) =>
            server.nobody.attempt("POST /auth/verify", {
                body: { email: late.user.email, password: "guess" },
            });
        const guesses = await Promise.all(Array.from({ length: 14 }, (_, n) => guess(both[n % 2])));
        expect(statuses(guesses)).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
    },
);
