import { shareText } from "@/device/sharing/sharing";
import { APP_NAME } from "@/utils/appName";
import { serverAddress } from "@/data/api/client";

/** One link for anyone, any number of times. A browser with no share sheet copies it. */
export function shareApp(): Promise<"shared" | "copied"> {
    return shareText(
        `Apply for a home loan, follow it and try the calculators in ${APP_NAME}: ${serverAddress()}/app/`,
    );
}
