import type { ReactElement, ReactNode } from "react";
import { Card } from "@/components/Card";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { layout } from "@/styles/layout";
import { NewsBody } from "./NewsBody";

interface PostCardProps {
    title: string;
    detail: string;
    body: string;
    action?: ReactNode;
}

export function PostCard({ title, detail, body, action }: PostCardProps): ReactElement {
    return (
        <Card>
            <Row align="flex-start" gap="xs">
                <Stack gap="xs" style={layout.grow}>
                    <Txt variant="section" level={2}>
                        {title}
                    </Txt>
                    <Txt variant="detail" tone="secondary">
                        {detail}
                    </Txt>
                </Stack>
                {action}
            </Row>
            <NewsBody>{body}</NewsBody>
        </Card>
    );
}
