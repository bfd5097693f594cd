import { setupLink } from "../accounts/officers";
import { buildProduct, listen } from "./listen";
import { servicesFromEnvironment } from "./services";

export async function serve(): Promise<void> {
    const services = await servicesFromEnvironment();
    await listen(await buildProduct(services), services);
    const link = await setupLink(services);
    if (link)
        console.log(
            `\nThere is no loan officer yet. Set up the first one, and the lender, at\n${link}`,
        );
}
