import type { LoanDocument } from "@mortgage/core/api/documents";
import { formatPages, formatSize } from "@mortgage/core/documents/limits";
import FileImage from "lucide-react-native/icons/file-image";
import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { IconCircle } from "@/components/Glyph";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import { layout } from "@/styles/layout";
import { formatMoment } from "@/utils/moments";
import { markOf, titleOf } from "../wording";

interface DocumentCardProps {
    document: LoanDocument;
    /** What it answers, where the screen does not say. */
    purpose?: string;
    /** Nothing changes on a finished loan. */
    finished: boolean;
}

function RemoveButton({ document }: { document: LoanDocument }): ReactElement {
    const { id } = document;
    const title = titleOf(document);
    const remove = useApiMutation("DELETE /documents/:id", {
        onSuccess: () => toast("File removed"),
        onError: toastError,
    });
    async function ask(): Promise<void> {
        const message = `${title} will be deleted from the loan.`;
        const question = { title: "Remove this file?", message, action: "Remove", danger: true };
        if (await confirm(question)) await remove.run({ params: { id } });
    }
    return (
        <IconButton
            icon={Trash}
            tone="neutral"
            label={`Remove ${title}`}
            disabled={!remove.online || remove.pending}
            onPress={ask}
        />
    );
}

export function DocumentCard({ document, purpose, finished }: DocumentCardProps): ReactElement {
    const user = useUser();
    const { id, loanId, name, mime, pages, sizeBytes, createdAt, rejectReason } = document;
    const mark = markOf(document);
    const removable =
        !finished && document.uploaderId === user.id && document.status === "uploaded";
    const icon = name === null ? Lock : mime === "application/pdf" ? FileText : FileImage;
    const summary = (
        <Row align="flex-start">
            <IconCircle icon={icon} tone={name === null ? "neutral" : "accent"} />
            <Stack gap="xs" style={layout.grow}>
                <Txt variant="strong">{titleOf(document)}</Txt>
                {purpose ? <Txt variant="detail">{purpose}</Txt> : null}
                <Txt variant="detail" tone="secondary">
                    {formatPages(pages)} · {formatSize(sizeBytes)} · {formatMoment(createdAt)}
                </Txt>
                <Badge
                    {...mark}
                    label={rejectReason ? `${mark.label}: ${rejectReason}` : mark.label}
                />
            </Stack>
        </Row>
    );
    return (
        <Card testID="document">
            <Row gap="xs" align="flex-start">
                {name === null ? (
                    <View style={layout.grow}>{summary}</View>
                ) : (
                    <Pressable
                        role="button"
                        onPress={() => navigate("Review", { loanId, documentId: id })}
                        style={({ pressed }) => [layout.grow, pressed && layout.pressed]}
                    >
                        {summary}
                    </Pressable>
                )}
                {removable && (
                    <View style={styles.corner}>
                        <RemoveButton document={document} />
                    </View>
                )}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({ corner: { marginTop: -10, marginRight: -10 } });
