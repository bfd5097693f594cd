import { hudFile, hudUpload } from "../hudFiles";
import { type AccessCases, OFFICERS, SIGNED_IN } from "./cases";

export default {
    "GET /loan-limits": {
        ...SIGNED_IN,
        prepare: () => ({ query: { state: "TX", county: "453" } }),
    },
    "GET /loan-limits/counties": { ...SIGNED_IN, prepare: () => ({ query: { state: "TX" } }) },
    "GET /loan-limits/files": SIGNED_IN,
    "POST /loan-limits/files": { ...OFFICERS, prepare: () => hudUpload(hudFile()) },
} satisfies AccessCases;
