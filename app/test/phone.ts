function blankPhone() {
    return {
        /** AsyncStorage. */
        disk: new Map<string, string>(),
        /** expo-secure-store. */
        keychain: new Map<string, string>(),
        /** The link that expo-linking holds until it is cleared. */
        link: null as string | null,
        linkListeners: new Set<() => void>(),
        stateListeners: new Set<(state: string) => void>(),
        /** What another app has shared with this one. */
        shared: [] as {
            value: string;
            shareType: string;
            originalName?: string;
            content?: string | Uint8Array;
        }[],
        connected: true,
        failReads: false,
        failWrites: false,
        networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
    };
}

/** What outlives the app. It is global, so that `jest.resetModules()` can stand for a kill. */
export const phone: ReturnType<typeof blankPhone> = ((globalThis as any).phone ??= blankPhone());

export function setConnected(isConnected: boolean) {
    phone.connected = isConnected;
    for (const listener of phone.networkListeners) listener({ isConnected });
}

export function resetPhone() {
    phone.disk.clear();
    phone.keychain.clear();
    phone.link = null;
    appState.currentState = "active";
    phone.shared = [];
    phone.failReads = phone.failWrites = false;
    setConnected(true);
}

function reading<Result>(read: () => Result) {
    return phone.failReads ? Promise.reject(new Error("I/O error")) : Promise.resolve(read());
}

async function writing(write: () => unknown) {
    if (phone.failWrites) throw new Error("database or disk is full");
    write();
}

export const asyncStorage = {
    getItem: (key: string) => reading(() => phone.disk.get(key) ?? null),
    getAllKeys: () => reading(() => [...phone.disk.keys()]),
    setItem: (key: string, value: string) => writing(() => phone.disk.set(key, value)),
    removeItem: async (key: string) => void phone.disk.delete(key),
};

function checked(key: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
    return key;
}

export const secureStore = {
    getItemAsync: (key: string) => reading(() => phone.keychain.get(checked(key)) ?? null),
    setItemAsync: (key: string, value: string) =>
        writing(() => phone.keychain.set(checked(key), value)),
    deleteItemAsync: async (key: string) => void phone.keychain.delete(checked(key)),
};

export const linking = {
    getLinkingURL: () => phone.link,
    clearInitialURL: () => void (phone.link = null),
    addEventListener: (_: "url", listener: () => void) => void phone.linkListeners.add(listener),
};

/** Android sends no event for a link that starts an activity, though the app may be running. */
export function openLink(url: string, { withEvent = true } = {}) {
    phone.link = url;
    if (withEvent) for (const listener of phone.linkListeners) listener();
}

export const appState = {
    currentState: "active",
    isAvailable: true,
    addEventListener: jest.fn((event: string, listener: (state: string) => void) => {
        if (event === "change") phone.stateListeners.add(listener);
        return { remove: () => void phone.stateListeners.delete(listener) };
    }),
};

export function moveApp(...states: ("active" | "inactive" | "background")[]) {
    for (const state of states) {
        appState.currentState = state;
        for (const listener of phone.stateListeners) listener(state);
    }
}

export const netInfo = {
    configure() {},
    addEventListener(listener: (state: { isConnected: boolean }) => void) {
        phone.networkListeners.add(listener);
        listener({ isConnected: phone.connected });
        return () => phone.networkListeners.delete(listener);
    },
};
