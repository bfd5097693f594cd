import type { RouteKey } from "@mortgage/core/api/routes";
import { useQueries, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { keyOf } from "@/data/api/cache";
import { send } from "@/data/api/client";
import { jpegAddress, jpegSize } from "@/device/camera/jpeg";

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

/** A picture never changes. It stays off the disk, and goes once nothing on screen holds it. */
export function pictureQuery(
    file: Omit<PagedFile, "pages">,
    page: number,
): UseQueryOptions<Picture> {
    const params = { ...file.params, page: String(page) };
    return {
        queryKey: keyOf(file.route, { params }),
        async queryFn({ signal }) {
            const jpeg = (await send(file.route, { params, signal }, true)) as Uint8Array;
            return { uri: jpegAddress(jpeg), ...jpegSize(jpeg) };
        },
        staleTime: ({ state }) => (state.data ? "static" : 0),
        gcTime: 0,
        meta: { persist: false },
    };
}

/** One page of a file. It keeps the page before, and once its own has come it fetches the next. */
export function usePagePicture(file: PagedFile, page: number): UseQueryResult<Picture> {
    const [picture] = useQueries({ queries: [pictureQuery(file, page)] });
    useQueries({
        queries: [page - 1, page + 1]
            .filter((number) => number >= 1 && number <= file.pages)
            .map((number) => ({
                ...pictureQuery(file, number),
                enabled: number > page && picture.data !== undefined,
            })),
    });
    return picture;
}
