import { setTimeout } from "node:timers/promises";
import { expect, test } from "vitest";
import { submittedLoan } from "../../src/demo/application";
import { pdfOf } from "../documents";
import { seededRandom } from "../random";
import { emptyInstallation, inspect, serve, teamOn } from "./installation";

const KILLS = Number(process.env.KILLS ?? 4);

test(
    `${KILLS} kills under mixed writes lose nothing that was acknowledged`,
    { timeout: KILLS * 60_000 },
    async () => {
        const env = await emptyInstallation();
        let server = await serve(env);
        const team = await teamOn(server);
        const params = { id: (await submittedLoan(team.borrower)).id };
        await team.officer.call("PATCH /loans/:id", {
            params,
            body: { status: "processing", letterMaxPrice: 900_000 },
        });
        const file = await pdfOf(2);
        const random = seededRandom(8);
        const acknowledged = {
            conditions: [],
            documents: [],
            accepted: [],
            messages: [],
            letters: [],
        };

        async function work(onRound: () => void) {
            const [borrower, officer] = [server.as(team.borrower), server.as(team.officer)];
            for (;;) {
                const condition = await officer.call("POST /loans/:id/conditions", {
                    params,
                    body: { title: "Crash" },
                });
                acknowledged.conditions.push(condition.id);
                const { id } = await borrower.call("POST /documents", {
                    form: { loanId: params.id, conditionId: condition.id, file },
                });
                acknowledged.documents.push(id);
                acknowledged.messages.push(
                    (
                        await borrower.call("POST /loans/:id/messages", {
                            params,
                            body: { body: "Sent" },
                        })
                    ).id,
                );
                await officer.call("POST /documents/:id/review", {
                    params: { id },
                    body: { decision: "accept" },
                });
                acknowledged.accepted.push(id);
                if (random() < 0.2) {
                    const body = {
                        price: 300_000 + acknowledged.messages.length,
                        downPayment: 60_000,
                    };
                    acknowledged.letters.push(
                        (await borrower.call("POST /loans/:id/letters", { params, body })).id,
                    );
                }
                await officer.call("DELETE /loans/:id/conditions/:conditionId", {
                    params: {
                        ...params,
                        conditionId: (
                            await officer.call("POST /loans/:id/conditions", {
                                params,
                                body: { title: "Gone" },
                            })
                        ).id,
                    },
                });
                onRound();
            }
        }

        for (let kill = 0; kill < KILLS; kill++) {
            let workers: Promise<PromiseSettledResult<void>[]>;
            await new Promise<void>((busy) =>
                (workers = Promise.allSettled([1, 2, 3, 4].map(() => work(busy)))).then(() =>
                    busy(),
                ),
            );
            await setTimeout(random() * 200);
            await server.stop("SIGKILL");
            for (const { reason } of await workers)
                expect(reason.message).toMatch(/fetch failed|terminated/);
            server = await serve(env);
            // A loan takes only so many conditions and letters, so each round has its own.
            await server
                .as(team.officer)
                .call("PATCH /loans/:id", { params, body: { status: "withdrawn" } });
            params.id = (await submittedLoan(server.as(team.borrower))).id;
            await server.as(team.officer).call("PATCH /loans/:id", {
                params,
                body: { status: "processing", letterMaxPrice: 900_000 },
            });
        }

        const { db, files } = await inspect(env);
        const rows = (table) => db.selectFrom(table).selectAll().execute();
        const [conditions, documents, letters, notifications] = await Promise.all(
            ["conditions", "documents", "letters", "notifications"].map(rows),
        );
        const ids = (list) => list.map(({ id }) => id);
        expect(ids(conditions)).toEqual(expect.arrayContaining(acknowledged.conditions));
        expect(ids(documents)).toEqual(expect.arrayContaining(acknowledged.documents));
        expect(ids(documents.filter(({ status }) => status === "accepted"))).toEqual(
            expect.arrayContaining(acknowledged.accepted),
        );
        expect(ids(await rows("messages"))).toEqual(expect.arrayContaining(acknowledged.messages));
        expect(ids(letters)).toEqual(expect.arrayContaining(acknowledged.letters));

        const sent = Buffer.from(await file.arrayBuffer());
        for (const { storageKey } of documents)
            expect((await files.read(storageKey)).equals(sent)).toBe(true);
        const told = new Set(
            notifications
                .filter(({ userId }) => userId === team.borrower.user.id)
                .map(({ refId }) => refId),
        );
        const changes = [
            ...conditions.filter(({ id }) => acknowledged.conditions.includes(id)),
            ...documents,
            ...letters,
        ];
        expect(
            changes.filter(({ id, conditionId }) => !told.has(id) && !told.has(conditionId)),
        ).toEqual([]);
        console.log(
            `${Object.values(acknowledged).flat().length} acknowledged writes, ${documents.length} files`,
        );
    },
);
