import type { Area } from "../http/call";
import { openLoan } from "../loan/access";
import { consentRoutes } from "./consent";
import { intentRoutes } from "./intent";
import { presentSigning } from "./overview";
import { signatureRoutes } from "./signatures";
import { waiverRoutes } from "./waiver";

export const signingArea: Area = {
    fileColumns: [["signatures", "storageKey"]],
    routes(api) {
        api.on("GET /loans/:id/signing", async (ctx, { params }) =>
            presentSigning(ctx, await openLoan(ctx, params.id, "finances")),
        );
        consentRoutes(api);
        signatureRoutes(api);
        intentRoutes(api);
        waiverRoutes(api);
    },
};
