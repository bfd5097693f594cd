import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner, OfflineBanner } from "@/components/Banner";
import { useRefusedCount } from "@/data/outbox/jobs";
import { useOnline } from "@/data/api/connection";
import { useSaveProblem } from "@/data/storage/storage";
import { navigate } from "@/navigation/navigate";
import { SPACE } from "@/theme/tokens";

/** What is wrong with the connection or the phone. Tabs also tell of work that the server refused. */
export function StatusBanners({ withRefused }: { withRefused?: boolean }): ReactElement {
    const online = useOnline();
    const saveProblem = useSaveProblem();
    const refused = useRefusedCount();
    return (
        <>
            {!online && <OfflineBanner />}
            {saveProblem ? (
                <View style={styles.banner}>
                    <Banner tone="bad" message={saveProblem} />
                </View>
            ) : null}
            {withRefused && refused > 0 && (
                <View style={styles.banner}>
                    <Banner
                        tone="warn"
                        title={`${refused === 1 ? "1 item was" : `${refused} items were`} not sent`}
                        action={{ label: "See why", onPress: () => navigate("Unsent") }}
                    />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACE.sm } });
