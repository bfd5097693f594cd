import { LinearGradient } from "expo-linear-gradient";
import LockOpen from "lucide-react-native/icons/lock-open";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { BackHandler, Keyboard, StyleSheet } from "react-native";
import { BrandMark } from "@/components/BrandMark";
import { Button } from "@/components/Button";
import { answerQuestion } from "@/components/confirm";
import { Txt } from "@/components/Txt";
import { useBackKey } from "@/device/system/backKey";
import { askOwner, type Unlocking } from "@/device/lock/biometrics";
import { useShareSheet } from "@/device/lock/cover";
import { ThemeScope } from "@/theme/ThemeScope";
import { CARD_GRADIENTS, ON_GRADIENT, SPACE, WHITE } from "@/theme/tokens";
import { APP_NAME } from "@/utils/appName";
import { useSignOut } from "@/features/account/hooks/useSignOut";
import { unlock, useLock } from "../lockState";

async function tryUnlock(): Promise<Unlocking> {
    const outcome = await askOwner(`Unlock ${APP_NAME}`).catch(() => "failed" as const);
    if (outcome === "passed") unlock();
    return outcome;
}

function Unlocker(): ReactElement {
    const away = useLock((lock) => lock.away);
    const [outcome, setOutcome] = useState<Unlocking | null>(null);
    const signOut = useSignOut();
    const canAsk = useShareSheet(({ open }) => !open);
    const asked = useRef(false);

    useEffect(() => {
        // Once only: the prompt takes the app away and back, and a refusal must not bring it up again.
        if (away || asked.current) return;
        asked.current = true;
        void tryUnlock().then(setOutcome);
    }, [away]);

    // It is drawn above the cover.
    useEffect(() => Keyboard.dismiss(), []);

    useBackKey("lock", BackHandler.exitApp);

    return (
        <>
            <Txt center variant="heading" level={1}>
                {APP_NAME} is locked
            </Txt>
            {outcome === "no-passcode" && (
                <Txt center>This phone has no passcode now. Set one in Settings, or sign out.</Txt>
            )}
            <Button
                kind="light"
                icon={LockOpen}
                label="Unlock"
                style={styles.button}
                onPress={() => tryUnlock().then(setOutcome)}
            />
            {canAsk && <Button kind="text" label="Sign out" onPress={() => signOut()} />}
        </>
    );
}

/** With `locked` false it is only a cover, for the app switcher. */
export function LockScreen({ locked }: { locked: boolean }): ReactElement {
    // A dialog is a window of its own, which would show over the cover and in the app switcher.
    useEffect(() => answerQuestion(false), [locked]);
    return (
        <LinearGradient
            testID="lock-cover"
            colors={CARD_GRADIENTS.blue}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={[StyleSheet.absoluteFill, styles.cover]}
        >
            <ThemeScope value={ON_GRADIENT}>
                <BrandMark size={72} color={WHITE} />
                {locked && <Unlocker />}
            </ThemeScope>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    cover: { alignItems: "center", justifyContent: "center", gap: SPACE.lg, padding: SPACE.xxl },
    button: { minWidth: 200, marginTop: SPACE.lg },
});
