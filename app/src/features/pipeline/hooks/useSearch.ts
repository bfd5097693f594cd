import { useDebounce } from "use-debounce";
import { create } from "zustand";
import { useUser } from "@/data/session/session";

const TYPING_PAUSE_MS = 200;

/** Apart from any screen, since the pipeline is on its tab and also beside a loan. */
const useTyped = create(() => ({ userId: "", text: "" }));

export function useSearch(): { typed: string; setTyped: (text: string) => void; search: string } {
    const userId = useUser().id;
    const typed = useTyped((kept) => (kept.userId === userId ? kept.text : ""));
    const [paused] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
    return {
        typed,
        setTyped: (text) => useTyped.setState({ userId, text }),
        search: typed && paused,
    };
}
