import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import { type ReactElement, useState } from "react";
import type { Icon } from "@/components/Glyph";
import { toast, toastError } from "@/components/toast";
import { SwitchRow } from "@/components/ToggleRows";
import { setUser } from "@/data/session/signIn";
import { useApiMutation } from "@/data/api/mutations";
import { lockSetting, useLockEnabled } from "@/data/storage/preferences";
import { useUser } from "@/data/session/session";
import { askOwner } from "@/device/lock/biometrics";

interface AccountSwitchProps {
    setting: "pushEnabled" | "emailEnabled";
    label: string;
    detail: string;
    icon: Icon;
}

/** Moves at once, and moves back with a message if the server does not take it. */
export function AccountSwitch({ setting, ...row }: AccountSwitchProps): ReactElement {
    const saved = useUser()[setting];
    const [wanted, setWanted] = useState(saved);
    const save = useApiMutation("PATCH /me", { onSuccess: setUser, onError: toastError });
    function change(value: boolean): void {
        if (save.pending) return;
        setWanted(value);
        void save.run({ body: { [setting]: value } });
    }
    return <SwitchRow {...row} value={save.pending ? wanted : saved} onChange={change} />;
}

/** Either way it asks for the owner first, which also proves that they can get back in. */
async function changeLock(on: boolean): Promise<void> {
    const outcome = await askOwner(on ? "Turn on the app lock" : "Turn off the app lock");
    if (outcome === "no-passcode") {
        return toast({ tone: "warn", title: "Set a passcode for this phone first" });
    }
    if (outcome !== "passed") return;
    await lockSetting.reset();
    if (on) await lockSetting.update(() => true);
}

export function LockSwitch(): ReactElement {
    return (
        <SwitchRow
            icon={FingerprintPattern}
            label="App lock"
            detail="Face, fingerprint or passcode after five minutes away"
            value={useLockEnabled()}
            onChange={(on) => void changeLock(on).catch(toastError)}
        />
    );
}
