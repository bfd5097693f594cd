import { useState } from "react";
import { catchUp } from "../changes/channel";
import type { ApiError } from "./errors";

/**
 * What a write says that its writer saw: `present` as it was when the form opened. Give the second
 * value each refusal. Once a conflict has told them of a change, their next try goes through.
 */
export function useSeen<Seen extends object>(present: Seen): [Seen, (error: ApiError) => void] {
    const [seen, setSeen] = useState<Seen | null>(present);
    if (seen === null) setSeen(present);
    function seeAgain({ status }: ApiError): void {
        if (status !== 409) return;
        setSeen(null);
        // The change may not have reached this screen yet.
        void catchUp().then(() => setSeen(null));
    }
    return [seen ?? present, seeAgain];
}
