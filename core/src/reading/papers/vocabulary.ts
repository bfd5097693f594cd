import { folded } from "../../text/folding";
import { LOOKS, type Cues, type Look } from "./looks";

const FILLER = /^(and|the|for|you|your|thi|other)$/;
const STEM_LENGTH = 7;

/** Cut so that an ending, or a slip of OCR late in a word, makes no other word. */
function stemsIn(text: string): Set<string> {
    const words = folded(text.replace(/[|:/-]/g, " ")).match(/[a-z\d]{3,}/g) ?? [];
    const stems = words.map((word) => word.replace(/(ings?|ed|s)$/, "").slice(0, STEM_LENGTH));
    return new Set(stems.filter((stem) => !FILLER.test(stem)));
}

const USERS = new Map<string, Look[]>();
for (const [look, { titles, marks, hints, words }] of Object.entries(LOOKS) as [Look, Cues][])
    for (const stem of stemsIn([titles, marks, hints, words].join(" ")))
        USERS.set(stem, [...(USERS.get(stem) ?? []), look]);

/** How many of each look's words some labels have, in any order. Looks that share a word share its point. */
export function wordScoresOf(labels: string[]): Map<Look, number> {
    const scores = new Map<Look, number>();
    for (const stem of stemsIn(labels.join(" "))) {
        const looks = USERS.get(stem) ?? [];
        for (const look of looks) scores.set(look, (scores.get(look) ?? 0) + 1 / looks.length);
    }
    return scores;
}
