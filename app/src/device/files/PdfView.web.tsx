import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { ErrorState, LoadingState } from "@/components/States";
import { layout } from "@/styles/layout";
import { COLUMN_WIDTH } from "@/theme/tokens";
import type { PdfViewProps } from "./PdfView";

/** Pixels across a page, at most. It is drawn at twice the size shown, for pinching. */
const PAGE_PIXELS = 1800;
/** Safari gives all the canvases of a page little memory between them. */
const MOST_PIXELS = 40_000_000;

/** Phone browsers show no PDF inside a page, so pdf.js draws it. Each canvas holds its page's text. */
async function drawPages(
    bytes: Uint8Array,
    add: (page: HTMLCanvasElement) => void,
    signal: AbortSignal,
): Promise<void> {
    const { getDocument } = await import("unpdf/pdfjs");
    // pdf.js takes over the buffer that it is given.
    const task = getDocument({ data: bytes.slice(), useWasm: false, verbosity: 0 });
    try {
        const pdf = await task.promise;
        const across = Math.min(
            PAGE_PIXELS,
            2 * devicePixelRatio * Math.min(innerWidth, COLUMN_WIDTH),
        );
        for (let number = 1; number <= pdf.numPages && !signal.aborted; number++) {
            const page = await pdf.getPage(number);
            const { width, height } = page.getViewport({ scale: 1 });
            const fitting = Math.sqrt(MOST_PIXELS / pdf.numPages / width / height);
            const viewport = page.getViewport({ scale: Math.min(across / width, fitting) });
            const canvas = document.createElement("canvas");
            Object.assign(canvas, { width: viewport.width, height: viewport.height });
            canvas.style.cssText = "width:100%;border-radius:4px;box-shadow:0 1px 6px #15130f40";
            await page.render({ canvas, viewport }).promise;
            const { items } = await page.getTextContent();
            canvas.textContent = items.map((item) => ("str" in item ? item.str : "")).join(" ");
            if (!signal.aborted) add(canvas);
        }
    } finally {
        await task.destroy();
    }
}

export function PdfView({ bytes, label }: PdfViewProps): ReactElement {
    const holder = useRef<HTMLDivElement>(null);
    const [result, setResult] = useState<{ bytes: Uint8Array; failed?: boolean }>();

    useEffect(() => {
        const controller = new AbortController();
        const pages = holder.current!;
        const add = (page: HTMLCanvasElement): void => {
            pages.append(page);
            setResult({ bytes });
        };
        drawPages(bytes, add, controller.signal).catch(
            () => controller.signal.aborted || setResult({ bytes, failed: true }),
        );
        return () => {
            controller.abort();
            pages.replaceChildren();
        };
    }, [bytes]);

    return (
        <ScrollView tabIndex={0} contentContainerStyle={layout.page}>
            <div
                ref={holder}
                role="document"
                aria-label={label}
                style={{ display: "grid", gap: 12 }}
            />
            {result?.bytes !== bytes ? (
                <LoadingState />
            ) : (
                result.failed && (
                    <ErrorState message="This PDF can't be shown here. Share it to open it elsewhere." />
                )
            )}
        </ScrollView>
    );
}
