import { checkInTheirTime, findDocument } from "../documents/store";
import type { DocumentRow } from "../documents/tables";
import type { Area } from "../http/call";
import { openLoan } from "../loan/access";
import { isBeforeTheirTime } from "../loan/formerCoBorrower";
import { notFound } from "../platform/errors";
import { checkDocuments } from "./findings";
import { fixRoutes } from "./fixes";

export const findingsArea: Area = {
    routes(api) {
        api.on("GET /documents/:id/reading", async (ctx, { params }) => {
            const { loan, row } = await findDocument(ctx, params.id, openLoan, "finances");
            checkInTheirTime(ctx, loan, row);
            const [checked] = await checkDocuments(ctx, loan, ({ id }) => id === row.id);
            if (!checked) throw notFound("document");
            return checked;
        });

        api.on("GET /loans/:id/readings", async (ctx, { params }) => {
            const loan = await openLoan(ctx, params.id, "finances");
            const isListed = (row: DocumentRow): boolean =>
                row.status === "uploaded" &&
                !row.notice &&
                !row.attachment &&
                !isBeforeTheirTime(ctx, loan, row);
            return { items: await checkDocuments(ctx, loan, isListed) };
        });

        fixRoutes(api);
    },
};
