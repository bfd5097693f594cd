import { id } from "@mortgage/core/api/fields";
import { loadLender } from "../accounts/lender";
import type { Area } from "../http/call";
import { validate } from "../http/input";
import { newId } from "../platform/ids";
import { comparisonPdf } from "./comparisonPdf";
import { loadRateSheet, publishRateSheet } from "./rateSheet";
import { deleteScenario, listScenarios, loadScenario, renameScenario, saveScenario } from "./store";

export const scenariosArea: Area = {
    routes(api) {
        api.on("POST /scenarios", (tx, { body }) => saveScenario(tx, newId(), body));
        api.on("GET /scenarios", (ctx, { query }) => listScenarios(ctx, query.cursor));
        api.on("GET /scenarios/:id", (ctx, { params }) => loadScenario(ctx, params.id));
        api.on("PUT /scenarios/:id", (tx, { params, body }) =>
            saveScenario(tx, validate(id, params.id), body),
        );
        api.on("PATCH /scenarios/:id", (tx, { params, body }) =>
            renameScenario(tx, params.id, body.name),
        );
        api.on("DELETE /scenarios/:id", async (tx, { params }) => {
            await deleteScenario(tx, params.id);
            return { ok: true };
        });

        api.staged("POST /comparisons/pdf", async ({ db, now }, { body }) => ({
            name: "Loan comparison.pdf",
            content: await comparisonPdf(body, await loadLender(db), now()),
        }));

        api.on("GET /rate-sheet", ({ db }) => loadRateSheet(db));
        api.on("PUT /rate-sheet", (tx, { body }) => publishRateSheet(tx, body));
    },
};
