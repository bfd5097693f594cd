import type { PathParams } from "@mortgage/core/api/contract";
import type { ErrorBody } from "@mortgage/core/api/fields";
import type { Received, RouteKey, Routes, Sent } from "@mortgage/core/api/routes";
import axios, { type AxiosResponse } from "axios";
import { configuredServer } from "@/device/system/network";
import { ApiError, cancelledError, offlineError } from "./errors";
import { useConnection } from "./connection";
import { currentScope } from "../session/session";

const SILENCE_MS = 20_000;
const TRANSFER_SILENCE_MS = 60_000;
const SAFE_ADDRESS = /^(https:\/\/|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$))/i;

/** On a phone a file goes by its address, and Android needs all three parts. */
export type FilePart = { uri: string; name: string; type: string } | File;

export interface Transport {
    signal?: AbortSignal;
    /** The same for every try of one action, so that the server does it once. */
    idempotencyKey?: string;
    /** The share of the upload or download that is done, from 0 to 1. */
    onProgress?: (share: number) => void;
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
    form?: object;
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

function toFormData(form: object): FormData {
    const data = new FormData();
    for (const [name, value] of Object.entries(form)) {
        if (value != null) data.append(name, name === "file" ? value : String(value));
    }
    return data;
}

function refusal({ status, data }: AxiosResponse): ApiError {
    let body: Partial<ErrorBody> | null = data;
    try {
        if (data?.byteLength) body = JSON.parse(new TextDecoder().decode(data));
    } catch {
        body = null;
    }
    if (body?.code && body.message) return new ApiError(status, body as ErrorBody);
    const message =
        status === 413 ? "That is too large to send." : "The server had a problem. Try again soon.";
    return new ApiError(status, { code: "server_problem", message });
}

/** `request` and `download` without their types, for code that handles any route. */
export async function send(route: string, input: LooseInput, binary = false): Promise<unknown> {
    const { params = {}, query, body, form, signal, idempotencyKey, onProgress } = input;
    const [method, path] = route.split(" ");
    const baseURL = serverAddress();
    const scope = currentScope();
    const cancelled = (): boolean => Boolean(signal?.aborted || scope?.ended.aborted);
    if (cancelled()) throw cancelledError();

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const patience = input.patienceMs ?? (form || binary ? TRANSFER_SILENCE_MS : SILENCE_MS);
    let watchdog = setTimeout(abort, patience);
    const progress = ({ loaded, total }: { loaded: number; total?: number }): void => {
        if (controller.signal.aborted) return;
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, patience);
        if (total) onProgress?.(Math.min(loaded / total, 1));
    };
    signal?.addEventListener("abort", abort);
    scope?.ended.addEventListener("abort", abort);

    const response = await http
        .request({
            method,
            baseURL,
            url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name])),
            params: query,
            data: form ? toFormData(form) : body,
            responseType: binary ? "arraybuffer" : "json",
            headers: {
                Authorization: scope ? `Bearer ${scope.token}` : undefined,
                "Idempotency-Key": idempotencyKey,
                ...(form && { "Content-Type": "multipart/form-data" }),
            },
            signal: controller.signal,
            onUploadProgress: form ? progress : undefined,
            onDownloadProgress: binary ? progress : undefined,
        })
        .catch(() => null);

    clearTimeout(watchdog);
    signal?.removeEventListener("abort", abort);
    scope?.ended.removeEventListener("abort", abort);
    abort();
    if (cancelled()) throw cancelledError();
    if (useConnection.getState().reachable !== Boolean(response)) {
        useConnection.setState({ reachable: Boolean(response) });
    }
    if (!response) throw offlineError();
    if (response.status < 300) return binary ? new Uint8Array(response.data) : response.data;
    if (response.status === 401 && route !== "POST /auth/verify") scope?.expire();
    throw refusal(response);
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
