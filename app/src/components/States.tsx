import CloudAlert from "lucide-react-native/icons/cloud-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import { SPACE, type Tone } from "@/theme/tokens";
import { Button, type ButtonProps } from "./Button";
import { EmptyDrawing } from "./EmptyDrawing";
import type { Icon } from "./Glyph";
import { Stack } from "./Stack";
import { Txt } from "./Txt";

interface EmptyStateProps {
    icon: Icon;
    title: string;
    message?: string;
    tone?: Tone;
    action?: ButtonProps;
    children?: ReactNode;
}

export function EmptyState({
    icon,
    title,
    message,
    tone,
    action,
    children,
}: EmptyStateProps): ReactElement {
    return (
        <View style={styles.middle}>
            <EmptyDrawing icon={icon} tone={tone} />
            <Stack gap="xs" style={styles.words}>
                <Txt center variant="section" level={2}>
                    {title}
                </Txt>
                {message ? (
                    <Txt center variant="detail" tone="secondary">
                        {message}
                    </Txt>
                ) : null}
            </Stack>
            {action && <Button style={styles.action} {...action} />}
            {children}
        </View>
    );
}

export function LoadingState({ label = "Loading" }: { label?: string }): ReactElement {
    return (
        <View style={styles.middle}>
            <ActivityIndicator
                aria-label={label}
                size="large"
                color={usePalette().tones.accent.ink}
            />
        </View>
    );
}

interface ErrorStateProps {
    message: string;
    onRetry?: () => unknown;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
    return (
        <EmptyState
            icon={CloudAlert}
            tone="bad"
            title="This didn't load"
            message={message}
            action={onRetry && { label: "Try again", kind: "tinted", onPress: onRetry }}
        />
    );
}

/** What happened to something that the server no longer gives, and where to go from here. */
export type Gone = Partial<Pick<EmptyStateProps, "title" | "message" | "action">>;

/** The screen's words and way on, for any part of it whose query finds its subject gone. */
export const GoneContext = createContext<Gone>({});

export function GoneState(words: Gone): ReactElement {
    return (
        <EmptyState
            icon={SearchX}
            tone="neutral"
            title="This is no longer here"
            message="It has been removed, or it is no longer shared with you."
            {...use(GoneContext)}
            {...words}
        />
    );
}

export function OfflineState(): ReactElement {
    return (
        <EmptyState
            icon={WifiOff}
            tone="warn"
            title="Nothing saved here yet"
            message="This will load as soon as you are connected again."
        />
    );
}

const styles = StyleSheet.create({
    middle: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACE.lg,
        paddingVertical: SPACE.xxl,
        paddingHorizontal: SPACE.gutter,
    },
    words: { maxWidth: 320 },
    action: { minWidth: 160 },
});
