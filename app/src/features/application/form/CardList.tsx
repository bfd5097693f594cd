import { MOST_CARDS } from "@mortgage/core/loan/application/cardIds";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { randomUUID } from "expo-crypto";
import Trash from "lucide-react-native/icons/trash";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactElement } from "react";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { FieldFrame, useField } from "@/components/form";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Stack } from "@/components/Stack";
import type { CardsQuestion } from "../questions/question";
import type { OpenCard } from "../storage/drafts";
import { answerAt, fieldName, withAnswer } from "./answers";
import { CardSheet } from "./CardSheet";
import type { AnswerStore, QuestionForm } from "./useQuestionForm";

interface CardListProps {
    form: QuestionForm;
    store: AnswerStore;
    answers: ApplicationDraft;
    list: CardsQuestion;
    open: OpenCard;
    onOpenCard: (open: OpenCard) => void;
}

export function cardsIn(answers: ApplicationDraft, { path }: { path: string }): never[] {
    return (answerAt(answers, path) ?? []) as never[];
}

/** The cards stand still behind an open sheet, which keeps typing in it quick. */
const Faces = memo(
    function Faces({ store, answers, list, onOpenCard }: CardListProps): ReactElement | null {
        const faulty = Object.keys(store.problems(answers));
        const rows = cardsIn(answers, list).map((item, index) => {
            const path = `${list.path}.${index}`;
            const face = list.face(item);
            const needsDetails = faulty.some((other) => other.startsWith(`${path}.`));
            return (
                <ListCard
                    key={path}
                    icon={list.icon}
                    {...face}
                    {...(needsDetails && { tone: "warn", detail: "Needs details" })}
                    onPress={() =>
                        onOpenCard({ card: path, unedited: answerAt(store.read(), path) as object })
                    }
                />
            );
        });
        return rows.length > 0 ? <MenuGroup>{rows}</MenuGroup> : null;
    },
    (_, after) => after.open.card !== undefined,
);

export function CardList(props: CardListProps): ReactElement {
    const { form, store, answers, list, open, onOpenCard } = props;
    const name = fieldName(list);
    const { error, viewRef } = useField({ form, name });
    const items = cardsIn(answers, list);
    const openIndex = items.findIndex((_, index) => `${list.path}.${index}` === open.card);

    function change(update: (cards: object[]) => object[]): void {
        const latest = store.read();
        store.write(withAnswer(latest, list.path, update(cardsIn(latest, list))));
    }

    function add(): void {
        const card = { id: randomUUID(), ...list.blank };
        change((cards) => [...cards, card]);
        onOpenCard({ card: `${list.path}.${items.length}`, unedited: card, isNew: true });
    }

    /** Leaves the open card as `outcome` gives it, or removes it for none. */
    function close(outcome: (typed: object) => object | []): void {
        change((cards) =>
            cards.flatMap((card, index) => (index === openIndex ? outcome(card) : card)),
        );
        onOpenCard({});
        form.recheck(name, "change");
    }

    async function askToRemove(): Promise<void> {
        const title = `Remove this ${list.label}?`;
        if (await confirm({ title, action: "Remove", danger: true, icon: Trash })) close(() => []);
    }

    return (
        <FieldFrame error={error} ref={viewRef}>
            <Stack>
                <Faces {...props} />
                {items.length < MOST_CARDS && (
                    <Button
                        kind="tinted"
                        size="large"
                        icon={Plus}
                        label={list.addLabel}
                        onPress={add}
                    />
                )}
            </Stack>
            {open.card && openIndex >= 0 && (
                <CardSheet
                    key={(items[openIndex] as { id?: string }).id}
                    {...{ store, answers, list }}
                    path={open.card}
                    unedited={open.unedited}
                    isNew={open.isNew}
                    onSave={() => close((typed) => typed)}
                    onCancel={() => close((typed) => (open.isNew ? [] : (open.unedited ?? typed)))}
                    onRemove={askToRemove}
                />
            )}
        </FieldFrame>
    );
}
