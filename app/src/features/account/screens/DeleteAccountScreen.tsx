import type { DeletionOutlook } from "@mortgage/core/api/deletion";
import type { Role } from "@mortgage/core/loan/kinds";
import { accountMay } from "@mortgage/core/loan/rights";
import Archive from "lucide-react-native/icons/archive";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useEffect, useRef } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { EmptyState } from "@/components/States";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { wipeUser } from "@/data/session/signIn";
import { request } from "@/data/api/client";
import { toApiError } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useSession, useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";

const TITLE = "Delete account";

const BLOCKED_TITLES: Partial<Record<Role, string>> = {
    borrower: "Your loan is still open",
    officer: "This account is the lender's",
};

async function finish(userId: string): Promise<void> {
    await wipeUser(userId);
    toast("Your account has been deleted");
}

function DeleteForm({ removed, kept }: DeletionOutlook): ReactElement {
    const { id } = useUser();
    const unanswered = useRef(false);
    const remove = useAction(async () => {
        unanswered.current = true;
        await request("DELETE /me").catch((error) => {
            unanswered.current &&= toApiError(error).temporary;
            throw error;
        });
        unanswered.current = false;
        await finish(id);
    });

    // If the reply is lost or overtaken, the end of the sign-in is the only sign that it was done.
    useEffect(
        () =>
            useSession.subscribe(({ expired }) => {
                if (expired && unanswered.current) finish(id).catch(toastError);
            }),
        [id],
    );

    async function ask(): Promise<void> {
        const agreed = await confirm({
            title: "Delete your account?",
            message: "This cannot be undone.",
            action: "Delete for good",
            danger: true,
            icon: Trash,
        });
        if (agreed) await remove.run();
    }

    return (
        <StackScreen
            title={TITLE}
            footer={
                <>
                    {remove.error && <Banner tone="bad" message={remove.error.message} />}
                    <Button
                        danger
                        label="Delete my account"
                        busy={remove.pending}
                        disabled={!remove.online}
                        onPress={ask}
                    />
                </>
            }
        >
            <MenuGroup>
                <ListCard icon={Trash} tone="bad" title="What is deleted">
                    <Txt variant="detail" tone="secondary">
                        {removed}
                    </Txt>
                </ListCard>
                <ListCard icon={Archive} tone="neutral" title="What the lender must keep">
                    <Txt variant="detail" tone="secondary">
                        {kept}
                    </Txt>
                </ListCard>
            </MenuGroup>
        </StackScreen>
    );
}

export default function DeleteAccountScreen(): ReactElement {
    const { role } = useUser();
    const query = useApiQuery("GET /me/deletion", { persist: false });
    const toLoan = { label: "Go to your loan", onPress: () => navigate("Loan") };
    return (
        <QueryScreen title={TITLE} query={query}>
            {(outlook) =>
                outlook.obstacle ? (
                    <StackScreen title={TITLE}>
                        <EmptyState
                            icon={ShieldAlert}
                            tone="warn"
                            title={BLOCKED_TITLES[role] ?? TITLE}
                            message={outlook.obstacle}
                            action={accountMay({ role }, "apply") ? toLoan : undefined}
                        />
                    </StackScreen>
                ) : (
                    <DeleteForm {...outlook} />
                )
            }
        </QueryScreen>
    );
}
