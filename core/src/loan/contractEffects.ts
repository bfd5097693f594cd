import { documentsToAsk, pairWanted } from "../conditions/checklist";
import { formatAddress } from "./application/applicants";
import { countyMatters } from "./application/places/area";
import { amendedChanges, type Change } from "./application/amending/changes";
import type { Application } from "./application/schema";
import { afterProposal, isSameHome, leavesHome, type Proposal } from "./contracts";

/** What the officer should know before accepting. */
export interface ContractEffects {
    after: Application;
    changes: Change[];
    /** The titles of conditions. */
    brings: string[];
    drops: string[];
    notes: string[];
}

/** With the address on one line. */
function changesBetween(before: Application, after: Application): Change[] {
    const [was, now] = [before, after].map(
        ({ property }) => formatAddress(property.address) || "Still looking",
    );
    const address = after.property.address ?? before.property.address;
    const [from, to] = [before, after].map((each) => ({
        ...each,
        property: { ...each.property, address },
    }));
    const moved = was === now ? [] : [{ label: "Address", before: was, after: now }];
    return [...moved, ...amendedChanges(1, from, to)];
}

export function effectsOf(
    before: Application,
    proposal: Proposal,
    { hasContract, isLocked }: { hasContract: boolean; isLocked: boolean },
): ContractEffects {
    const after = afterProposal(before, proposal);
    const [asked, wanted] = [before, after].map(documentsToAsk);
    const pairs = pairWanted(asked, wanted);
    const kept = new Set(pairs.values());
    const isOffer = proposal.kind === "offer";
    const isNewHome = isOffer && !isSameHome(before.property.address, proposal.address);
    const leaves = leavesHome(before, proposal);
    const notes = [
        isOffer && hasContract && "This is another home, so the present contract ends.",
        leaves && "Any disclosures for the last home stop counting. The next needs its own.",
        leaves && isLocked && "The rate lock ends with the last home. Lock again for the next.",
        isNewHome &&
            countyMatters(after) &&
            "The loan limit depends on the county. Check it in the application afterwards.",
        after.assets.earnestMoney > before.assets.earnestMoney &&
            "The earnest money counts on top of the stated balances. If it came out of one, amend that.",
    ];
    return {
        after,
        changes: changesBetween(before, after),
        brings: wanted.filter((each) => !pairs.has(each)).map(({ title }) => title),
        drops: asked.filter((each) => !kept.has(each)).map(({ title }) => title),
        notes: notes.filter((note) => typeof note === "string"),
    };
}
