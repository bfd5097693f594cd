import type { Contact } from "@mortgage/core/api/accounts";
import { formatSize } from "@mortgage/core/documents/limits";
import { MAX_MESSAGE_LENGTH } from "@mortgage/core/api/limits";
import Paperclip from "lucide-react-native/icons/paperclip";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useState } from "react";
import { Platform, TextInput } from "react-native";
import { Chip } from "@/components/Chips";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { dropKeptFile, keepFile } from "@/features/documents/storage/keptFiles";
import { keepInComposer, sendMessage, type Unsent } from "../storage/composer";
import { useUser } from "@/data/session/session";
import { pickFiles } from "@/device/files/filePicker";
import { useScaledText } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { usePalette } from "@/theme/ThemeScope";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/tokens";
import { whoReads } from "../wording";

interface ComposerProps {
    loanId: string;
    initial: Unsent;
    /** The other people in the thread, if they are known. */
    readers?: Contact[];
}

/** A phone's field grows with its text by itself. */
const GROWING = Platform.select({ web: { fieldSizing: "content" } }) as object | undefined;

export function Composer({ loanId, initial, readers }: ComposerProps): ReactElement {
    const styles = useStyles();
    const inputStyle = useScaledText([styles.input, GROWING], 2);
    const { colors } = usePalette();
    const { role } = useUser();
    const [unsent, setUnsent] = useState(initial);
    const change = (changes: Partial<Unsent>): void => setUnsent((old) => ({ ...old, ...changes }));
    useEffect(() => keepInComposer(loanId, unsent), [loanId, unsent]);

    const { file, hiddenFromAgent } = unsent;
    const body = unsent.body.trim();
    const excess = body.length - MAX_MESSAGE_LENGTH;
    const mayHaveAgent = readers?.some((reader) => reader.role === "agent") ?? role !== "agent";

    async function attach(): Promise<void> {
        const [picked] = await pickFiles({ multiple: false });
        if (picked) change({ file: await keepFile(picked) });
    }

    function send(): void {
        const shown = readers?.map(({ id }) => id) ?? [];
        sendMessage({ loanId, body, hiddenFromAgent, file, readers: shown }).catch(toastError);
        change({ body: "", file: undefined });
    }

    return (
        <Stack gap="sm" style={styles.composer}>
            <Row gap="sm">
                <Txt variant="detail" tone="secondary" aria-live="polite" style={layout.grow}>
                    {whoReads(readers, hiddenFromAgent)}
                </Txt>
                {(mayHaveAgent || hiddenFromAgent) && (
                    <Chip
                        label="Hide from agent"
                        chosen={hiddenFromAgent}
                        onPress={() => change({ hiddenFromAgent: !hiddenFromAgent })}
                    />
                )}
            </Row>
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
                    label="Attach a file"
                    disabled={Boolean(file)}
                    onPress={() => attach().catch(toastError)}
                />
                <TextInput
                    multiline
                    aria-label="Message"
                    placeholder="Write a message"
                    placeholderTextColor={colors.secondary}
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
    file: { paddingLeft: SPACE.md, borderRadius: RADIUS.field, backgroundColor: tones.accent.tint },
    input: {
        ...layout.grow,
        minHeight: TOUCH_TARGET,
        maxHeight: 132,
        paddingHorizontal: 14,
        paddingTop: 10,
        paddingBottom: 10,
        borderWidth: 1,
        borderRadius: RADIUS.tile,
        borderColor: colors.outline,
        color: colors.text,
        fontSize: 16,
        lineHeight: 22,
    },
}));
