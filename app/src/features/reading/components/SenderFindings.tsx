import type { LoanDocument } from "@mortgage/core/api/documents";
import type { Finding } from "@mortgage/core/api/reading";
import { takesFiles } from "@mortgage/core/conditions/rules";
import type { Fix } from "@mortgage/core/reading/kinds";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { Button, type ButtonProps } from "@/components/Button";
import { Card } from "@/components/Card";
import { Glyph } from "@/components/Glyph";
import { Row, Stack } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { useUser } from "@/data/session/session";
import { useAnnouncement } from "@/device/accessibility/announce";
import type { LoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { useRemoveFile } from "@/features/documents/hooks/useRemoveFile";
import { layout } from "@/styles/layout";
import { useMove } from "../hooks/useMove";
import { type SendMore, SendMoreSheet } from "./SendMoreSheet";

interface SenderFindingsProps extends LoanConditions {
    document: LoanDocument;
    findings: Finding[];
}

type Offer = Pick<ButtonProps, "label" | "onPress" | "busy" | "disabled">;

/** What seems wrong with a file, for a borrower, with the ways to put it right. */
export function SenderFindings({
    loan,
    conditions,
    document,
    findings,
}: SenderFindingsProps): ReactElement {
    const params = { id: document.id };
    const isOwn = document.uploaderId === useUser().id;
    const [sending, setSending] = useState<SendMore>();
    const move = useMove();
    const remove = useRemoveFile(document);
    const keep = useApiMutation("POST /documents/:id/send-anyway", {
        onSuccess: () => toast("Left as it is for the loan officer"),
        onError: toastError,
    });
    const disabled = !keep.online;
    useAnnouncement(findings[0].message);

    const fitsId = findings.find((finding) => finding.conditionId)?.conditionId;
    const to = conditions.find((each) => each.id === fitsId && takesFiles(loan, each));
    // Only its uploader can remove a file.
    const offers: Record<Fix, Offer | undefined> = {
        move: to && {
            label: `Move to ${to.title}`,
            onPress: () => move.run([{ document, to }]),
            busy: move.pending,
            disabled,
        },
        add_pages: { label: "Add pages", onPress: () => setSending("add_pages") },
        replace: isOwn
            ? { label: "Replace it", onPress: () => setSending("replace") }
            : { label: "Send another", onPress: () => setSending("another") },
        remove: isOwn ? { label: "Remove this copy", ...remove } : undefined,
    };
    const offered = [...new Set(findings.flatMap(({ fixes }) => fixes))].flatMap(
        (fix) => offers[fix] ?? [],
    );
    return (
        <Card tone="warn">
            <Stack gap="sm" role="status">
                {findings.map(({ message }) => (
                    <Row key={message} align="flex-start">
                        <Glyph icon={TriangleAlert} tone="warn" />
                        <Txt variant="label" style={layout.grow}>
                            {message}
                        </Txt>
                    </Row>
                ))}
            </Stack>
            <Row gap="sm" wrap>
                {offered.map((offer, place) => (
                    <Button
                        key={offer.label}
                        {...offer}
                        kind={place === 0 ? "primary" : "outline"}
                        size="small"
                    />
                ))}
                <Button
                    kind="outline"
                    size="small"
                    label="Send it anyway"
                    busy={keep.pending}
                    disabled={disabled}
                    onPress={() =>
                        keep.run({ params, body: { codes: findings.map(({ code }) => code) } })
                    }
                />
            </Row>
            {sending && (
                <SendMoreSheet
                    document={document}
                    why={sending}
                    onClose={() => setSending(undefined)}
                />
            )}
        </Card>
    );
}
