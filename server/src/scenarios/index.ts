import { id } from "@mortgage/core/api/fields";
import type { Scenario, ScenarioEdit } from "@mortgage/core/api/scenarios";
import type { CompareInputs } from "@mortgage/core/finance/calculators/inputs";
import { loadLender } from "../accounts/lender";
import type { Area, UserTx } from "../http/call";
import { validate } from "../http/input";
import { countyLimits } from "../loanLimits/store";
import type { Db } from "../platform/database/types";
import { newId } from "../platform/ids";
import { comparisonPdf } from "./comparisonPdf";
import { loadRateSheet, publishRateSheet } from "./rateSheet";
import { deleteScenario, listScenarios, loadScenario, renameScenario, saveScenario } from "./store";

/** A comparison that names a county and gives no limits gets today's. */
async function withLimits(db: Db, inputs: CompareInputs): Promise<CompareInputs> {
    if (!inputs.county || inputs.countyLimits) return inputs;
    return { ...inputs, countyLimits: await countyLimits(db, inputs.state, inputs.county) };
}

async function save(tx: UserTx, id: string, edit: ScenarioEdit): Promise<Scenario> {
    if (edit.kind !== "compare") return saveScenario(tx, id, edit);
    return saveScenario(tx, id, { ...edit, inputs: await withLimits(tx.db, edit.inputs) });
}

export const scenariosArea: Area = {
    routes(api) {
        api.on("POST /scenarios", (tx, { body }) => save(tx, newId(), body));
        api.on("GET /scenarios", (ctx, { query }) => listScenarios(ctx, query.cursor));
        api.on("GET /scenarios/:id", (ctx, { params }) => loadScenario(ctx, params.id));
        api.on("PUT /scenarios/:id", (tx, { params, body }) =>
            save(tx, validate(id, params.id), body),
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
            content: await comparisonPdf(await withLimits(db, body), await loadLender(db), now()),
        }));

        api.on("GET /rate-sheet", ({ db }) => loadRateSheet(db));
        api.on("PUT /rate-sheet", (tx, { body }) => publishRateSheet(tx, body));
    },
};
