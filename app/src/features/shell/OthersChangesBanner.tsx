import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";

interface OthersChangesBannerProps {
    title: string;
    /** From `useOthersChanges`. */
    changes: Record<string, string>;
}

export function OthersChangesBanner({
    title,
    changes,
}: OthersChangesBannerProps): ReactElement | null {
    const sentences = Object.values(changes).join(" ");
    if (!sentences) return null;
    return <Banner tone="warn" title={title} message={`${sentences} What you typed is kept.`} />;
}
