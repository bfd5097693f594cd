// Stands in for @gorhom/bottom-sheet, whose own mock draws a closed sheet, and draws it in place.
// Like the real one, this draws under its provider, and reports a dismissal only after it has slid away.
import { Portal, PortalProvider } from "@gorhom/portal";
import { Component, createContext, use, useEffect, useEffectEvent } from "react";
import { ScrollView, TextInput } from "react-native";

export const SLIDE_MS = 20;

const HasProvider = createContext(false);
const InSheet = createContext(false);

export function BottomSheetModalProvider({ children }: any) {
    return (
        <HasProvider value>
            <PortalProvider>{children}</PortalProvider>
        </HasProvider>
    );
}

function Hosted({ children }: any) {
    return use(HasProvider) ? <Portal>{children}</Portal> : children;
}

function Risen({ report }: any) {
    const onRisen = useEffectEvent(() => report?.(0));
    useEffect(() => void onRisen(), []);
    return null;
}

export class BottomSheetModal extends Component<any> {
    override state = { presented: false };

    present = () => this.setState({ presented: true });
    dismiss = () => void setTimeout(() => this.props.onDismiss?.(), SLIDE_MS);
    override componentWillUnmount = () => this.dismiss();

    override render() {
        if (!this.state.presented) return null;
        return (
            <Hosted>
                <InSheet value>{this.props.children}</InSheet>
                <Risen report={this.props.onChange} />
            </Hosted>
        );
    }
}

export const BottomSheetBackdrop = () => null;
export const BottomSheetHandle = () => null;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const useBottomSheetInternal = () => use(InSheet) || null;
