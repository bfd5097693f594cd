import { personName } from "@mortgage/core/api/fields";
import { type AskedGift, giftLinkFields } from "@mortgage/core/api/paperless";
import { GIFT_LINK_DAYS } from "@mortgage/core/conditions/giftLetter";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chips } from "@/components/Chips";
import { Columns } from "@/components/Columns";
import { EmailField, FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { shareText } from "@/device/sharing/sharing";

interface GiftLinkSheetProps {
    loanId: string;
    gift: AskedGift;
    onClose: () => void;
}

const WAYS = [
    { value: "mail", label: "E-mail it" },
    { value: "share", label: "Share it myself" },
] as const;

const NAMED = giftLinkFields.extend({ giver: personName });
const SCHEMAS = { mail: NAMED.required(), share: NAMED.omit({ email: true }) };

function ShareLink({ url }: { url: string }): ReactElement {
    const [isCopied, setCopied] = useState(false);
    const passing = useAction(async (how: "share" | "copy") => {
        const words = `Could you sign the gift letter for the home loan? It is already filled in: ${url}`;
        setCopied(
            how === "copy" ? await setStringAsync(url) : (await shareText(words)) === "copied",
        );
    });
    return (
        <>
            <Card tone="accent">
                <Txt selectable variant="detail" testID="gift-link">
                    {url}
                </Txt>
            </Card>
            <Txt variant="detail" tone="secondary">
                Give it to the giver alone: only they may sign. It is not shown again.
            </Txt>
            <Columns>
                <Button icon={Share2} label="Share" onPress={() => passing.run("share")} />
                <Button
                    kind="tinted"
                    icon={Copy}
                    label="Copy link"
                    onPress={() => passing.run("copy")}
                />
            </Columns>
            {isCopied && <Banner tone="good" message="Link copied" />}
            {passing.error && <Banner tone="bad" message={passing.error.message} />}
        </>
    );
}

/** Mount it to open it. */
export function GiftLinkSheet({ loanId, gift, onClose }: GiftLinkSheetProps): ReactElement {
    const { conditionId, giftId, letter, link } = gift;
    const [way, setWay] = useState<keyof typeof SCHEMAS>("mail");
    const [url, setUrl] = useState<string>();
    const form = useTypedForm(SCHEMAS[way] as typeof NAMED, {
        giver: letter.giver ?? link?.giver ?? "",
        email: link?.email ?? "",
    });
    const { isDirty } = useFormState({ control: form.control });
    const making = useApiMutation("POST /loans/:id/conditions/:conditionId/gift-link", {
        onError: form.showError,
        onSuccess(made) {
            if (made.url) return setUrl(made.url);
            toast("The link is on its way");
            onClose();
        },
    });
    const make = form.submit((fields) =>
        making.run({ params: { id: loanId, conditionId }, body: { ...fields, giftId } }),
    );
    const replaces = !url && link?.state === "open" ? " The last one stops working." : "";
    return (
        <Sheet
            open
            title="Send the gift letter"
            detail={`The link works once, within ${GIFT_LINK_DAYS} days.${replaces}`}
            dirty={isDirty && !url}
            onClose={onClose}
        >
            {url ? (
                <ShareLink url={url} />
            ) : (
                <>
                    <Chips label="How to send it" options={WAYS} value={way} onChange={setWay} />
                    {!letter.giver && (
                        <TextField
                            form={form}
                            name="giver"
                            label="The giver's full name"
                            autoCapitalize="words"
                            autoComplete="off"
                        />
                    )}
                    {way === "mail" && (
                        <EmailField
                            form={form}
                            name="email"
                            label="The giver's e-mail"
                            autoComplete="off"
                            onDone={make}
                        />
                    )}
                    <FormError form={form} />
                    <Button
                        size="large"
                        label={way === "mail" ? "Send e-mail" : "Make the link"}
                        busy={making.pending}
                        disabled={!making.online}
                        onPress={make}
                    />
                </>
            )}
        </Sheet>
    );
}
