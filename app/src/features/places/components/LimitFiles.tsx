import type { LimitFile } from "@mortgage/core/api/loanLimits";
import {
    describeLimitFile,
    LIMIT_KINDS,
    LIMIT_NAMES,
    type LimitKind,
    LOAN_LIMITS,
    outdatedLimitsNotice,
} from "@mortgage/core/finance/programs/loanLimits";
import { dayOf } from "@mortgage/core/time/days";
import FileText from "lucide-react-native/icons/file-text";
import FileUp from "lucide-react-native/icons/file-up";
import { type ReactElement, useState } from "react";
import { Linking } from "react-native";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { toast, toastError } from "@/components/toast";
import { request } from "@/data/api/client";
import { toApiError } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { catchUp } from "@/data/changes/channel";
import { type GivenFile, pickFiles } from "@/device/files/filePicker";
import { lendAsFormPart, readPicked, releasePicked } from "@/device/files/files";

const HUD_FOLDER = "https://apps.hud.gov/pub/chums/";
const ROWS: Record<LimitKind, { title: string; file: string }> = {
    conforming: { title: "Conforming limits", file: "gse-limits.txt" },
    fha: { title: "FHA limits", file: "forward-limits.txt" },
};

async function loadFile(picked: GivenFile): Promise<LimitFile> {
    const bytes =
        "uri" in picked
            ? await readPicked(picked.uri).finally(() => releasePicked(picked.uri))
            : picked.bytes;
    const { part, giveBack } = await lendAsFormPart(bytes, "limits.txt", "text/plain");
    return request("POST /loan-limits/files", { form: { file: part } }).finally(giveBack);
}

interface FileRowProps {
    kind: LimitKind;
    loaded: LimitFile | undefined;
    year: number;
}

function FileRow({ kind, loaded, year }: FileRowProps): ReactElement {
    const current = loaded && loaded.year >= year;
    const state = loaded ? describeLimitFile(loaded) : "Not loaded";
    return (
        <ListCard
            icon={FileText}
            tone={current ? "good" : loaded ? "warn" : "neutral"}
            title={ROWS[kind].title}
            detail={current ? state : `${state}. Load cy${year}-${ROWS[kind].file}`}
        />
    );
}

/** For an officer: which of HUD's county files are loaded, and the way to load one. */
export function LimitFiles(): ReactElement {
    const files = useApiQuery("GET /loan-limits/files");
    const [today] = useState(() => dayOf(new Date()));
    const [refusals, setRefusals] = useState<{ title: string; message: string }[]>([]);
    const notice = outdatedLimitsNotice(today);
    const year = Math.max(LOAN_LIMITS.year, Number(today.slice(0, 4)));

    // Loading a file again changes nothing, so it needs no idempotency key.
    const loading = useAction(async (picked: GivenFile[]) => {
        const loaded = new Set<string>();
        setRefusals([]);
        for (const file of picked) {
            try {
                loaded.add(LIMIT_NAMES[(await loadFile(file)).kind]);
            } catch (error) {
                const { message, temporary } = toApiError(error);
                const title = `${file.name} ${temporary ? "may not have loaded" : "was not loaded"}`;
                setRefusals((earlier) => [...earlier, { title, message }]);
            }
        }
        void catchUp();
        if (loaded.size > 0) toast(`Loaded the ${[...loaded].join(" and ")} limits`);
    });

    async function choose(): Promise<void> {
        const picked = await pickFiles({ type: ["text/plain", "application/octet-stream"] });
        if (picked.length > 0) await loading.run(picked);
    }

    return (
        <Section
            title="Limits for every county"
            detail="HUD publishes two files each December. Once they are loaded, a chosen county gives its own limits. Loading needs no Save."
        >
            {notice && <Banner tone="warn" message={notice} />}
            {files.data && (
                <MenuGroup>
                    {LIMIT_KINDS.map((kind) => (
                        <FileRow
                            key={kind}
                            {...{ kind, year }}
                            loaded={files.data.items.find((file) => file.kind === kind)}
                        />
                    ))}
                </MenuGroup>
            )}
            {!files.data && files.error && (
                <Banner
                    tone="warn"
                    message={files.error.message}
                    action={{ label: "Try again", onPress: () => files.refetch() }}
                />
            )}
            {refusals.map((refusal, index) => (
                <Banner key={index} tone="bad" {...refusal} />
            ))}
            <Button
                kind="tinted"
                icon={FileUp}
                label="Load HUD's files"
                busy={loading.pending}
                disabled={!loading.online}
                onPress={() => choose().catch(toastError)}
            />
            <Button
                kind="text"
                label="Get them at apps.hud.gov"
                onPress={() => Linking.openURL(HUD_FOLDER).catch(toastError)}
            />
        </Section>
    );
}
