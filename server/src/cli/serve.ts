import { setupLink } from "../accounts/officers";
import { probeStore } from "../platform/files/store";
import { buildProduct, listen } from "./listen";
import { servicesToServe } from "./services";

export async function serve(): Promise<void> {
    const services = await servicesToServe();
    // A store that takes no files is better found now than at a borrower's first upload.
    await probeStore(services.files.store);
    await listen(await buildProduct(services), services);
    const link = await setupLink(services);
    if (link)
        console.log(
            `\nThere is no loan officer yet. Set up the first one, and the lender, at\n${link}`,
        );
}
