import { Component, type ReactNode } from "react";
import { Screen } from "./Screen";
import { ErrorState } from "./States";

/** Keeps a fault in one screen from blanking the app. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
    override state = { crashed: false };

    static getDerivedStateFromError(): { crashed: boolean } {
        return { crashed: true };
    }

    override render(): ReactNode {
        if (!this.state.crashed) return this.props.children;
        return (
            <Screen>
                <ErrorState
                    message="Something went wrong on this screen. What you saved is safe."
                    onRetry={() => this.setState({ crashed: false })}
                />
            </Screen>
        );
    }
}
