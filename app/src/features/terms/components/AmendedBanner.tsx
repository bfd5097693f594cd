import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";

export function AmendedBanner(props: { amended: string[]; advice: string }): ReactElement | null {
    if (props.amended.length === 0) return null;
    return (
        <Banner
            tone="warn"
            title="The application changed after these terms were set"
            message={`It changed ${props.amended.join("; ")}. ${props.advice}`}
        />
    );
}
