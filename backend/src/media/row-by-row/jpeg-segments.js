// The layout of a JPEG file, as in annex B of ITU-T T.81.
export const MARKERS = {
  baselineFrame: 0xc0,
  sequentialFrame: 0xc1,
  progressiveFrame: 0xc2,
  huffmanTables: 0xc4,
  start: 0xd8,
  end: 0xd9,
  scan: 0xda,
  restartInterval: 0xdd,
};
const FRAMES = [MARKERS.baselineFrame, MARKERS.sequentialFrame, MARKERS.progressiveFrame];

// Encoders write about ten scans. Each costs a pass over the picture, however short it is.
const MAX_SCANS = 50;
const MAX_SEGMENTS = 1000;

export const isRestart = (marker) => marker >= 0xd0 && marker <= 0xd7;

/** Table id → { counts, symbols }: how many codes there are of each length, and what they mean. */
function readHuffmanTables(data) {
  const tables = {};
  for (let at = 0; at < data.length;) {
    const counts = data.subarray(at + 1, at + 17);
    const end = at + 17 + counts.reduce((sum, count) => sum + count, 0);
    tables[data[at]] = { counts, symbols: data.subarray(at + 17, end) };
    at = end;
  }
  return tables;
}

/** A picture is coded in units, each with `across` × `down` blocks of 8 × 8 for each component. */
function readFrame(data) {
  const [height, width] = [data.readUInt16BE(1), data.readUInt16BE(3)];
  const sampled = Array.from({ length: data[5] }, (_, index) => {
    const [id, sampling] = data.subarray(6 + 3 * index);
    return { id, across: sampling >> 4, down: sampling & 15 };
  });
  const unitWidth = 8 * Math.max(...sampled.map(({ across }) => across));
  const unitHeight = 8 * Math.max(...sampled.map(({ down }) => down));
  const [unitsAcross, unitsDown] = [Math.ceil(width / unitWidth), Math.ceil(height / unitHeight)];

  const components = sampled.map((component) => ({
    ...component,
    blocksAcross: Math.ceil((width * component.across) / unitWidth),
    blocksDown: Math.ceil((height * component.down) / unitHeight),
    // The coefficients of one row of units.
    strip: new Int16Array(unitsAcross * component.across * component.down * 64),
  }));
  return { data, unitsAcross, unitsDown, components };
}

function readScan(data, frame, tables) {
  const parts = Array.from({ length: data[0] }, (_, index) => {
    const [id, tableIds] = data.subarray(1 + 2 * index);
    return {
      component: frame.components.find((component) => component.id === id),
      dcTable: tables[tableIds >> 4],
      acTable: tables[16 + (tableIds & 15)],
      lastDc: 0,
    };
  });
  const [first, last, bits] = data.subarray(-3);
  if (parts.length > frame.components.length || last > 63) throw new Error('Bad scan header');
  return { parts, first, last, isRefinement: bits >= 16, bit: 1 << (bits & 15) };
}

/** Passes over coded data with its restart markers, and over padding, as libjpeg does. */
function nextMarker(jpeg, start) {
  for (let at = jpeg.indexOf(0xff, start); at >= 0; at = jpeg.indexOf(0xff, at + 1)) {
    const marker = jpeg[at + 1];
    if (marker > 1 && marker < 0xff && !isRestart(marker)) return at;
  }
  throw new Error('The file ends early');
}

/** `others` are the segments that don't depend on the order of coding, such as the orientation. */
export function readSegments(jpeg) {
  const [scans, others, tables] = [[], [], {}];
  let frame;
  let restartInterval = 0;

  for (let at = 2; ;) {
    at = nextMarker(jpeg, at);
    const marker = jpeg[at + 1];
    if (marker === MARKERS.end) return { frame, scans, others };
    const whole = jpeg.subarray(at, at + 2 + jpeg.readUInt16BE(at + 2));
    const data = whole.subarray(4);
    at += whole.length;

    // The first frame is the one whose size was checked.
    if (FRAMES.includes(marker)) frame ??= readFrame(data);
    else if (marker === MARKERS.huffmanTables) Object.assign(tables, readHuffmanTables(data));
    else if (marker === MARKERS.restartInterval) restartInterval = data.readUInt16BE(0);
    else if (marker !== MARKERS.scan) others.push(whole);
    else {
      const end = nextMarker(jpeg, at);
      scans.push({
        ...readScan(data, frame, tables),
        restartInterval,
        bytes: jpeg.subarray(at, end),
      });
      at = end;
    }
    if (scans.length > MAX_SCANS || others.length > MAX_SEGMENTS) throw new Error('Too many parts');
  }
}

/** Calls `startUnit()` and `codeBlock(part, offset in its strip)` along one row of units. */
export function walkRow({ unitsAcross }, row, parts, coder) {
  // With one component, each block is a unit, and those beyond the picture's edge are left out.
  if (parts.length === 1) {
    const { across, down, blocksAcross, blocksDown } = parts[0].component;
    for (let y = 0; y < Math.min(down, blocksDown - row * down); y++) {
      for (let x = 0; x < blocksAcross; x++) {
        coder.startUnit?.();
        coder.codeBlock(parts[0], (y * unitsAcross * across + x) * 64);
      }
    }
    return;
  }
  for (let unit = 0; unit < unitsAcross; unit++) {
    coder.startUnit?.();
    for (const part of parts) {
      const { across, down } = part.component;
      for (let y = 0; y < down; y++) {
        for (let x = 0; x < across; x++) {
          coder.codeBlock(part, ((y * unitsAcross + unit) * across + x) * 64);
        }
      }
    }
  }
}
