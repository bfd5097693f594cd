import { execFileSync } from "node:child_process";
import path from "node:path";

/** Writes a self-signed certificate for 127.0.0.1, and gives the settings that name its files. */
export function certificateIn(folder: string) {
    const [TLS_CERT, TLS_KEY] = ["cert.pem", "key.pem"].map((name) => path.join(folder, name));
    const request =
        "req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
    execFileSync("openssl", [...request.split(" "), "-out", TLS_CERT, "-keyout", TLS_KEY], {
        stdio: "ignore",
    });
    return { TLS_CERT, TLS_KEY };
}
