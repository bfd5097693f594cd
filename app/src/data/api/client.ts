import type { PathParams } from "@mortgage/core/api/routeSpec";
import type { ErrorBody } from "@mortgage/core/api/fields";
import type { Received, RouteKey, Routes, Sent } from "@mortgage/core/api/routes";
import axios from "axios";
import { systemTransfers, type Transfer } from "@/device/files/transfers";
import { configuredServer } from "@/device/system/network";
import { ApiError, cancelledError, offlineError, phoneFullError } from "./errors";
import { useConnection } from "./connection";
import { currentScope } from "../session/session";

const SILENCE_MS = 20_000;
const TRANSFER_SILENCE_MS = 60_000;
const SAFE_ADDRESS = /^(https:\/\/|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$))/i;

/** On a phone a file goes by its address, under the name that it has on disk. */
export type FilePart = { uri: string; type: string } | File;

export interface Transport {
    signal?: AbortSignal;
    /** The same for every try of one action, so that the server does it once. */
    idempotencyKey?: string;
    /** The share of the upload or download that is done, from 0 to 1. */
    onProgress?: (share: number) => void;
    onBytes?: (loaded: number, total?: number) => void;
    /** How long nothing may happen before the request counts as lost. */
    patienceMs?: number;
}

type Needs<Name extends string, Value> = [Value] extends [undefined]
    ? { [Key in Name]?: undefined }
    : object extends Value
      ? { [Key in Name]?: Value }
      : { [Key in Name]: Value };

export type Input<Key extends RouteKey> = Needs<"params", PathParams<Key>> &
    Needs<"body", Sent<Key, "body">> & { query?: Sent<Key, "query"> } & Needs<
        "form",
        Routes[Key] extends { form: unknown } ? Sent<Key, "form"> & { file: FilePart } : undefined
    >;

export type Reply<Key extends RouteKey> = Routes[Key] extends { response: unknown }
    ? Received<Key, "response">
    : Uint8Array;

/** A last argument that may be left out when nothing in it is required. */
export type Trailing<Options> = object extends Options ? [options?: Options] : [options: Options];

export interface LooseInput extends Transport {
    params?: Record<string, string>;
    query?: object;
    body?: unknown;
    form?: { file?: FilePart };
}

interface Answer {
    status: number;
    data: unknown;
}

export const http = axios.create({ validateStatus: null });

export function serverAddress(): string {
    const address = configuredServer()?.trim() ?? "";
    if (SAFE_ADDRESS.test(address)) return address.replace(/\/+$/, "");
    throw new ApiError(400, {
        code: "unsafe_address",
        message: address
            ? "The server's address must start with https://."
            : "This build has no server address. Build it with EXPO_PUBLIC_API_URL set.",
    });
}

/** A phone can miss the network's return while the app is away, and then says "none" until the next change. */
export async function recheckNetwork(): Promise<void> {
    if (useConnection.getState().connected) return;
    try {
        await http.get("/health", { baseURL: serverAddress(), timeout: SILENCE_MS });
        useConnection.setState({ connected: true });
    } catch {
        // The phone was right.
    }
}

function fieldsOf(values: object): Record<string, string> {
    const given = Object.entries(values).filter(([, value]) => value != null);
    return Object.fromEntries(given.map(([name, value]) => [name, String(value)]));
}

function parsed(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

function refusal({ status, data }: Answer): ApiError {
    const bytes = data as ArrayBuffer | null;
    const body = (
        bytes?.byteLength ? parsed(new TextDecoder().decode(bytes)) : data
    ) as Partial<ErrorBody> | null;
    if (body?.code && body.message) return new ApiError(status, body as ErrorBody);
    const message =
        status === 413 ? "That is too large to send." : "The server had a problem. Try again soon.";
    return new ApiError(status, { code: "server_problem", message });
}

/** Calls `onSilence` unless it is fed in time. A transfer that the system carries cannot feed it while the app is away. */
function watchdog(
    patienceMs: number,
    bySystem: boolean,
    onSilence: () => void,
): { feed: () => void; stop: () => void } {
    let timer: ReturnType<typeof setTimeout>;
    function feed(): void {
        clearTimeout(timer);
        if (!bySystem || useConnection.getState().foreground)
            timer = setTimeout(onSilence, patienceMs);
    }
    const unsubscribe = useConnection.subscribe((now, before) => {
        if (bySystem && now.foreground !== before.foreground) feed();
    });
    feed();
    return {
        feed,
        stop() {
            clearTimeout(timer);
            unsubscribe();
        },
    };
}

interface Carrier {
    kind: "json" | "transfer" | "system";
    carry: (transfer: Transfer & { baseURL: string; path: string }) => Promise<Answer>;
}

/** What every request shares, whoever carries it: the token, patience, cancelling and refusals. */
async function exchange(route: string, input: LooseInput, carrier: Carrier): Promise<unknown> {
    const { params = {}, query, signal, idempotencyKey, onProgress, onBytes } = input;
    const baseURL = serverAddress();
    const path = route
        .split(" ")[1]
        .replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name]));
    const scope = currentScope();
    const cancelled = (): boolean => Boolean(signal?.aborted || scope?.ended.aborted);
    if (cancelled()) throw cancelledError();

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const patience =
        input.patienceMs ?? (carrier.kind === "json" ? SILENCE_MS : TRANSFER_SILENCE_MS);
    const silence = watchdog(patience, carrier.kind === "system", abort);
    signal?.addEventListener("abort", abort);
    scope?.ended.addEventListener("abort", abort);

    const response = await carrier
        .carry({
            baseURL,
            path,
            url: http.getUri({ baseURL, url: path, params: query }),
            headers: fieldsOf({
                Authorization: scope && `Bearer ${scope.token}`,
                "Idempotency-Key": idempotencyKey,
            }),
            signal: controller.signal,
            onProgress({ loaded, total }) {
                if (controller.signal.aborted) return;
                silence.feed();
                onBytes?.(loaded, total);
                if (total) onProgress?.(Math.min(loaded / total, 1));
            },
        })
        .catch(() => null);

    silence.stop();
    signal?.removeEventListener("abort", abort);
    scope?.ended.removeEventListener("abort", abort);
    abort();
    if (cancelled()) throw cancelledError();
    if (useConnection.getState().reachable !== Boolean(response)) {
        useConnection.setState({ reachable: Boolean(response) });
    }
    if (!response) throw offlineError();
    if (response.status < 300) return response.data;
    if (response.status === 401 && route !== "POST /auth/verify") scope?.expire();
    throw refusal(response);
}

/** `request` and `download` without their types, for code that handles any route. */
export async function send(route: string, input: LooseInput, binary = false): Promise<unknown> {
    const { file, ...rest } = input.form ?? {};
    const fields = fieldsOf(rest);
    const system = systemTransfers;
    if (system && file && "uri" in file) {
        return exchange(route, input, {
            kind: "system",
            async carry(transfer) {
                const { status, body } = await system.upload(transfer, fields, file);
                return { status, data: parsed(body) };
            },
        });
    }
    const form = file && new FormData();
    // The file goes last, so that the server can refuse before it takes it.
    for (const [name, value] of Object.entries({ ...fields, file }))
        form?.append(name, value as Blob);
    const data = await exchange(route, input, {
        kind: form || binary ? "transfer" : "json",
        carry: ({ baseURL, path, headers, signal, onProgress }) =>
            http.request({
                method: route.split(" ")[0],
                baseURL,
                url: path,
                params: input.query,
                data: form ?? input.body,
                responseType: binary ? "arraybuffer" : "json",
                headers,
                signal,
                onUploadProgress: form ? onProgress : undefined,
                onDownloadProgress: binary ? onProgress : undefined,
            }),
    });
    return binary ? new Uint8Array(data as ArrayBuffer) : data;
}

/** Calls a JSON route as the signed-in user. It rejects with an `ApiError`. */
export function request<Key extends RouteKey>(
    route: Key,
    ...[input]: Trailing<Input<Key> & Transport>
): Promise<Reply<Key>> {
    return send(route, (input ?? {}) as LooseInput) as Promise<Reply<Key>>;
}

/** Calls a route that answers with a file. */
export function download<Key extends RouteKey>(
    route: Key,
    ...[input]: Trailing<Input<Key> & Transport>
): Promise<Uint8Array> {
    return send(route, (input ?? {}) as LooseInput, true) as Promise<Uint8Array>;
}

/** A file of any size, for the share sheet. A phone writes it straight to disk, as a plain copy. */
export async function fetchToSave<Key extends RouteKey>(
    route: Key,
    given: Input<Key> & Transport,
    name: string,
): Promise<{ uri: string } | { bytes: Uint8Array }> {
    const input = given as LooseInput;
    const system = systemTransfers;
    if (system && route.startsWith("GET ")) {
        const saved = (await exchange(route, input, {
            kind: "system",
            carry: async (transfer) => ({
                status: 200,
                data: await system.download(transfer, name),
            }),
        })) as Awaited<ReturnType<typeof system.download>>;
        if (saved === "full") throw phoneFullError();
        if (saved !== "refused") return saved;
        // The system drops a refusal's words, so they are asked for again below.
    }
    return { bytes: (await send(route, input, true)) as Uint8Array };
}
