import type { RouteKey } from "@mortgage/core/api/routes";
import { useEffect, useState } from "react";
import { jpegAddress, jpegSize } from "@/device/camera/jpeg";
import { send } from "@/data/api/client";
import { type ApiError, toApiError } from "@/data/api/errors";

export interface PagedFile {
    route: Extract<RouteKey, `${string}/pages/:page`>;
    /** All of the route's but `page`. */
    params: Record<string, string>;
    pages: number;
}

export interface Picture {
    uri: string;
    width: number;
    height: number;
}

interface PictureQuery {
    data: Picture | undefined;
    error: ApiError | null;
    refetch: () => void;
}

async function fetchPicture(
    route: string,
    params: Record<string, string>,
    signal: AbortSignal,
): Promise<Picture> {
    const jpeg = (await send(route, { params, signal }, true)) as Uint8Array;
    return { uri: jpegAddress(jpeg), ...jpegSize(jpeg) };
}

/** One page of a file that stays the same for the hook's life. It holds the pages beside it too. */
export function usePagePicture({ route, params, pages }: PagedFile, page: number): PictureQuery {
    const [held] = useState(() => new Map<number, Promise<Picture>>());
    const [left] = useState(() => new AbortController());
    useEffect(() => () => left.abort(), [left]);
    const [fileParams] = useState(params);
    const [tries, setTries] = useState(0);
    const [result, setResult] = useState<{ of: string; data?: Picture; error?: ApiError }>();
    const of = `${page}/${tries}`;

    useEffect(() => {
        let wanted = true;
        function load(number: number): Promise<Picture> {
            const picture =
                held.get(number) ??
                fetchPicture(route, { ...fileParams, page: String(number) }, left.signal);
            held.set(number, picture);
            picture.catch(() => held.delete(number));
            return picture;
        }
        for (const number of held.keys()) if (Math.abs(number - page) > 1) held.delete(number);
        load(page).then(
            (data) => {
                if (!wanted) return;
                setResult({ of, data });
                if (page < pages) void load(page + 1);
            },
            (error) => wanted && setResult({ of, error: toApiError(error) }),
        );
        return () => void (wanted = false);
    }, [fileParams, held, left, of, page, pages, route]);

    const current = result?.of === of ? result : undefined;
    return {
        data: current?.data,
        error: current?.error ?? null,
        refetch: () => setTries(tries + 1),
    };
}
