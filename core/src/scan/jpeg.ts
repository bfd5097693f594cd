// A phone gives pixels only as a JPEG, and on Hermes jpeg-js takes over half of the corner finder's
// time to read one. This reads the one kind that phones write, in the style that planes.ts explains.
import type { Size } from "./geometry";
import type { Ycc } from "./planes";

/** Luma or a chroma, which has `side` by `side` blocks in each 16 by 16 pixels. */
interface Channel {
    side: number;
    scales: Float64Array;
    dcCodes: Uint16Array;
    acCodes: Uint16Array;
    lastDc: number;
    stride: number;
    samples: Uint8ClampedArray;
}

interface Scan extends Size {
    channels: Channel[];
    unitsWide: number;
    unitsHigh: number;
    restartEvery: number;
    bytes: Uint8Array;
    /** The next byte, and `count` bits that have been read and not yet used. */
    at: number;
    bits: number;
    count: number;
}

const [BASELINE, HUFFMAN, SCAN, QUANTIZATION, RESTARTS] = [0xc0, 0xc4, 0xda, 0xdb, 0xdd];

/** The places of a block's 64 coefficients, in the zigzag order that a file has them. */
const ZIGZAG = Uint8Array.from(
    Array.from({ length: 64 }, (_, place) => place).sort((a, b) => {
        const diagonal = (place: number): number => (place >> 3) + (place & 7);
        return diagonal(a) - diagonal(b) || (diagonal(a) % 2 ? a - b : b - a);
    }),
);

/** The factors that the Arai, Agui and Nakajima transform leaves to the quantization table. */
const FACTORS = Array.from({ length: 8 }, (_, k) =>
    k === 0 ? 1 : Math.SQRT2 * Math.cos((k * Math.PI) / 16),
);

/** Null for anything but a baseline JPEG in colour, with its chroma at half size. */
export function decodeBaselineJpeg(bytes: Uint8Array): Ycc | null {
    const scan = readHeader(bytes);
    if (!scan) return null;
    const block = new Float64Array(64);
    const turned = new Float64Array(64);
    for (let unit = 0; unit < scan.unitsWide * scan.unitsHigh; unit++) {
        if (unit > 0 && unit % scan.restartEvery === 0) restart(scan);
        const left = 8 * (unit % scan.unitsWide);
        const top = 8 * ((unit / scan.unitsWide) | 0);
        for (let each = 0; each < 3; each++) {
            const channel = scan.channels[each];
            const { side, stride, samples } = channel;
            for (let i = 0; i < side * side; i++) {
                const rows = readBlock(scan, channel, block.fill(0));
                const y = top * side + 8 * (i >> 1);
                transform(block, rows, turned.fill(0), 0, 8);
                transform(turned, 0xff, samples, y * stride + left * side + 8 * (i & 1), stride);
            }
        }
    }
    const { width, height, channels } = scan;
    const [luma, cb, cr] = channels.map((channel) => trimmed(channel, scan));
    return { width, height, luma, cb, cr };
}

function readHeader(bytes: Uint8Array): Scan | null {
    const scales: Float64Array[] = [];
    const codes: Uint16Array[] = [];
    const pair = (at: number): number => (bytes[at] << 8) | bytes[at + 1];
    let frame = 0;
    let restartEvery = Infinity;
    let at = 2;
    for (; bytes[at] === 0xff && bytes[at + 1] !== SCAN; at += 2 + pair(at + 2)) {
        const marker = bytes[at + 1];
        const end = at + 2 + pair(at + 2);
        if (marker === BASELINE) frame = at + 4;
        if (marker === RESTARTS) restartEvery = pair(at + 4) || Infinity;
        for (let from = at + 4; marker === QUANTIZATION && from < end; from += 65) {
            scales[bytes[from]] = Float64Array.from(
                ZIGZAG,
                (place, i) => (bytes[from + 1 + i] * FACTORS[place >> 3] * FACTORS[place & 7]) / 8,
            );
        }
        for (let from = at + 4; marker === HUFFMAN && from < end;) {
            from = readCodes(bytes, from + 1, (codes[bytes[from]] = new Uint16Array(1 << 16)));
        }
    }
    if (!frame || bytes[frame + 5] !== 3 || bytes[at + 1] !== SCAN || bytes[at + 4] !== 3)
        return null;
    const samplings = [7, 10, 13].map((offset) => bytes[frame + offset].toString(16));
    if (samplings.join() !== "22,11,11") return null;

    const [height, width] = [pair(frame + 1), pair(frame + 3)];
    const unitsWide = Math.ceil(width / 16);
    const unitsHigh = Math.ceil(height / 16);
    const channels = [2, 1, 1].map((side, i): Channel => {
        const tables = bytes[at + 6 + 2 * i];
        const stride = 8 * side * unitsWide;
        return {
            side,
            scales: scales[bytes[frame + 8 + 3 * i]],
            dcCodes: codes[tables >> 4],
            acCodes: codes[0x10 | (tables & 15)],
            lastDc: 0,
            stride,
            samples: new Uint8ClampedArray(stride * 8 * side * unitsHigh),
        };
    });
    at += 2 + pair(at + 2);
    return {
        width,
        height,
        channels,
        unitsWide,
        unitsHigh,
        restartEvery,
        bytes,
        at,
        bits: 0,
        count: 0,
    };
}

/** Fills a table from any 16 bits to the length and symbol of the code that they begin with. */
function readCodes(bytes: Uint8Array, counts: number, table: Uint16Array): number {
    let at = counts + 16;
    for (let length = 1, code = 0; length <= 16; length++) {
        for (let left = bytes[counts + length - 1]; left > 0; left--) {
            table.fill((length << 8) | bytes[at++], code, (code += 1 << (16 - length)));
        }
    }
    return at;
}

function restart(scan: Scan): void {
    const { bytes } = scan;
    while (scan.at < bytes.length && (bytes[scan.at] !== 0xff || bytes[scan.at + 1] >> 3 !== 0x1a))
        scan.at++;
    scan.at += 2;
    scan.count = 0;
    for (const channel of scan.channels) channel.lastDc = 0;
}

/** Gives a bit for each row of the block that has a coefficient. */
function readBlock(scan: Scan, channel: Channel, block: Float64Array): number {
    const { bytes } = scan;
    const { scales, acCodes } = channel;
    const zigzag = ZIGZAG;
    let { at, bits, count } = scan;
    let rows = 1;
    // Each turn takes a code, or the `size` bits of the value that the last code announced.
    for (let k = 0, size = 0, codes = channel.dcCodes; k < 64;) {
        for (; count < 16; count += 8) {
            let byte = bytes[at++];
            // 0xff is followed by a zero, unless it begins a marker, which is not read past.
            if (byte === 0xff && bytes[at++] !== 0) {
                at -= 2;
                byte = 0;
            }
            bits = (bits << 8) | byte;
        }
        if (size === 0) {
            const code = codes[(bits >> (count - 16)) & 0xffff];
            count -= code >> 8;
            size = code & 15;
            if (k > 0 && size === 0 && (code & 0xf0) !== 0xf0) break;
            k += (code >> 4) & 15;
            if (count < size) continue;
        }
        count -= size;
        let value = (bits >> count) & ((1 << size) - 1);
        if (value << 1 < 1 << size) value -= (1 << size) - 1;
        if (k === 0) {
            // Samples are stored less 128.
            block[0] = (channel.lastDc += value) * scales[0] + 128;
            codes = acCodes;
        } else {
            const place = zigzag[k];
            block[place] = value * scales[k];
            rows |= 1 << (place >> 3);
        }
        size = 0;
        k++;
    }
    scan.at = at;
    scan.bits = bits;
    scan.count = count;
    return rows;
}

/** The inverse cosine transform of some rows, each written as a column. Twice makes the picture. */
function transform(
    from: Float64Array,
    rows: number,
    to: Float64Array | Uint8ClampedArray,
    first: number,
    stride: number,
): void {
    for (let at = 0, column = first; rows > 0; rows >>= 1, at += 8, column++) {
        if ((rows & 1) === 0) continue;
        const f0 = from[at],
            f1 = from[at + 1],
            f2 = from[at + 2],
            f3 = from[at + 3];
        const f4 = from[at + 4],
            f5 = from[at + 5],
            f6 = from[at + 6],
            f7 = from[at + 7];
        const outer = f0 + f4,
            inner = f0 - f4,
            wide = f2 + f6;
        const narrow = (f2 - f6) * 1.414213562 - wide;
        const even0 = outer + wide,
            even1 = inner + narrow,
            even2 = inner - narrow,
            even3 = outer - wide;
        const sum17 = f1 + f7,
            gap17 = f1 - f7,
            sum53 = f5 + f3,
            gap53 = f5 - f3;
        const shared = (gap53 + gap17) * 1.847759065;
        const odd0 = sum17 + sum53;
        const odd1 = shared - gap53 * 2.61312593 - odd0;
        const odd2 = (sum17 - sum53) * 1.414213562 - odd1;
        const odd3 = shared - gap17 * 1.0823922 - odd2;
        let place = column;
        to[place] = even0 + odd0;
        to[(place += stride)] = even1 + odd1;
        to[(place += stride)] = even2 + odd2;
        to[(place += stride)] = even3 + odd3;
        to[(place += stride)] = even3 - odd3;
        to[(place += stride)] = even2 - odd2;
        to[(place += stride)] = even1 - odd1;
        to[place + stride] = even0 - odd0;
    }
}

/** Without the samples that only fill up the last blocks. */
function trimmed({ side, stride, samples }: Channel, picture: Size): Uint8ClampedArray {
    const width = Math.ceil((picture.width * side) / 2);
    const height = Math.ceil((picture.height * side) / 2);
    for (let y = 1; y < height && stride > width; y++)
        samples.copyWithin(y * width, y * stride, y * stride + width);
    return samples.subarray(0, width * height);
}
