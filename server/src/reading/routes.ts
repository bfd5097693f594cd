import type { CheckedDocument } from "@mortgage/core/api/reading";
import { checkInTheirTime, findDocument } from "../documents/store";
import type { Area } from "../http/call";
import { openLoan } from "../loan/access";

function waiting(documentId: string): CheckedDocument {
    return {
        ...{ documentId, state: "waiting", kind: null, findings: [], suggestedConditionId: null },
        ...{ facts: [], deposits: [], rejectReason: null },
    };
}

export const findingsArea: Area = {
    routes(api) {
        api.on("GET /documents/:id/reading", async (ctx, { params }) => {
            const { loan, row } = await findDocument(ctx, params.id, openLoan, "finances");
            checkInTheirTime(ctx, loan, row);
            return waiting(row.id);
        });

        api.on("GET /loans/:id/readings", async (ctx, { params }) => {
            await openLoan(ctx, params.id, "finances");
            return { items: [] };
        });
    },
};
