import { formatSize } from "@mortgage/core/documents/limits";
import { MAX_MESSAGE_LENGTH } from "@mortgage/core/api/limits";
import type { Thread } from "@mortgage/core/api/messages";
import { accountMay } from "@mortgage/core/loan/rights";
import Paperclip from "lucide-react-native/icons/paperclip";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { Platform, TextInput } from "react-native";
import { Chip } from "@/components/Chips";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { dropKeptFile, keepFile } from "@/features/documents/storage/keptFiles";
import { keepInComposer, sendMessage, type Unsent, useComposer } from "../storage/composer";
import { useUser } from "@/data/session/session";
import { pickFiles } from "@/device/files/filePicker";
import { useScaledText } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { FONT } from "@/theme/typography";
import { firstName } from "@/utils/names";
import { agentAmong, othersIn, whoReads } from "../wording";

interface ComposerProps {
    loanId: string;
    /** Until it is known, what is sent goes to no agent. */
    thread?: Thread;
}

/** A phone's field grows with its text by itself. */
const GROWING = Platform.select({ web: { fieldSizing: "content" } }) as object | undefined;

export function Composer({ loanId, thread }: ComposerProps): ReactElement {
    const styles = useStyles();
    const inputStyle = useScaledText([styles.input, GROWING], 2);
    const { colors } = usePalette();
    const user = useUser();
    const unsent = useComposer(loanId);

    const { file, hiddenFromAgent } = unsent;
    const body = unsent.body.trim();
    const excess = body.length - MAX_MESSAGE_LENGTH;
    const others = othersIn(thread, user);
    const agent = agentAmong(others);
    const everyone = thread?.readers.map(({ id }) => id);
    const begunWith = body || file ? unsent.begunWith : undefined;
    const joinedLate = agent && begunWith && !begunWith.includes(agent.id);
    const isPrivate = Boolean(hiddenFromAgent || joinedLate);
    const readers = others.filter((reader) => !isPrivate || reader !== agent);
    const unknownReaders = accountMay(user, "refer")
        ? "Everyone on this loan will see this"
        : "No agent will see this";

    function change(changes: Partial<Unsent>): void {
        keepInComposer(loanId, { begunWith: begunWith ?? everyone, ...changes });
    }

    async function attach(): Promise<void> {
        const [picked] = await pickFiles({ multiple: false });
        if (picked) change({ file: await keepFile(picked) });
    }

    function send(): void {
        const shown = readers.map(({ id }) => id);
        sendMessage({ loanId, body, hiddenFromAgent, file, readers: shown }).catch(toastError);
        change({ body: "", file: undefined });
    }

    return (
        <Stack gap="sm" style={styles.composer}>
            <Row wrap gap="sm" style={styles.audience}>
                <Txt variant="caption" tone="secondary" aria-live="polite" style={styles.readers}>
                    {thread ? whoReads(readers, thread.toJoin) : unknownReaders}
                </Txt>
                {(agent || hiddenFromAgent) && (
                    <Chip
                        label="Hide from agent"
                        chosen={isPrivate}
                        onPress={() => change({ hiddenFromAgent: !isPrivate, begunWith: everyone })}
                    />
                )}
            </Row>
            {joinedLate && !hiddenFromAgent && (
                <Txt role="alert" variant="detail">
                    {`${firstName(agent.name)} can now read this conversation. What you began before stays hidden, unless you change that.`}
                </Txt>
            )}
            {file && (
                <Row gap="sm" style={styles.file}>
                    <Txt variant="label" numberOfLines={1} style={layout.grow}>
                        {file.name}
                    </Txt>
                    <Txt variant="detail">{formatSize(file.sizeBytes)}</Txt>
                    <IconButton
                        icon={X}
                        label={`Remove ${file.name}`}
                        onPress={() => {
                            change({ file: undefined });
                            dropKeptFile(file).catch(toastError);
                        }}
                    />
                </Row>
            )}
            {excess > 0 && (
                <Txt role="alert" variant="detail" tone="bad">
                    That is too long to send. Take out {excess} of its {body.length} characters.
                </Txt>
            )}
            <Row gap="sm" align="flex-end">
                <IconButton
                    icon={Paperclip}
                    kind="quiet"
                    label="Attach a file"
                    disabled={Boolean(file)}
                    onPress={() => attach().catch(toastError)}
                />
                <TextInput
                    multiline
                    aria-label="Message"
                    placeholder="Write a message"
                    placeholderTextColor={colors.onSurfaceVariant}
                    maxFontSizeMultiplier={2}
                    value={unsent.body}
                    onChangeText={(text) => change({ body: text })}
                    style={inputStyle}
                />
                <IconButton
                    icon={SendHorizontal}
                    kind="solid"
                    label="Send"
                    disabled={excess > 0 || (!body && !file)}
                    onPress={send}
                />
            </Row>
        </Stack>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    composer: { marginVertical: -SPACE.xs },
    audience: { rowGap: 0 },
    readers: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    file: { paddingLeft: SPACE.md, borderRadius: RADIUS.field, backgroundColor: tones.accent.tint },
    input: {
        ...layout.grow,
        minHeight: TOUCH_TARGET,
        maxHeight: 132,
        paddingHorizontal: 14,
        paddingTop: 10,
        paddingBottom: 10,
        borderWidth: 1,
        borderRadius: TOUCH_TARGET / 2,
        backgroundColor: colors.surfaceVariant,
        borderColor: colors.outline,
        color: colors.onSurface,
        fontFamily: FONT.regular,
        fontSize: 16,
        lineHeight: 22,
    },
}));
