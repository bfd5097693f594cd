import type { Cipher } from "../../platform/cipher";
import { freezeDenials, lapseOldLimits } from "./decisions";
import { learnFromHistory } from "./history";
import { moveMembers } from "./members";
import { moveConditions } from "./paperwork";
import { labelReplies } from "./replies";
import type { OldDb } from "./rows";
import { addNewShape, dropOldShape } from "./schema";
import { moveHistory, moveNotifications } from "./sentences";

const PARTS = [
    addNewShape,
    moveHistory,
    moveNotifications,
    moveConditions,
    learnFromHistory,
    freezeDenials,
    lapseOldLimits,
    labelReplies,
    moveMembers,
    dropOldShape,
];

/** From release 0.1.0's three people in three columns and stored sentences, to members and events. */
export async function rebuildLoanRecord(db: OldDb, unlock: () => Promise<Cipher>): Promise<void> {
    const cipher = await unlock();
    for (const part of PARTS) await part(db, cipher);
}
