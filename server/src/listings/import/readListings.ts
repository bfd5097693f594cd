import { CommandError } from "../../platform/errors";
import type { Home } from "../tables";
import { csvRows } from "./csvRows";
import { BadRow, readHome, sourceKeyOf, whyNotShown } from "./readHome";
import { resoRows } from "./resoRows";

export interface ListingsFile {
    homes: Home[];
    /** The keys of homes that are sold or otherwise not to be shown, in case they are stored. */
    withdrawn: string[];
    /** A line for each row that was skipped or not taken whole. */
    report: string[];
    skipped: number;
}

/** Reads a whole CSV or RESO JSON file, so that a wrong one is refused before anything is stored. */
export function readListings(text: string): ListingsFile {
    if (!text.trim()) throw new CommandError("It is empty.");
    const latest = new Map<string, { place: string; home?: Home }>();
    const report: string[] = [];
    let skipped = 0;
    const skip = (place: string, reason: string): void => {
        skipped++;
        report.push(`${place} skipped: ${reason}.`);
    };
    const keep = (key: string, place: string, home?: Home): void => {
        const earlier = latest.get(key);
        if (earlier?.home) skip(earlier.place, `${place.toLowerCase()} is the same listing`);
        latest.set(key, { place, home });
    };

    for (const { place, fields, fault } of /^\s*[[{]/.test(text) ? resoRows(text) : csvRows(text)) {
        try {
            if (fault) throw new BadRow(fault);
            const reason = whyNotShown(fields);
            if (reason) {
                keep(sourceKeyOf(fields), place);
                skip(place, reason);
                continue;
            }
            const { home, leftOut } = readHome(fields);
            keep(home.sourceKey, place, home);
            for (const part of leftOut) report.push(`${place} loaded without ${part}.`);
        } catch (error) {
            if (!(error instanceof BadRow)) throw error;
            skip(place, error.message);
        }
    }
    if (latest.size === 0) {
        throw new CommandError(
            skipped
                ? ["No row of it can be read.", ...report.slice(0, 20)].join("\n")
                : "It has no listings.",
        );
    }
    const rows = [...latest];
    return {
        homes: rows.flatMap(([, { home }]) => home ?? []),
        withdrawn: rows.filter(([, { home }]) => !home).map(([key]) => key),
        report,
        skipped,
    };
}
