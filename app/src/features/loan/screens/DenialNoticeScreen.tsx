import { NOTICE_TITLE } from "@mortgage/core/loan/denial";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Txt } from "@/components/Txt";
import { download } from "@/data/api/client";
import { useApiQuery } from "@/data/api/queries";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";

export default function DenialNoticeScreen({ loanId }: ScreenProps<"DenialNotice">): ReactElement {
    const params = { id: loanId };
    const query = useApiQuery("GET /loans/:id/denial", { params });
    const save = useSaveFile(`${NOTICE_TITLE}.pdf`, "application/pdf", () =>
        download("GET /loans/:id/denial/pdf", { params }),
    );
    return (
        <StackScreen
            title={NOTICE_TITLE}
            footer={
                <Button
                    icon={Share}
                    label="Save as PDF"
                    busy={save.pending}
                    disabled={!save.online || !query.data}
                    onPress={save.run}
                />
            }
        >
            <QueryView query={query}>
                {({ parts }) =>
                    parts.map(({ heading, paragraphs }) => (
                        <Card key={heading}>
                            <Txt variant="section" level={2}>
                                {heading}
                            </Txt>
                            {paragraphs.map((paragraph) => (
                                <Txt key={paragraph} selectable>
                                    {paragraph}
                                </Txt>
                            ))}
                        </Card>
                    ))
                }
            </QueryView>
        </StackScreen>
    );
}
