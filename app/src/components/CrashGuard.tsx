import { Component, Fragment, type ReactNode } from "react";
import { Screen } from "./Screen";
import { ErrorState } from "./States";

interface CrashGuardProps {
    /** For a part of a screen, such as a sheet. */
    inset?: boolean;
    children: ReactNode;
}

/** Keeps a fault in one screen from blanking the app. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
    override state = { crashed: false };

    static getDerivedStateFromError(): { crashed: boolean } {
        return { crashed: true };
    }

    override render(): ReactNode {
        if (!this.state.crashed) return this.props.children;
        const Frame = this.props.inset ? Fragment : Screen;
        return (
            <Frame>
                <ErrorState
                    message="Something went wrong on this screen. What you saved is safe."
                    onRetry={() => this.setState({ crashed: false })}
                />
            </Frame>
        );
    }
}
