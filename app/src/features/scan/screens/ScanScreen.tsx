import { MAX_CONDITION_PAGES } from "@mortgage/core/documents/limits";
import { countOf } from "@mortgage/core/finance/money/format";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import ScanEye from "lucide-react-native/icons/scan-eye";
import X from "lucide-react-native/icons/x";
import Files from "lucide-react-native/icons/files";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/Sheet";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { usePagesLeft } from "@/features/documents/storage/uploads";
import { toApiError } from "@/data/api/errors";
import { PurposeRows } from "@/features/conditions/components/PurposeRows";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { discardScan } from "../discardScan";
import { useScanPurpose } from "../hooks/useScanPurpose";
import {
    movePages,
    type ScannedPage,
    scannedPages,
    useScannedPages,
} from "../storage/scannedPages";
import { sendPages } from "../storage/sendPages";
import { clearSavedImages } from "@/device/camera/cameraPlatform";
import { goBack, returnTo, setScreenParams } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { usePageChange } from "@/device/controls/strayTaps";
import { StackScreen } from "@/features/shell/StackScreen";
import { CameraStep } from "../components/CameraStep";
import { PageReview } from "../components/PageReview";

const FULL = `An item holds up to ${MAX_CONDITION_PAGES} pages.`;

function confirmFlawed(pages: ScannedPage[]): Promise<boolean> | true {
    const flaws = pages.flatMap(({ warning }, index) =>
        warning ? `Page ${index + 1} looks ${warning}.` : [],
    );
    if (flaws.length === 0) return true;
    return confirm({
        title: "Upload as it is?",
        message: `${flaws.join(" ")} Anything that can't be read will be asked for again.`,
        action: "Upload anyway",
        cancel: "Check the pages",
        icon: ScanEye,
    });
}

export default function ScanScreen(params: ScreenProps<"Scan">): ReactElement {
    const { loanId, conditionId } = params;
    const place = { loanId, conditionId };
    const navigation = useNavigation();
    const whenInFront = useWhenInFront();
    const pages = useScannedPages(place);
    // A scan that is taken up again still replaces what it was begun for.
    const { replaces, replacedPages = 0 } = [params, ...pages].find((each) => each.replaces) ?? {};
    const target = { ...place, replaces, replacedPages: Number(replacedPages) };
    const pagesLeft = usePagesLeft(loanId, conditionId, target);
    const { title: subtitle, obstacle, others } = useScanPurpose(target);
    const [choosing, setChoosing] = useState(false);
    const [chosenId, setChosenId] = useState<string>();
    const [camera, setCamera] = useState<{ retaking?: string } | null>(null);
    const [corner, setCorner] = useState<number>();
    usePageChange(corner !== undefined);
    /** The pages as they stood when Upload was pressed, until the screen has closed. */
    const [sending, setSending] = useState<ScannedPage[] | null>(null);
    const [problem, setProblem] = useState<string | null>(null);
    const shown = sending ?? pages;
    const page = shown.find(({ id }) => id === chosenId) ?? shown.at(-1);

    useEffect(clearSavedImages, []);

    // Back closes one step at a time. The pages stay on the phone, as unsent work.
    usePreventRemove(
        pages.length > 0 && Boolean(sending || camera || corner !== undefined),
        ({ data }) => {
            if (scannedPages(target).length > 0) {
                if (sending) return;
                if (camera) return setCamera(null);
                if (corner !== undefined) return setCorner(undefined);
            }
            navigation.dispatch(data.action);
        },
    );

    function moveTo(other?: string): void {
        setChoosing(false);
        setProblem(null);
        void movePages(target, other);
        setScreenParams({ conditionId: other, replaces: undefined });
    }

    async function discard(): Promise<void> {
        if (await discardScan(pages)) goBack();
    }

    async function upload(): Promise<void> {
        if (!(await confirmFlawed(pages))) return;
        setSending(pages);
        const refusal = await sendPages(target, MAX_CONDITION_PAGES - pagesLeft + 1).catch(
            (error) => toApiError(error).message,
        );
        if (!refusal) return whenInFront(() => returnTo("Upload", place));
        setProblem(refusal);
        setSending(null);
    }

    if (!page && obstacle) {
        return (
            <StackScreen title="Scan" subtitle={subtitle}>
                <EmptyState
                    icon={Files}
                    title={obstacle}
                    message="It takes no more pages."
                    action={{
                        label: "See the conditions",
                        onPress: () => returnTo("Conditions", { loanId }),
                    }}
                />
            </StackScreen>
        );
    }
    if (!page && pagesLeft === 0) {
        return (
            <StackScreen title="Scan" subtitle={subtitle}>
                <EmptyState
                    icon={Files}
                    title="No room for another page"
                    message={`${FULL} Remove a file that is still in review, or ask the loan officer to add another item.`}
                    action={{ label: "See the files", onPress: () => returnTo("Upload", place) }}
                />
            </StackScreen>
        );
    }
    if (!page || camera) {
        return (
            <CameraStep
                target={target}
                title={
                    page && camera?.retaking
                        ? `Retake page ${shown.indexOf(page) + 1}`
                        : `Scan page ${pages.length + 1}`
                }
                subtitle={subtitle}
                retaking={camera?.retaking}
                onBack={goBack}
                onTaken={(id) => {
                    setChosenId(id);
                    setCamera(null);
                }}
            />
        );
    }

    const isFull = !sending && pages.length >= pagesLeft;
    const noRoom =
        !sending &&
        pages.length > pagesLeft &&
        `The item has room for ${countOf(pagesLeft, "more page")}`;
    const stop = sending ? undefined : (obstacle ?? noRoom);
    const actions = stop ? (
        <>
            <Txt center role="alert" variant="detail" tone="warn">
                {stop}.
            </Txt>
            {others && <Button label="Send for another item" onPress={() => setChoosing(true)} />}
        </>
    ) : (
        <>
            {isFull && (
                <Txt center variant="detail" tone="secondary">
                    {FULL}
                </Txt>
            )}
            <Columns>
                <Button
                    kind="tinted"
                    icon={Plus}
                    label="Add page"
                    disabled={isFull || !!sending}
                    onPress={() => setCamera({})}
                />
                <Button
                    label={`Upload ${countOf(shown.length, "page")}`}
                    busy={!!sending}
                    onPress={upload}
                />
            </Columns>
        </>
    );
    return (
        <StackScreen
            title={`Page ${shown.indexOf(page) + 1} of ${shown.length}`}
            subtitle={subtitle}
            scroll={false}
            action={
                <IconButton
                    kind="quiet"
                    icon={X}
                    label="Discard this scan"
                    disabled={!!sending}
                    onPress={discard}
                />
            }
            footer={
                corner === undefined ? (
                    actions
                ) : (
                    <Button label="Done" onPress={() => setCorner(undefined)} />
                )
            }
        >
            <PageReview
                pages={shown}
                page={page}
                corner={corner}
                locked={!!sending}
                problem={problem}
                onCorner={setCorner}
                onChoose={setChosenId}
                onRetake={() => setCamera({ retaking: page.id })}
            />
            <Sheet open={choosing} title="What is it for?" onClose={() => setChoosing(false)}>
                <PurposeRows conditions={others ?? []} onChoose={moveTo} />
            </Sheet>
        </StackScreen>
    );
}
