import { SIGNED_IN, type AccessCases } from "./cases";

export default {
    "GET /notifications": SIGNED_IN,
    "GET /notifications/inbox": SIGNED_IN,
    "POST /notifications/read": SIGNED_IN,
} satisfies AccessCases;
