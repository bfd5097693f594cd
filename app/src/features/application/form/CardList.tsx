import { MOST_CARDS } from "@mortgage/core/loan/application/cardIds";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { randomUUID } from "expo-crypto";
import Trash from "lucide-react-native/icons/trash";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { FieldFrame, useField } from "@/components/form";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Stack } from "@/components/Stack";
import { same } from "../mergeAnswers";
import type { CardsQuestion } from "../questions/question";
import { answerAt, fieldName, withAnswer } from "./answers";
import { CardSheet } from "./CardSheet";
import type { AnswerStore, QuestionForm } from "./useQuestionForm";

interface CardListProps {
    form: QuestionForm;
    store: AnswerStore;
    answers: ApplicationDraft;
    list: CardsQuestion;
    /** The path of the card whose sheet is open. */
    openCard: string | undefined;
    onOpenCard: (path: string | undefined) => void;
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
                    onPress={() => onOpenCard(path)}
                />
            );
        });
        return rows.length > 0 ? <MenuGroup>{rows}</MenuGroup> : null;
    },
    (_, after) => after.openCard !== undefined,
);

export function CardList(props: CardListProps): ReactElement {
    const { form, store, answers, list, openCard, onOpenCard } = props;
    const name = fieldName(list);
    const { error, viewRef } = useField({ form, name });
    const [added, setAdded] = useState<object | null>(null);
    const items = cardsIn(answers, list);
    const openIndex = items.findIndex((_, index) => `${list.path}.${index}` === openCard);

    function change(update: (cards: object[]) => object[]): void {
        const latest = store.read();
        store.write(withAnswer(latest, list.path, update(cardsIn(latest, list))));
    }

    function add(): void {
        const card = { id: randomUUID(), ...list.blank };
        change((cards) => [...cards, card]);
        setAdded(card);
        onOpenCard(`${list.path}.${items.length}`);
    }

    function close(remove: boolean): void {
        // Writing also when nothing is removed brings the page up to date with what was typed.
        change((cards) => cards.filter((_, index) => !remove || index !== openIndex));
        setAdded(null);
        onOpenCard(undefined);
        form.recheck(name, "change");
    }

    async function askToRemove(): Promise<void> {
        const title = `Remove this ${list.label}?`;
        if (await confirm({ title, action: "Remove", danger: true, icon: Trash })) close(true);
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
            {openCard && openIndex >= 0 && (
                <CardSheet
                    key={(items[openIndex] as { id?: string }).id}
                    {...{ store, answers, list }}
                    path={openCard}
                    isNew={added !== null}
                    onClose={() => close(same(cardsIn(store.read(), list)[openIndex], added))}
                    onRemove={askToRemove}
                />
            )}
        </FieldFrame>
    );
}
