import { countOf } from "@mortgage/core/finance/money/format";
import FileCheck from "lucide-react-native/icons/file-check";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Row } from "@/components/Stack";
import { usePagedQuery } from "@/data/api/queries";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";

/** The pipeline's ways to the review queue, whose first page it holds ready, and to the leads. */
export function DeskLinks(): ReactElement {
    const files = usePagedQuery("GET /review-queue", { persist: false }).data?.pages[0].total ?? 0;
    return (
        <Row gap="sm" wrap>
            <Button
                kind="outline"
                size="small"
                icon={UserRoundSearch}
                label="Leads"
                {...linkTo("Leads")}
            />
            {files > 0 && (
                <Button
                    size="small"
                    icon={FileCheck}
                    label={`Review ${countOf(files, "file")}`}
                    onPress={() => navigate("ReviewQueue")}
                />
            )}
        </Row>
    );
}
