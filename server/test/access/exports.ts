import { onLoan, type AccessCases } from "./cases";
import { submitted } from "./loans";

export default {
    "GET /loans/:id/export/pdf": { ...onLoan("officer"), prepare: submitted },
    "GET /loans/:id/export/mismo": { ...onLoan("officer"), prepare: submitted },
} satisfies AccessCases;
