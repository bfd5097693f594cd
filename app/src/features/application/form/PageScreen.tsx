import {
    type ApplicationDraft,
    type Step,
    STEP_NAMES,
} from "@mortgage/core/loan/application/steps";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useDebouncedCallback } from "use-debounce";
import { createStore, type StoreApi } from "zustand";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { IconButton } from "@/components/IconButton";
import { useTextScale } from "@/device/accessibility/textSize";
import { StackScreen } from "@/features/shell/StackScreen";
import { SPACE } from "@/theme/tokens";
import { shown } from "../questions/pages";
import type { Page } from "../questions/question";
import type { OpenCard } from "../storage/drafts";
import { withKnown } from "./answers";
import { CardList, cardsIn } from "./CardList";
import { PageTitle } from "./PageTitle";
import { QuestionList } from "./QuestionList";
import { useArrivals } from "./useArrivals";
import { type AnswerStore, useQuestionForm } from "./useQuestionForm";

interface PageScreenProps {
    step: Step;
    subtitle: string;
    store: AnswerStore;
    pageFor: (answers: ApplicationDraft) => Page;
    open: OpenCard;
    onOpenCard: (open: OpenCard) => void;
    onBack: (() => void) | undefined;
    onContinue: () => void;
    onReview: () => void;
    pinned?: ReactNode;
    above?: ReactNode;
    /** `isTyping` holds from a keystroke until its field is left, and while a card is open. */
    below?: (answers: ApplicationDraft, page: Page, isTyping: boolean) => ReactNode;
}

const AFTER_PAINT_MS = 80;

interface Latest {
    answers: ApplicationDraft;
    isTyping: boolean;
}

interface FollowingProps {
    latest: StoreApi<Latest>;
    children: (latest: Latest) => ReactNode;
}

/** A keystroke draws only its field at once, and this a moment later. */
function Following({ latest, children }: FollowingProps): ReactNode {
    const [followed, setFollowed] = useState(latest.getState);
    const follow = useDebouncedCallback(setFollowed, AFTER_PAINT_MS);
    useEffect(() => latest.subscribe((changed) => follow(changed)), [latest, follow]);
    return children(followed);
}

/** In large text its word would leave the step's name no room. */
function ReviewButton({ onPress }: { onPress: () => void }): ReactElement {
    return useTextScale() > 1.25 ? (
        <IconButton kind="quiet" icon={ListChecks} label="Review" onPress={onPress} />
    ) : (
        <Button kind="text" size="small" label="Review" onPress={onPress} style={styles.review} />
    );
}

/** One page of questions, for the wizard and for an amendment. Give each page its own key. */
export function PageScreen(props: PageScreenProps): ReactElement {
    const { pageFor, open, onOpenCard, onBack, below } = props;
    const [answers, setAnswers] = useState(() =>
        withKnown(props.store.read(), pageFor(props.store.read())),
    );
    const [latest] = useState(() => createStore<Latest>(() => ({ answers, isTyping: false })));
    const store: AnswerStore = {
        ...props.store,
        write(changed, typing = false) {
            props.store.write(changed);
            if (!typing) setAnswers(changed);
            if (!typing || !open.card) latest.setState({ answers: changed, isTyping: typing });
        },
    };
    useArrivals(store.follow, (arrived) => {
        setAnswers(arrived);
        latest.setState({ answers: arrived });
    });
    const page = pageFor(answers);
    const { form, current } = useQuestionForm(store, answers, (draft) => pageFor(draft).questions);
    // Marks any answer that is given and at fault, which may be why the page was opened.
    useEffect(() => form.recheck("", "settle"), [form]);

    function advance(): void {
        store.write(withKnown(current(), { ...page, known: unasked(page) }));
        props.onContinue();
    }
    const isEmpty = shown(page.questions).every(
        (question) => question.kind !== "cards" || cardsIn(answers, question).length === 0,
    );

    return (
        <StackScreen
            title={STEP_NAMES[props.step]}
            subtitle={props.subtitle}
            action={<ReviewButton onPress={props.onReview} />}
            pinned={props.pinned}
            footer={
                <Columns>
                    {onBack && <Button kind="tinted" label="Back" onPress={onBack} />}
                    <Button
                        label={(isEmpty && page.skipLabel) || "Continue"}
                        onPress={form.submit(advance)}
                    />
                </Columns>
            }
        >
            {props.above}
            <PageTitle title={page.title} intro={page.intro} why={page.why} />
            <QuestionList
                form={form}
                questions={page.questions}
                onBlur={() => latest.setState({ isTyping: false })}
                renderCards={(list) => (
                    <CardList
                        key={list.path}
                        {...{ form, store, answers, list, open, onOpenCard }}
                    />
                )}
            />
            {below && (
                <Following latest={latest}>
                    {(now) => below(now.answers, page, now.isTyping || open.card !== undefined)}
                </Following>
            )}
        </StackScreen>
    );
}

/** What a page knows without a field for it, and so would not otherwise save. */
function unasked({ known = {}, questions }: Page): Page["known"] {
    return Object.fromEntries(
        Object.entries(known).filter(
            ([path]) => !questions.some((question) => question.path === path),
        ),
    );
}

const styles = StyleSheet.create({ review: { marginHorizontal: -SPACE.md } });
