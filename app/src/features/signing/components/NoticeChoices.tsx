import type { Signing } from "@mortgage/core/api/signing";
import type { Ask, NoticeKind } from "@mortgage/core/documents/kinds";
import { isFor } from "@mortgage/core/documents/sent";
import type { Who } from "@mortgage/core/loan/application/steps";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Chips } from "@/components/Chips";
import { FieldFrame } from "@/components/form";
import { SwitchRow } from "@/components/ToggleRows";
import { borrowerOptions, hasSent, namesOf, RESTART_WORDS } from "../wording";

export interface Notice {
    notice: NoticeKind;
    asks: Ask;
    sentTo?: Who;
    restartsWait?: boolean;
}

interface NoticeChoicesProps {
    signing: Signing;
    value: Notice;
    onChange: (value: Notice) => void;
}

const ASK_OPTIONS = [
    { value: "receipt", label: "A receipt" },
    { value: "signature", label: "A signature" },
] as const;

/** What a document asks of whom, and who will not get it this way. */
export function NoticeChoices({ signing, value, onChange }: NoticeChoicesProps): ReactElement {
    const { notice, asks, sentTo = null, restartsWait = false } = value;
    const lacking = signing.borrowers.filter(
        ({ who, consent }) => isFor({ sentTo }, who) && consent !== "given",
    );
    return (
        <>
            <FieldFrame label="Ask for">
                <Chips
                    label="Ask for"
                    options={ASK_OPTIONS}
                    value={asks}
                    onChange={(next) => onChange({ ...value, asks: next })}
                />
            </FieldFrame>
            {signing.borrowers.length > 1 && (
                <FieldFrame label="From">
                    <Chips<Who | null>
                        label="From"
                        options={[{ value: null, label: "Both" }, ...borrowerOptions(signing)]}
                        value={sentTo}
                        onChange={(who) => onChange({ notice, asks, sentTo: who ?? undefined })}
                    />
                </FieldFrame>
            )}
            {notice === "closing_disclosure" && !sentTo && hasSent(signing, notice) && (
                <SwitchRow
                    {...RESTART_WORDS}
                    value={restartsWait}
                    onChange={(next) => onChange({ ...value, restartsWait: next })}
                />
            )}
            {lacking.length > 0 && (notice !== "other" || asks === "signature") && (
                <Banner
                    tone="warn"
                    title={`No electronic consent from ${namesOf(lacking)}`}
                    message={
                        notice === "other"
                            ? "They can sign here only once they consent. Otherwise have it signed on paper."
                            : "Give it to them on paper too, and record that. Here it counts only once they consent."
                    }
                />
            )}
        </>
    );
}
