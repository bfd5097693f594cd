import type { Letter } from "@mortgage/core/api/letters";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { describeDown } from "@mortgage/core/loan/letters";
import FileBadge from "lucide-react-native/icons/file-badge";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { about, markOf, standingLine } from "../wording";

interface LetterCardProps {
    letter: Letter;
    /** After its standing. */
    detail?: string;
    onPress: (letter: Letter) => void;
}

export function LetterCard({ letter, detail, onPress }: LetterCardProps): ReactElement {
    const { price, downPayment, purpose, address, status, standing } = letter;
    const { label, tone } = markOf(letter);
    const title = address?.split(",")[0] || describeDown(downPayment, purpose);
    const mark = { label: status === "issued" ? standingLine(letter) : label, tone };
    const spoken = [about("View", letter)["aria-label"], address ?? title, mark.label, detail];
    return (
        <ListCard
            aria-label={spoken.filter(Boolean).join(". ")}
            icon={FileBadge}
            tone={tone}
            title={title}
            marks={[mark]}
            detail={detail}
            excerpt={standing === "declined"}
            value={formatDollars(price)}
            onPress={() => onPress(letter)}
        />
    );
}
