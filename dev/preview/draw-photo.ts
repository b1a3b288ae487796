type Canvas = OffscreenCanvasRenderingContext2D;

const PACK_COLORS = ["firebrick", "darkorange", "gold", "seagreen", "steelblue", "rebeccapurple"];
const RECEIPT_LINES = [
  ["Club sandwich", "9.50"],
  ["Tomato soup", "5.25"],
  ["Iced tea", "3.25"],
  ["Sales tax", "1.60"],
];

function pickInteger(min: number, max: number): number {
  return min + Math.floor(Math.random() * (max - min + 1));
}

function fillBox(canvas: Canvas, color: string, box: [number, number, number, number]): void {
  canvas.fillStyle = color;
  canvas.beginPath();
  canvas.roundRect(...box, 8);
  canvas.fill();
}

function drawShelf(canvas: Canvas): void {
  fillBox(canvas, "dimgray", [-10, -10, 1220, 1620]);
  for (let shelfY = 350; shelfY < 1600; shelfY += 400) {
    fillBox(canvas, "gainsboro", [-10, shelfY, 1220, 50]);
    for (let x = pickInteger(-40, 0); x < 1200; x += pickInteger(8, 30)) {
      const [width, height] = [pickInteger(85, 135), pickInteger(200, 310)];
      const color = PACK_COLORS[pickInteger(0, PACK_COLORS.length - 1)]!;
      fillBox(canvas, "lemonchiffon", [x + 10, shelfY + 8, 96, 34]);
      canvas.fillStyle = "black";
      canvas.font = "bold 26px sans-serif";
      canvas.fillText(`${pickInteger(1, 9)}.99`, x + 30, shelfY + 35);
      for (let count = pickInteger(2, 4); count > 0; count--, x += width + 6) {
        fillBox(canvas, color, [x, shelfY - height, width, height]);
        fillBox(canvas, "oldlace", [x + 6, shelfY - height * 0.72, width - 12, height * 0.34]);
        fillBox(canvas, color, [x + 20, shelfY - height * 0.64, width - 40, 22]);
        fillBox(canvas, "silver", [x + 20, shelfY - height * 0.5, width - 55, 10]);
      }
    }
  }
}

function drawReceipt(canvas: Canvas): void {
  fillBox(canvas, "sienna", [-10, -10, 1220, 1620]);
  canvas.rotate(0.03);
  fillBox(canvas, "floralwhite", [260, 150, 740, 1240]);
  canvas.fillStyle = "black";
  canvas.textAlign = "center";
  canvas.font = "bold 56px monospace";
  canvas.fillText("CORNER CAFE", 630, 290);
  canvas.font = "38px monospace";
  canvas.fillText(new Date().toDateString(), 630, 360);
  canvas.fillText("Thank you", 630, 1090);
  const rule = "-".repeat(27);
  const items = RECEIPT_LINES.map(([name, amount]) => name!.padEnd(22) + amount!.padStart(5));
  [rule, ...items, rule, `${"TOTAL".padEnd(22)}19.60`].forEach((line, index) =>
    canvas.fillText(line, 630, 470 + index * 76),
  );
  for (let x = 380; x < 880; x += 14) canvas.fillRect(x, 1170, pickInteger(2, 10), 120);
}

/** Draws a receipt on the expense and payment screens, and a shop's shelf elsewhere. */
export async function drawPhoto(): Promise<Uint8Array> {
  const surface = new OffscreenCanvas(1200, 1600);
  const draw = /expense|payment/.test(location.pathname) ? drawReceipt : drawShelf;
  draw(surface.getContext("2d")!);
  const blob = await surface.convertToBlob({ type: "image/jpeg", quality: 0.7 });
  return new Uint8Array(await blob.arrayBuffer());
}
