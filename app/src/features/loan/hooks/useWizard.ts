import { useEffect, useState } from "react";
import type * as application from "@/features/application";

/** The application's rules are too large for start-up, so they load once they are wanted. */
export function useWizard(wanted: boolean): typeof application | undefined {
    const [wizard, setWizard] = useState<typeof application>();
    useEffect(() => {
        if (wanted) import("@/features/application").then(setWizard, () => {});
    }, [wanted]);
    return wizard;
}
