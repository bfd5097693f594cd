import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import type { Estimate } from "@mortgage/core/reading/estimates/schema";
import Camera from "lucide-react-native/icons/camera";
import FileSearch from "lucide-react-native/icons/file-search";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormError, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import type { GivenFile } from "@/device/files/filePicker";
import { useChanged } from "../../hooks/useChanged";
import { isQuoted } from "../changeLoans";
import type { CompareForm } from "../compareForm";
import { EstimateCamera } from "./EstimateCamera";
import { PrintedFields, RoomField, SizeFields } from "./EstimateFields";
import {
    estimateForm,
    type EstimateValues,
    placeEstimate,
    replaceColumn,
    valuesOfColumn,
    valuesOfEstimate,
} from "./estimateForm";
import { type EstimateFiles, useEstimateFiles } from "./useEstimateFiles";

interface NoticesProps {
    estimate?: Estimate;
    files: EstimateFiles;
    onAddPages: () => void;
}

function Notices({ estimate, files, onAddPages }: NoticesProps): ReactElement {
    const { choose, progress, problems } = files;
    const missing = estimate?.missingPages ?? [];
    const message = [...problems, choose.error?.message].filter(Boolean).join("\n");
    return (
        <>
            {message !== "" && !choose.pending && <Banner tone="bad" message={message} />}
            {estimate?.isMixed && (
                <Banner
                    tone="warn"
                    message="These pages are from more than one form. Only the first was read."
                />
            )}
            {missing.length > 0 && (
                <Banner
                    tone="warn"
                    title={
                        missing.length > 1
                            ? `Pages ${missing.join(", ").replace(/, (?=\d$)/, " and ")} weren't found`
                            : `Page ${missing[0]} wasn't found`
                    }
                    action={{
                        label: progress ?? "Add pages",
                        onPress: onAddPages,
                        busy: choose.pending,
                        disabled: !choose.online,
                    }}
                />
            )}
        </>
    );
}

interface EstimateSheetProps {
    form: CompareForm;
    /** Without one, it adds a column. */
    column?: number;
    onClose: () => void;
}

export function EstimateSheet({ form: parent, column, onClose }: EstimateSheetProps): ReactElement {
    const [comparison] = useState(() => parent.check().data);
    const [schema] = useState(() => estimateForm(comparison?.inputs.price));
    const isNew = column === undefined;
    const hasQuotes = comparison?.inputs.options.some(isQuoted) || comparison?.inputs.estimates;
    const form = useTypedForm(schema, {
        name: "",
        purpose: parent.getValues("purpose"),
        size: hasQuotes ? "mine" : "its",
        ...(!isNew && comparison && valuesOfColumn(comparison, column)),
    });
    const [estimate, setEstimate] = useState<Estimate>();
    const [isChecking, setChecking] = useState(!isNew);
    const isRanked = useWatch({ control: form.control, name: "program" }) !== "other";
    const { isChanged } = useChanged(form, true);

    // Later pages fill in the blanks, and change nothing that is there.
    const files = useEstimateFiles((read) => {
        for (const [name, value] of Object.entries(valuesOfEstimate(read))) {
            const field = name as keyof EstimateValues;
            const isOpen =
                (form.getValues(field) ?? "") === "" || (field === "purpose" && !estimate?.purpose);
            if (value !== undefined && isOpen) form.setValue(field, value as never);
        }
        form.clearErrors();
        setEstimate(read);
        setChecking(true);
    });
    const { choose, progress } = files;
    /** While the camera is open. */
    const [photos, setPhotos] = useState<GivenFile[]>();
    const [usedCamera, setUsedCamera] = useState(false);

    function readPhotos(): void {
        setUsedCamera(true);
        setPhotos(undefined);
        void choose.run(photos);
    }

    function remove(): void {
        replaceColumn(parent, column!);
        onClose();
    }

    const read =
        estimate?.kind &&
        `Read from the ${NOTICE_NAMES[estimate.kind]}. What wasn't certain is left blank.`;
    return (
        <Sheet
            open
            title={
                !isNew
                    ? "Change this estimate"
                    : estimate
                      ? "Check the figures"
                      : "Add a lender's estimate"
            }
            detail={read ?? undefined}
            dirty={isChanged || Boolean(photos?.length)}
            onClose={onClose}
        >
            {!photos && (
                <Notices
                    estimate={estimate}
                    files={files}
                    onAddPages={() => (usedCamera ? setPhotos([]) : choose.run())}
                />
            )}
            {photos ? (
                <EstimateCamera
                    photos={photos}
                    onChange={setPhotos}
                    onRead={readPhotos}
                    onLeave={() => {
                        setUsedCamera(false);
                        setPhotos(undefined);
                    }}
                />
            ) : isChecking ? (
                <>
                    <PrintedFields form={form} wasRead={Boolean(estimate)} />
                    <SizeFields {...{ form, comparison, isNew }} />
                    <RoomField {...{ form, comparison, isNew }} />
                    {isNew && isRanked && (
                        <Txt variant="detail" tone="secondary">
                            To keep it fair, a loan with no lender fees or mortgage insurance
                            entered is given the same.
                        </Txt>
                    )}
                    <FormError form={form} />
                    <Button
                        size="large"
                        label={isNew ? "Add to the comparison" : "Update estimate"}
                        disabled={choose.pending}
                        onPress={form.submit((values) => {
                            placeEstimate(parent, values, column);
                            onClose();
                        })}
                    />
                    {!isNew && (
                        <Button
                            danger
                            kind="outline"
                            size="small"
                            icon={Trash}
                            label="Remove"
                            onPress={remove}
                        />
                    )}
                </>
            ) : (
                <>
                    <Txt tone="secondary">
                        Choose another lender&apos;s Loan Estimate: its PDF, or a photo of each of
                        its three pages. The file is not kept, and no loan officer sees it.
                    </Txt>
                    <Button
                        size="large"
                        icon={FileSearch}
                        label={
                            choose.online ? "Choose PDF or photos" : "Reading needs a connection"
                        }
                        busy={choose.pending}
                        disabled={!choose.online}
                        onPress={() => choose.run()}
                    />
                    {progress ? (
                        <Txt center role="status" tone="secondary">{`${progress}…`}</Txt>
                    ) : (
                        <>
                            <Button
                                kind="tinted"
                                icon={Camera}
                                label="Photograph its pages"
                                disabled={!choose.online}
                                onPress={() => setPhotos([])}
                            />
                            <Button
                                kind="text"
                                label="Type the figures instead"
                                onPress={() => setChecking(true)}
                            />
                        </>
                    )}
                </>
            )}
        </Sheet>
    );
}
