import NetInfo from "@react-native-community/netinfo";

export function configuredServer(): string | undefined {
    return process.env.EXPO_PUBLIC_API_URL;
}

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
    // Left on, the library calls a third party's address to test the connection.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}

/** A phone app carries its own code. The web twin has to keep a copy. */
export function keepAppOffline(): void {}
