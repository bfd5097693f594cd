import type { Area } from "../http/call";
import { openLoan } from "../loan/access";
import { consentRoutes } from "./consent";
import { intentRoutes } from "./intent";
import { presentSigning } from "./overview";
import { signingRecordsOf } from "./records";
import { signatureRoutes } from "./signatures";
import { waiverRoutes } from "./waiver";

export const signingArea: Area = {
    fileColumns: [["signatures", "storageKey"]],
    routes(api) {
        api.on("GET /loans/:id/signing", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "finances");
            return presentSigning(ctx, loan, await signingRecordsOf(ctx, loan));
        });
        consentRoutes(api);
        signatureRoutes(api);
        intentRoutes(api);
        waiverRoutes(api);
    },
};
