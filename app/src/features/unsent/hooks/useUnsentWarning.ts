import { countOf } from "@mortgage/core/finance/money/format";
import { useTypedMessageCount } from "@/features/messages/storage/composer";
import { useBegunNoteCount } from "@/features/notes/storage";
import { useBegunLetterCount } from "@/features/paperless/storage/explanations";
import { useUnsentCount } from "./useUnsentCount";

/** What signing out would lose, if anything. */
export function useUnsentWarning(): string | undefined {
    const items = useUnsentCount();
    const typed = useTypedMessageCount();
    const letters = useBegunLetterCount();
    const notes = useBegunNoteCount();
    const all = items + typed + letters + notes;
    if (all === 0) return undefined;
    const what = [
        items > 0 && countOf(items, "item"),
        typed > 0 && `${countOf(typed, "message")} that you began`,
        letters > 0 && `${countOf(letters, "letter")} that you began`,
        notes > 0 && `${countOf(notes, "note")} that you began`,
    ].filter(Boolean);
    return `${what.join(" and ")} ${all === 1 ? "has" : "have"} not been sent yet, and will be lost. Send your work first to keep it.`;
}
