import { accountRoutes } from "@mortgage/core/api/accounts";
import { type ReactElement, useState } from "react";
import type { z } from "zod";
import { Card } from "@/components/Card";
import { PhoneField, TextField, useTypedForm } from "@/components/form";
import { ValueRow } from "@/components/ValueRow";
import { setUser } from "@/data/session/signIn";
import { request } from "@/data/api/client";
import { useUser } from "@/data/session/session";
import { FormScreen } from "@/features/shell/FormScreen";

const schema = accountRoutes["PATCH /me"].body.pick({ name: true, phone: true }).required();

export default function ProfileScreen(): ReactElement {
    const { name, phone, email, nmls } = useUser();
    const [shown] = useState({ name, phone });
    const form = useTypedForm(schema, shown);

    /** Only what was changed here, so that another device's edit of the other field stands. */
    async function save(typed: z.output<typeof schema>): Promise<void> {
        const body = {
            ...(typed.name !== shown.name && { name: typed.name }),
            ...(typed.phone !== shown.phone && { phone: typed.phone }),
        };
        setUser(await request("PATCH /me", { body }));
    }

    return (
        <FormScreen title="Profile" form={form} done="Profile saved" save={save}>
            <TextField
                form={form}
                name="name"
                label="Full name"
                autoComplete="name"
                autoCapitalize="words"
            />
            <PhoneField
                form={form}
                name="phone"
                label="Phone"
                hint="The people you work with can call you from the app."
                optional
            />
            <Card>
                <ValueRow label="Signed in as" value={email} />
                {nmls ? <ValueRow label="NMLS id" value={nmls} /> : null}
            </Card>
        </FormScreen>
    );
}
