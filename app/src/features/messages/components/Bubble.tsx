import type { Message } from "@mortgage/core/api/messages";
import { accountMay } from "@mortgage/core/loan/rights";
import EyeOff from "lucide-react-native/icons/eye-off";
import Paperclip from "lucide-react-native/icons/paperclip";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Button } from "@/components/Button";
import { Glyph } from "@/components/Glyph";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { returnToComposer } from "../storage/composer";
import type { OutgoingMessage } from "../storage/messageQueue";
import { useOnline } from "@/data/api/connection";
import type { Job } from "@/data/outbox/kinds";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import { hairlineCard, layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, TOUCH_TARGET, WHITE } from "@/theme/tokens";
import { formatTime } from "@/utils/moments";
import { JobActions, progressOf } from "@/features/unsent/components/JobActions";
import { firstName } from "@/utils/names";
import { whyPrivate } from "../wording";
import { titleOf } from "./ContactCard";

interface Privacy {
    /** The name of an agent who reads the thread, but whom its writer was not shown. */
    keptFrom?: string;
    /** Of several such messages in a row, only the newest says why. */
    explain?: boolean;
}

interface BubbleProps extends Privacy {
    look: "theirs" | "mine" | "pending";
    /** Small lines above and below it. */
    heading?: string;
    note?: string;
    body: string;
    fileName?: string;
    onOpenFile?: () => void;
    hiddenFromAgent: boolean;
    failed?: boolean;
    children?: ReactNode;
}

function Bubble(props: BubbleProps): ReactElement {
    const { look, heading, body, fileName, onOpenFile, hiddenFromAgent, note, failed } = props;
    const { keptFrom, explain } = props;
    const privacy = hiddenFromAgent
        ? "Hidden from agent"
        : keptFrom && `Not shared with ${firstName(keptFrom)}`;
    const styles = useStyles();
    const { colors } = usePalette();
    const color = look === "mine" ? WHITE : colors.onSurface;
    const file = (
        <>
            <Glyph icon={Paperclip} size={18} color={color} />
            <Txt variant="label" style={[styles.shrink, { color }, onOpenFile && styles.link]}>
                {fileName}
            </Txt>
        </>
    );
    return (
        <View testID="message" style={[styles.entry, look !== "theirs" && styles.right]}>
            {heading ? (
                <Txt variant="caption" tone="secondary" style={styles.aside}>
                    {heading}
                </Txt>
            ) : null}
            <View style={[styles.bubble, styles[look]]}>
                {fileName && onOpenFile ? (
                    <Pressable
                        role="button"
                        aria-label={`Open ${fileName}`}
                        onPress={onOpenFile}
                        style={({ pressed }) => [styles.file, pressed && layout.pressed]}
                    >
                        {file}
                    </Pressable>
                ) : fileName ? (
                    <View style={styles.file}>{file}</View>
                ) : null}
                {body ? (
                    <Txt selectable style={{ color }}>
                        {body}
                    </Txt>
                ) : null}
            </View>
            {Boolean(privacy || note) && (
                <Row gap="xs" style={styles.aside}>
                    {privacy ? <Glyph icon={EyeOff} size={13} /> : null}
                    <Txt
                        variant="caption"
                        tone={failed ? "bad" : "secondary"}
                        style={styles.shrink}
                    >
                        {[privacy, note].filter(Boolean).join(" · ")}
                    </Txt>
                </Row>
            )}
            {keptFrom && explain ? (
                <Txt
                    variant="caption"
                    tone="secondary"
                    style={[styles.aside, styles.why, look !== "theirs" && styles.whyMine]}
                >
                    {whyPrivate(keptFrom)}
                </Txt>
            ) : null}
            {props.children}
        </View>
    );
}

interface SentBubbleProps extends Privacy {
    message: Message;
    /** Given while the user is choosing messages to hide. */
    onHide?: (message: Message) => unknown;
}

export function SentBubble({ message, onHide, ...privacy }: SentBubbleProps): ReactElement {
    const { id, loanId, senderId, senderName, senderRole, attachment } = message;
    const mine = useUser().id === senderId;
    const time = formatTime(message.sentAt);
    return (
        <Bubble
            look={mine ? "mine" : "theirs"}
            heading={
                mine
                    ? undefined
                    : `${senderName} · ${titleOf({ role: senderRole, nmls: message.senderNmls })} · ${time}`
            }
            body={message.body}
            fileName={attachment?.name}
            onOpenFile={() => navigate("Attachment", { loanId, messageId: id })}
            hiddenFromAgent={message.hiddenFromAgent}
            note={mine ? time : undefined}
            {...privacy}
        >
            {onHide && message.sharedWithAgent && !accountMay({ role: senderRole }, "refer") && (
                <Button
                    kind="tinted"
                    size="small"
                    icon={EyeOff}
                    label="Hide"
                    onPress={() => onHide(message)}
                />
            )}
        </Bubble>
    );
}

export function PendingBubble({
    job,
    ...privacy
}: Privacy & { job: Job<OutgoingMessage> }): ReactElement {
    const online = useOnline();
    const { body, file, hiddenFromAgent } = job.payload;
    const failed = job.state === "refused";
    const edit = { label: file ? "Change the file" : "Edit", take: () => returnToComposer(job) };
    return (
        <Bubble
            look="pending"
            body={body}
            fileName={file?.name}
            hiddenFromAgent={hiddenFromAgent}
            note={progressOf(job, online)}
            failed={failed}
            {...privacy}
        >
            {(failed || file || (online && job.failures > 1)) && (
                <JobActions job={job} name="this message" more={failed && body ? [edit] : []} />
            )}
        </Bubble>
    );
}

const useStyles = themedStyles((theme) => ({
    entry: { alignItems: "flex-start", gap: SPACE.xs, paddingVertical: 6 },
    right: { alignItems: "flex-end" },
    aside: { maxWidth: "100%", paddingHorizontal: SPACE.xs },
    why: { maxWidth: "86%" },
    whyMine: { textAlign: "right" },
    bubble: {
        maxWidth: "86%",
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderRadius: RADIUS.large,
    },
    theirs: { ...hairlineCard(theme), borderTopLeftRadius: 6 },
    mine: { backgroundColor: theme.tones.accent.solid, borderBottomRightRadius: 6 },
    pending: { backgroundColor: theme.tones.accent.tint, borderBottomRightRadius: 6 },
    file: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, minHeight: TOUCH_TARGET },
    link: { textDecorationLine: "underline" },
    shrink: { flexShrink: 1, minWidth: 0 },
}));
